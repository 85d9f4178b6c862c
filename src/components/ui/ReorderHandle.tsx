import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Sortable from 'react-native-sortables'

import { sizes } from '@/theme'

import { Icon } from './Icon'

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
]

interface ReorderHandleProps {
  /** The accessibility label. */
  label: string
  /** Called by the accessibility actions that replace dragging. */
  onMove: (indexOffset: -1 | 1) => void
}

/** The drag handle of a row in a `ReorderList`. */
export function ReorderHandle({ label, onMove }: ReorderHandleProps): ReactElement {
  return (
    <Sortable.Handle>
      <View
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={MOVE_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
        }
        style={styles.handle}
      >
        <Icon name="menu" size={18} color="textSecondary" />
      </View>
    </Sortable.Handle>
  )
}

const styles = StyleSheet.create({
  handle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.listItem,
    height: sizes.listItem,
  },
})
