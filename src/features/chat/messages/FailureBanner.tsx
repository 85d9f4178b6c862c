import type { ReactElement } from 'react'

import { Banner } from '@/components/ui'
import type { SendFailure } from '@/domain/chat/message'
import type { QuotaSummary } from '@/domain/chat/quota'
import { useQuota } from '@/features/quota'
import { useNow } from '@/hooks/useNow'
import { describeRateLimit } from '@/services/api/errorMessages'
import { formatLongDate } from '@/services/locale'

interface FailureBannerProps {
  failure: SendFailure
  onRetry: () => void
}

export function FailureBanner({ failure, onRetry }: FailureBannerProps): ReactElement {
  const quota = useQuota()
  const now = useNow()
  const isLimit = failure.reason === 'quotaExhausted' || failure.reason === 'rateLimited'
  const actionLabel = failure.reason === 'requestIdConflict' ? 'Send as new request' : 'Retry'

  return (
    <Banner
      tone={isLimit ? 'warning' : 'danger'}
      message={describeFailure(failure, quota, now)}
      action={{ label: actionLabel, onPress: onRetry }}
    />
  )
}

function describeFailure({ reason, retryAt }: SendFailure, quota: QuotaSummary, now: Date): string {
  switch (reason) {
    case 'interrupted':
      return 'The app closed before the reply arrived. Retrying never counts twice.'
    case 'invalidOutput':
      return 'The AI’s reply couldn’t be used, so it doesn’t count.'
    case 'network':
      return 'The reply didn’t get through. Retrying never counts twice.'
    case 'quotaExhausted':
      return quota.remainingCount === 0
        ? `No AI cards left. You get ${quota.limit} more on ${formatLongDate(quota.renewsAt, now)}.`
        : 'You had no AI cards left when you sent this.'
    case 'rateLimited':
      return describeRateLimit(retryAt === undefined ? undefined : new Date(retryAt), now)
    case 'requestIdConflict':
      return 'This request can’t be repeated. A new one counts towards your AI cards.'
    case 'server':
      return 'The AI is unavailable right now. This didn’t use an AI card.'
    case 'storage':
      return 'Not sent, because your phone couldn’t save it. Free up some space first.'
    case 'timeout':
      return 'The reply took too long. Retrying never counts twice.'
    case 'unauthorized':
      return 'Not sent, because you were signed out.'
  }
}
