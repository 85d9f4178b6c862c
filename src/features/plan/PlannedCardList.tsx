import type { ReactElement } from 'react'
import Sortable from 'react-native-sortables'

import { ListGroup, ListItem, triggerHaptic } from '@/components/ui'
import type { VideoCard } from '@/domain/cards/card'
import { moveCardId } from '@/domain/planning/brandPlan'
import { formatNumber } from '@/domain/text'
import { usePagination } from '@/hooks/usePagination'
import { formatDay } from '@/services/locale'

import { PlannedCardItem } from './PlannedCardItem'
import type { PlanSectionProps } from './usePlans'

const INITIAL_ROW_COUNT = 3

interface PlannedCardListProps extends PlanSectionProps {
  cards: readonly VideoCard[]
}

/** The cards with their new dates. Dragging a row changes the order of filming and posting. */
export function PlannedCardList({
  plan,
  cards,
  now,
  onChange,
}: PlannedCardListProps): ReactElement {
  const { visibleItems, hiddenCount, showNextPage } = usePagination(cards, INITIAL_ROW_COUNT)
  const lastPostAt = plan.postingSchedule.weekdays.length > 0 ? cards.at(-1)?.postAt : null
  const endLabel = lastPostAt ? `, until ${formatDay(new Date(lastPostAt), now)}` : ''

  function moveCard(cardId: string, toIndex: number): void {
    onChange({ ...plan, cardIds: moveCardId(plan.cardIds, cardId, toIndex) })
  }

  return (
    <ListGroup>
      <Sortable.Grid
        data={visibleItems}
        renderItem={({ item, index }) => (
          <PlannedCardItem card={item} index={index} now={now} onMove={moveCard} />
        )}
        customHandle
        overDrag="vertical"
        dragActivationDelay={0}
        enableActiveItemSnap={false}
        activeItemScale={1.02}
        onDragStart={() => triggerHaptic('impact')}
        onDragEnd={({ key, toIndex }) => moveCard(key, toIndex)}
      />
      {hiddenCount > 0 && (
        <ListItem
          variant="accent"
          title={`${formatNumber(hiddenCount)} more${endLabel}`}
          onPress={showNextPage}
        />
      )}
    </ListGroup>
  )
}
