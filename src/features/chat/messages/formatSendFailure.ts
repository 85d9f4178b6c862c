import type { SendFailure } from '@/domain/chat/message'
import type { QuotaSummary } from '@/domain/chat/quota'
import { formatRateLimit, formatRetryTime } from '@/services/api/errorMessages'
import { formatLongDate } from '@/services/locale'

/** Returns the text that the user sees under a failed prompt. */
export function formatSendFailure(
  failure: SendFailure,
  isChargePossible: boolean,
  quota: QuotaSummary,
  now: Date,
): string {
  const retryAt = failure.retryAt === undefined ? undefined : new Date(failure.retryAt)
  const charge = isChargePossible
    ? 'This may have used AI cards. If so, Retry is free.'
    : 'This didn’t use an AI card.'

  switch (failure.reason) {
    case 'interrupted':
      return `The app closed before the reply arrived. ${charge}`
    case 'invalidOutput':
      return `The AI’s reply couldn’t be used. ${charge}`
    case 'network':
      return `The reply didn’t get through. ${charge}`
    case 'quotaExhausted':
      return formatExhaustedQuota(quota, now)
    case 'rateLimited':
      return `${formatRateLimit(retryAt, now)} ${charge}`
    case 'replyLimit':
      return `You’ve reached the daily limit on ideas and questions. Try again ${formatRetryTime(retryAt, now)}.`
    case 'requestIdConflict':
      return 'This request can’t be repeated. A new one counts towards your AI cards.'
    case 'server':
      return `The AI is unavailable right now. ${charge}`
    case 'storage':
      return `Not sent, because your phone couldn’t save it. Free up some space first. ${charge}`
    case 'timeout':
      return `The reply took too long. ${charge}`
    case 'unauthorized':
      return `You were signed out. ${charge}`
  }
}

function formatExhaustedQuota(
  { remainingCount, limit, renewsAt, proEndsAt }: QuotaSummary,
  now: Date,
): string {
  if (remainingCount > 0) return 'You had no AI cards left when you sent this.'
  return proEndsAt
    ? `No AI cards left. Pro ends on ${formatLongDate(proEndsAt, now)}.`
    : `No AI cards left. You get ${limit} more on ${formatLongDate(renewsAt, now)}.`
}
