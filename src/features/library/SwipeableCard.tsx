import { useNavigation } from '@react-navigation/native'
import { useLayoutEffect, useRef, type ReactElement } from 'react'
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native'
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable'

import { CardListItem } from '@/components/cards'
import { Icon, Text, triggerHaptic, type IconName } from '@/components/ui'
import type { VideoCard } from '@/domain/cards/card'
import { toggleFavourite } from '@/domain/cards/editing'
import { updateCard } from '@/store/state/cardStore'
import { radii, spacing, springs, useTheme, type ColorName, type HexColor } from '@/theme'

const ACTION_WIDTH = 104
const DELETE_THRESHOLD = 120

interface SwipeableCardProps {
  card: VideoCard
  now: Date
  brandName?: string
  brandColor?: HexColor
  /** Undefined while the user is not selecting. */
  selected?: boolean
  onToggleSelection: (cardId: string) => void
  onDelete: (cardIds: string[]) => void
}

/**
 * A Library row. A swipe to the right toggles its favourite, one to the left deletes it, and a long
 * press selects it.
 */
export function SwipeableCard({
  card,
  onToggleSelection,
  onDelete,
  ...itemProps
}: SwipeableCardProps): ReactElement {
  const navigation = useNavigation()
  const { colors } = useTheme()
  const swipeableRef = useRef<SwipeableMethods>(null)
  const isSwipingRef = useRef(false)
  const isSelecting = itemProps.selected !== undefined
  const favouriteLabel = card.favourite ? 'Unfavourite' : 'Favourite'

  // FlashList reuses this row for other cards.
  useLayoutEffect(() => {
    swipeableRef.current?.reset()
    isSwipingRef.current = false
  }, [card.id])

  function toggleSelection(): void {
    if (!isSwipingRef.current) onToggleSelection(card.id)
  }

  function openCard(): void {
    if (!isSwipingRef.current) navigation.navigate('CardDetail', { cardId: card.id })
  }

  function handleRelease(direction: SwipeDirection): void {
    triggerHaptic('selection')
    if (direction !== SwipeDirection.RIGHT) return
    updateCard(card.id, toggleFavourite)
    swipeableRef.current?.close()
  }

  function handleOpen(direction: SwipeDirection): void {
    if (direction !== SwipeDirection.LEFT) return
    onDelete([card.id])
    // The row stays in the list while the deletion waits for a confirmation.
    swipeableRef.current?.close()
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'favourite') updateCard(card.id, toggleFavourite)
    if (nativeEvent.actionName === 'delete') onDelete([card.id])
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={!isSelecting}
      animationOptions={springs.sheet}
      rightThreshold={DELETE_THRESHOLD}
      overshootFriction={4}
      onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
      onSwipeableClose={() => (isSwipingRef.current = false)}
      onSwipeableWillOpen={handleRelease}
      onSwipeableOpen={handleOpen}
      renderLeftActions={() => (
        <View style={[styles.favouriteAction, { backgroundColor: colors.warningBackground }]}>
          <ActionLabel
            icon={card.favourite ? 'star' : 'star-filled'}
            label={favouriteLabel}
            color="warning"
          />
        </View>
      )}
      renderRightActions={() => (
        <View style={[styles.deleteAction, { backgroundColor: colors.dangerFill }]}>
          <ActionLabel icon="trash-2" label="Delete" color="onFill" />
        </View>
      )}
      containerStyle={styles.container}
      // A pressed row is translucent, and the action must not show through it.
      childrenContainerStyle={[styles.row, { backgroundColor: colors.surface }]}
    >
      <CardListItem
        card={card}
        accessibilityActions={[
          { name: 'favourite', label: favouriteLabel },
          { name: 'delete', label: 'Delete' },
        ]}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={isSelecting ? toggleSelection : openCard}
        onLongPress={toggleSelection}
        {...itemProps}
      />
    </Swipeable>
  )
}

interface ActionLabelProps {
  icon: IconName
  label: string
  color: ColorName
}

function ActionLabel({ icon, label, color }: ActionLabelProps): ReactElement {
  return (
    <View aria-hidden style={styles.actionLabel}>
      <Icon name={icon} size={22} color={color} />
      <Text variant="footnoteStrong" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { overflow: 'visible', marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
  row: { borderRadius: radii.card },
  favouriteAction: { marginRight: spacing.sm, borderRadius: radii.card },
  deleteAction: { flex: 1, alignItems: 'flex-end', borderRadius: radii.card },
  actionLabel: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    width: ACTION_WIDTH,
  },
})
