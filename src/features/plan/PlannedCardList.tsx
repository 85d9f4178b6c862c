import type { ReactElement } from 'react'
import type Animated from 'react-native-reanimated'
import type { AnimatedRef } from 'react-native-reanimated'

import { ListGroup, ListItem, ReorderList } from '@/components/ui'
import { moveCardId } from '@/domain/planning/brandPlan'
import { formatNumber } from '@/domain/text'
import { usePagination } from '@/hooks/usePagination'
import { formatDay } from '@/services/locale'

import { PlannedCardItem } from './PlannedCardItem'
import type { PlanSectionProps } from './useBrandPlans'

const INITIAL_ROW_COUNT = 3

interface PlannedCardListProps extends PlanSectionProps {
  scrollViewRef: AnimatedRef<Animated.ScrollView>
}

/** The cards with their new dates. Dragging a row changes the order of filming and posting. */
export function PlannedCardList({
  plan,
  cards,
  now,
  scrollViewRef,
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
      <ReorderList
        data={visibleItems}
        renderItem={({ item, index }) => (
          <PlannedCardItem
            card={item}
            index={index}
            now={now}
            onMove={cards.length > 1 ? moveCard : undefined}
          />
        )}
        scrollViewRef={scrollViewRef}
        onMove={moveCard}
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
