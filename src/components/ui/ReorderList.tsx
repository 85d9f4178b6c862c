import type { ReactElement } from 'react'
import Sortable, { type SortableGridProps } from 'react-native-sortables'

import { sizes } from '@/theme'

import { triggerHaptic } from './haptics'

interface ReorderListProps<Item> extends Pick<SortableGridProps<Item>, 'data' | 'renderItem'> {
  /** Scrolls when a row is dragged to its edge. */
  scrollViewRef: SortableGridProps<Item>['scrollableRef']
  onMove: (itemId: string, toIndex: number) => void
}

/** Rows that are dragged by their `ReorderHandle`. An item is an id, or an object with an `id`. */
export function ReorderList<Item>({
  scrollViewRef,
  onMove,
  ...props
}: ReorderListProps<Item>): ReactElement {
  return (
    <Sortable.Grid
      customHandle
      scrollableRef={scrollViewRef}
      overDrag="vertical"
      dragActivationDelay={0}
      // By default, a finger that moves 5 pt before the next frame cancels the drag.
      dragActivationFailOffset={sizes.touchTarget}
      enableActiveItemSnap={false}
      activeItemScale={1.02}
      onDragStart={() => triggerHaptic('impact')}
      onDragEnd={({ key, toIndex }) => onMove(key, toIndex)}
      {...props}
    />
  )
}
