import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon, ListItem, Text } from '@/components/ui'
import type { VideoCard } from '@/domain/cards/card'
import { getOverdueCutoff } from '@/domain/planning/agenda'
import { formatReminderOffset } from '@/domain/planning/reminders'
import { useNow } from '@/hooks/useNow'
import { formatDateTime } from '@/services/locale'
import { spacing } from '@/theme'

interface ScheduleItemProps extends Pick<
  VideoCard,
  'status' | 'scheduledAt' | 'reminderOffsetMin'
> {
  onPress: () => void
}

/** The "Shoot on" row: the date, and below it the reminder or "Overdue". */
export function ScheduleItem({
  status,
  scheduledAt,
  reminderOffsetMin,
  onPress,
}: ScheduleItemProps): ReactElement {
  const now = useNow()
  const date = scheduledAt === null ? null : new Date(scheduledAt)
  const dateLabel = date === null ? 'Add a date' : formatDateTime(date, now)
  const isOverdue = status === 'scheduled' && date !== null && date <= getOverdueCutoff(now)
  const hasReminder = status === 'scheduled' && reminderOffsetMin !== null
  const reminderLabel = hasReminder ? formatReminderOffset(reminderOffsetMin) : null
  const note = isOverdue ? 'Overdue' : reminderLabel

  return (
    <ListItem
      chevron
      title="Shoot on"
      aria-label={['Shoot on', dateLabel, note].filter(Boolean).join(', ')}
      trailing={
        <View style={styles.value}>
          <Text variant="subheadStrong" color={isOverdue ? 'danger' : 'accent'} align="right">
            {dateLabel}
          </Text>
          {note !== null && (
            <View style={styles.note}>
              <Icon name={isOverdue ? 'alert-circle' : 'bell'} size={12} color="textSecondary" />
              <Text variant="footnote" color="textSecondary">
                {note}
              </Text>
            </View>
          )}
        </View>
      }
      onPress={onPress}
      style={styles.item}
    />
  )
}

const styles = StyleSheet.create({
  item: { paddingVertical: spacing.sm },
  value: { alignItems: 'flex-end', maxWidth: '58%' },
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
})
