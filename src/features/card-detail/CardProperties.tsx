import { useState, type ReactElement } from 'react'

import { StatusBadge } from '@/components/cards'
import { ListGroup, ListItem, OptionSheet } from '@/components/ui'
import { CARD_STATUS_LABELS, type CardStatus, type VideoCard } from '@/domain/cards/card'
import { setStatus } from '@/domain/cards/status'
import { ScheduleSheet } from '@/features/schedule'
import { useBrands } from '@/hooks/useBrands'
import { setCardFields, updateCard } from '@/store/state/cardStore'

import { ScheduleItem } from './ScheduleItem'
import { StatusSheet } from './StatusSheet'

/** `dateForStatus` is the schedule sheet, opened by choosing the status Scheduled. */
type SheetName = 'status' | 'date' | 'dateForStatus' | 'brand'

/** The status, shoot date and brand rows, with the sheets that change them. */
export function CardProperties({ card }: { card: VideoCard }): ReactElement {
  const { id, brandId, status, scheduledAt, reminderOffsetMin } = card
  const brands = useBrands()
  const [visibleSheet, setVisibleSheet] = useState<SheetName | null>(null)

  function closeSheet(): void {
    setVisibleSheet(null)
  }

  function applyStatus(nextStatus: CardStatus): void {
    updateCard(id, (currentCard, now) => setStatus(currentCard, nextStatus, now))
  }

  function selectStatus(nextStatus: CardStatus): void {
    if (nextStatus === 'scheduled') setVisibleSheet('dateForStatus')
    else applyStatus(nextStatus)
  }

  return (
    <>
      <ListGroup>
        <ListItem
          chevron
          title="Status"
          aria-label={`Status, ${CARD_STATUS_LABELS[status]}`}
          trailing={<StatusBadge status={status} />}
          onPress={() => setVisibleSheet('status')}
        />
        <ScheduleItem
          status={status}
          scheduledAt={scheduledAt}
          reminderOffsetMin={reminderOffsetMin}
          onPress={() => setVisibleSheet('date')}
        />
        {brands.length > 1 && (
          <ListItem
            chevron
            title="Brand"
            value={brands.find((brand) => brand.id === brandId)?.name}
            onPress={() => setVisibleSheet('brand')}
          />
        )}
      </ListGroup>
      {visibleSheet === 'status' && (
        <StatusSheet card={card} onSelect={selectStatus} onClose={closeSheet} />
      )}
      {visibleSheet === 'date' && <ScheduleSheet card={card} onClose={closeSheet} />}
      {visibleSheet === 'dateForStatus' && (
        <ScheduleSheet
          // The sheet offers a reminder only for an unshot card.
          card={{ ...card, status: 'scheduled' }}
          onScheduled={() => applyStatus('scheduled')}
          onClose={closeSheet}
        />
      )}
      {visibleSheet === 'brand' && (
        <OptionSheet
          title="Move to another brand"
          options={brands.map((brand) => ({ value: brand.id, label: brand.name }))}
          value={brandId}
          onChange={(nextBrandId) => setCardFields(id, { brandId: nextBrandId })}
          onClose={closeSheet}
        />
      )}
    </>
  )
}
