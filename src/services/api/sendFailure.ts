import type { SendFailure } from '@/domain/chat/message'

import { ApiError, hasUnknownOutcome, type ApiErrorCode } from './apiError'

const FAILURE_REASONS: Partial<Record<ApiErrorCode, SendFailure['reason']>> = {
  invalid_model_output: 'invalidOutput',
  invalid_response: 'network',
  model_timeout: 'timeout',
  network_error: 'network',
  quota_exhausted: 'quotaExhausted',
  rate_limited: 'rateLimited',
  reply_limit_reached: 'replyLimit',
  request_id_conflict: 'requestIdConflict',
  request_timeout: 'timeout',
  unauthorized: 'unauthorized',
}

/** The server never returns these for a request that it would deliver again free of charge. */
const NO_REDELIVERY_CODES: readonly ApiErrorCode[] = [
  'quota_exhausted',
  'reply_limit_reached',
  'request_id_conflict',
]

/** Describes a failed generation. `wasChargePossible` covers the earlier attempts of the request. */
export function createSendFailure(error: unknown, wasChargePossible: boolean): SendFailure {
  if (!(error instanceof ApiError)) return { reason: 'server', isChargePossible: true }

  const isEarlierChargePossible = wasChargePossible && !NO_REDELIVERY_CODES.includes(error.code)
  return {
    reason: FAILURE_REASONS[error.code] ?? 'server',
    retryAt: error.retryAt?.toISOString(),
    isChargePossible: isEarlierChargePossible || hasUnknownOutcome(error),
  }
}
