import { useState, type ReactElement } from 'react'

import { ListGroup, ListItem, Sheet } from '@/components/ui'
import { isUnshot } from '@/domain/cards/card'
import { markShot } from '@/domain/cards/status'
import { formatShootTitle, needsFilming, type Shoot } from '@/domain/planning/shoots'
import { formatCount } from '@/domain/text'
import { ScheduleSheet } from '@/features/schedule'
import { useClipCounts } from '@/hooks/useClipCounts'
import { updateCards } from '@/store/state/cardStore'
import { runUndoable } from '@/store/state/undoStore'

import { PlanSheet } from './PlanSheet'

interface ShootMenuProps {
  shoot: Shoot
  onClose: () => void
  onMoved?: (scheduledAt: Date) => void
}

/** The actions on a whole shoot, with the sheets that they open. */
export function ShootMenu({ shoot, onClose, onMoved }: ShootMenuProps): ReactElement {
  const clipCounts = useClipCounts()
  const [openSheet, setOpenSheet] = useState<'menu' | 'move' | 'plan'>('menu')
  const cardIds = shoot.cards.map((card) => card.id)
  const idsToFilm = shoot.cards
    .filter((card) => needsFilming(card, clipCounts))
    .map((card) => card.id)
  const unshotCount = shoot.cards.filter(isUnshot).length

  function markCardsShot(): void {
    runUndoable(`${formatCount(unshotCount, 'video')} marked as shot`, () =>
      updateCards(cardIds, markShot),
    )
    onClose()
  }

  if (openSheet === 'plan') return <PlanSheet cardIds={cardIds} onClose={onClose} />
  if (openSheet === 'move') {
    return (
      <ScheduleSheet
        title="Move shoot"
        cardIds={idsToFilm}
        onClose={onClose}
        onScheduled={onMoved}
      />
    )
  }
  return (
    <Sheet title={formatShootTitle(shoot)} onClose={onClose}>
      <ListGroup>
        {idsToFilm.length > 0 && (
          <ListItem title="Move shoot" icon="calendar" onPress={() => setOpenSheet('move')} />
        )}
        <ListItem
          title={cardIds.length > 1 ? 'Plan order and posting' : 'Plan posting'}
          icon="send"
          onPress={() => setOpenSheet('plan')}
        />
        {unshotCount > 0 && (
          <ListItem
            title={unshotCount > 1 ? 'Mark all as shot' : 'Mark as shot'}
            icon="check"
            onPress={markCardsShot}
          />
        )}
      </ListGroup>
    </Sheet>
  )
}
