import type { ReactElement } from 'react'

import { ChipField, Sheet, Text } from '@/components/ui'
import type { Draft } from '@/domain/chat/draft'
import { CARD_COUNT_OPTIONS, DURATION_OPTIONS_SEC } from '@/domain/chat/message'
import { formatCount } from '@/domain/text'
import { updateDraft } from '@/store/state/draftStore'

interface OptionsSheetProps extends Pick<Draft, 'cardCount' | 'targetDurationSec'> {
  brandId: string
  remainingCount: number
  onClose: () => void
}

export function OptionsSheet({
  brandId,
  cardCount,
  targetDurationSec,
  remainingCount,
  onClose,
}: OptionsSheetProps): ReactElement {
  function selectOption(changes: Partial<Draft>): void {
    updateDraft(brandId, changes)
    onClose()
  }

  return (
    <Sheet title="Cards and length" onClose={onClose}>
      <Text color="textSecondary">
        {`Each card is a different angle on your idea. You have ${formatCount(remainingCount, 'AI card')} left.`}
      </Text>
      <ChipField
        label="Number of cards"
        options={CARD_COUNT_OPTIONS.map((count) => ({
          value: count,
          label: formatCount(count, 'card'),
          disabled: count > Math.max(1, remainingCount),
        }))}
        value={cardCount}
        onChange={(count) => selectOption({ cardCount: count })}
      />
      <ChipField
        label="Video length"
        options={DURATION_OPTIONS_SEC.map((value) => ({ value, label: `${value} s` }))}
        value={targetDurationSec}
        onChange={(durationSec) => selectOption({ targetDurationSec: durationSec })}
      />
    </Sheet>
  )
}
