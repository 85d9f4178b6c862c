import type { ReactElement } from 'react'

import { ConfirmSheet } from '@/components/ui'
import { formatCount } from '@/domain/text'
import { useQuota } from '@/features/quota'

interface WriteIdeasSheetProps {
  ideaCount: number
  /** How many of the ideas belong to a request whose response was lost. */
  possiblyChargedCount: number
  onConfirm: () => void
  onClose: () => void
}

/** Says what writing the ticked ideas costs, and what remains. */
export function WriteIdeasSheet({
  ideaCount,
  possiblyChargedCount,
  onConfirm,
  onClose,
}: WriteIdeasSheetProps): ReactElement {
  const { remainingCount } = useQuota()

  return (
    <ConfirmSheet
      title={`Write ${formatCount(ideaCount, 'AI card')}?`}
      message={formatCost(ideaCount, possiblyChargedCount, remainingCount)}
      confirmLabel="Start writing"
      onConfirm={onConfirm}
      onClose={onClose}
    />
  )
}

function formatCost(
  ideaCount: number,
  possiblyChargedCount: number,
  remainingCount: number,
): string {
  if (possiblyChargedCount > 0) {
    return `${formatCount(possiblyChargedCount, 'card')} may already have been counted, and none is counted twice. So this uses ${ideaCount - possiblyChargedCount} to ${ideaCount} more. You have ${formatCount(remainingCount, 'AI card')} left.`
  }
  if (remainingCount === 0)
    return 'You have no AI cards left. Your choice is kept until you have more.'
  if (ideaCount > remainingCount) {
    return `You have ${formatCount(remainingCount, 'AI card')} left, so writing stops after ${remainingCount}. You can resume when you have more.`
  }
  return `This uses ${ideaCount}, so you’ll have ${formatCount(remainingCount - ideaCount, 'AI card')} left. Each card goes straight to your Library.`
}
