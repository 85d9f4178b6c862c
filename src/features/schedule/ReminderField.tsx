import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { ChipGroup, Text } from '@/components/ui'
import {
  formatReminderOffset,
  isOffsetAvailable,
  REMINDER_OFFSETS_MIN,
  type ReminderOffset,
} from '@/domain/planning/reminders'
import { spacing } from '@/theme'

interface ReminderFieldProps {
  value: ReminderOffset
  scheduledAt: Date
  now: Date
  onChange: (offsetMin: ReminderOffset) => void
}

export function ReminderField({
  value,
  scheduledAt,
  now,
  onChange,
}: ReminderFieldProps): ReactElement {
  const options = REMINDER_OFFSETS_MIN.map((offsetMin) => ({
    value: offsetMin,
    label: formatReminderOffset(offsetMin),
    disabled: !isOffsetAvailable(offsetMin, scheduledAt, now),
  }))
  const firstDisabledOption = options.find((option) => option.disabled)
  const isPast = scheduledAt <= now

  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <Text variant="overline" color="textSecondary">
          Reminder
        </Text>
        {firstDisabledOption && (
          <Text
            variant={isPast ? 'footnoteStrong' : 'footnote'}
            color={isPast ? 'warning' : 'textSecondary'}
          >
            {isPast
              ? 'This time has already passed'
              : `${firstDisabledOption.label} has already passed`}
          </Text>
        )}
      </View>
      <ChipGroup
        label="Reminder"
        layout="scroll"
        options={options}
        value={value}
        onChange={onChange}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
  },
})
