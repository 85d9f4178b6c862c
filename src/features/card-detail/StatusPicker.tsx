import { useState, type ReactElement } from 'react'

import { StatusSheet } from '@/components/cards'
import { CARD_STATUS_LABELS, type CardStatus } from '@/domain/cards/card'
import { setStatus } from '@/domain/cards/status'
import { ScheduleSheet } from '@/features/schedule'
import { updateCard } from '@/store/state/cardStore'

import { useCardField, useSheetCard } from './CardContext'
import { CoverChip } from './CoverChip'

/** The status chip with its sheet. Choosing Scheduled asks for the date first. */
export function StatusPicker(): ReactElement {
  const cardId = useCardField('id')
  const status = useCardField('status')
  const [openSheet, setOpenSheet] = useState<'status' | 'schedule' | null>(null)
  const card = useSheetCard(openSheet === 'status')

  function closeSheet(): void {
    setOpenSheet(null)
  }

  function selectStatus(nextStatus: CardStatus): void {
    if (nextStatus === 'scheduled') setOpenSheet('schedule')
    else updateCard(cardId, (currentCard, now) => setStatus(currentCard, nextStatus, now))
  }

  return (
    <>
      <CoverChip
        variant="white"
        label={CARD_STATUS_LABELS[status]}
        aria-label={`Status, ${CARD_STATUS_LABELS[status]}`}
        trailingIcon="chevron-down"
        onPress={() => setOpenSheet('status')}
      />
      {card && openSheet === 'status' && (
        <StatusSheet cards={[card]} onSelect={selectStatus} onClose={closeSheet} />
      )}
      {openSheet === 'schedule' && (
        <ScheduleSheet isReshoot cardIds={[cardId]} onClose={closeSheet} />
      )}
    </>
  )
}
