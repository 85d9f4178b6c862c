import { isSameDay } from 'date-fns/isSameDay'
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes'

import { formatLongDate, formatTime } from '@/services/locale'

import { ApiError, type ApiErrorCode } from './apiError'

const DEFAULT_ERROR_MESSAGE = 'Something went wrong. Try again in a moment.'

const ERROR_MESSAGES: Partial<Record<ApiErrorCode, string>> = {
  invalid_code: 'That code isn’t right. Check it and try again.',
  code_expired: 'That code has expired. Send a new one.',
  too_many_attempts: 'Too many wrong codes. Send a new one.',
  mail_unavailable: 'We couldn’t send the email. Try again in a moment.',
  network_error: 'Couldn’t reach Hookline. Check your connection and try again.',
  request_timeout: 'Hookline took too long to answer. Try again.',
  unauthorized: 'You were signed out. Sign in and try again.',
}

/** Returns the text that the user sees for a failed request. */
export function formatRequestError(error: unknown, now: Date): string {
  if (!(error instanceof ApiError)) return DEFAULT_ERROR_MESSAGE
  if (error.code === 'rate_limited') return formatRateLimit(error.retryAt, now)
  return ERROR_MESSAGES[error.code] ?? DEFAULT_ERROR_MESSAGE
}

export function formatRateLimit(retryAt: Date | undefined, now: Date): string {
  return `Too many requests. Try again ${formatRetryTime(retryAt, now)}.`
}

export function formatRetryTime(retryAt: Date | undefined, now: Date): string {
  if (retryAt === undefined) return 'in a few minutes'
  if (retryAt <= now) return 'now'

  const retryMinute = roundToNearestMinutes(retryAt, { roundingMethod: 'ceil' })
  const time = `at ${formatTime(retryMinute)}`
  return isSameDay(retryMinute, now) ? time : `on ${formatLongDate(retryMinute, now)} ${time}`
}
