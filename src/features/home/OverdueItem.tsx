import { useNavigation } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { CardThumbnail } from '@/components/cards'
import { Button, Icon, IconButton, showToast, Surface, Text, Touchable } from '@/components/ui'
import { getCardTitle } from '@/domain/cards/card'
import { scheduleCard } from '@/domain/cards/status'
import type { DatedCard } from '@/domain/planning/agenda'
import { resolveReminderOffset } from '@/domain/planning/reminders'
import { moveToTomorrow } from '@/domain/planning/shootTime'
import { ScheduleSheet, useScheduleCard } from '@/features/schedule'
import { formatDateTime, formatTime } from '@/services/locale'
import { updateCard } from '@/store/state/cardStore'
import { spacing, useIsLargeText, useTheme } from '@/theme'

export function OverdueItem({ card, now }: { card: DatedCard; now: Date }): ReactElement {
  const navigation = useNavigation()
  const { colors } = useTheme()
  const titleLineCount = useIsLargeText() ? 3 : 1
  const saveSchedule = useScheduleCard()
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const title = getCardTitle(card)
  const dueAt = new Date(card.scheduledAt)
  const dueLabel = formatDateTime(dueAt, now)

  function undoMove(): void {
    updateCard(card.id, (movedCard) => scheduleCard(movedCard, dueAt, card.reminderOffsetMin))
  }

  function moveCardToTomorrow(): void {
    const scheduledAt = moveToTomorrow(dueAt, now)
    saveSchedule(card, scheduledAt, resolveReminderOffset(card.reminderOffsetMin, scheduledAt, now))
    showToast({
      message: `Moved to tomorrow, ${formatTime(scheduledAt)}`,
      action: { label: 'Undo', onPress: undoMove },
    })
  }

  return (
    <Surface padding={10} style={styles.item}>
      <CardThumbnail card={card} />
      <View style={styles.body}>
        <Touchable
          aria-label={`${title}, Overdue, ${dueLabel}`}
          pressedScale={0.98}
          onPress={() => navigation.navigate('CardDetail', { cardId: card.id })}
          style={styles.texts}
        >
          <Text variant="headline" numberOfLines={titleLineCount}>
            {title}
          </Text>
          <View style={styles.dueRow}>
            <Icon name="alert-circle" size={13} color="danger" />
            <Text variant="footnoteStrong" color="danger" style={styles.fill}>
              {dueLabel}
            </Text>
          </View>
        </Touchable>
        <View style={styles.buttons}>
          <Button
            label="Move to tomorrow"
            aria-label={`Move to tomorrow: ${title}`}
            variant="secondary"
            size="small"
            onPress={moveCardToTomorrow}
            style={styles.moveButton}
          />
          <IconButton
            icon="calendar"
            label={`Pick a date: ${title}`}
            variant="plain"
            color="accent"
            onPress={() => setIsSheetVisible(true)}
            style={{ backgroundColor: colors.accentBackground }}
          />
        </View>
      </View>
      {isSheetVisible && <ScheduleSheet card={card} onClose={() => setIsSheetVisible(false)} />}
    </Surface>
  )
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  body: { flex: 1, gap: spacing.xs },
  texts: { gap: 2, paddingBottom: 2 },
  dueRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  moveButton: { flex: 1, paddingHorizontal: spacing.sm },
})
