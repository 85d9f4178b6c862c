import { useState, type ReactElement } from 'react'

import { ListItem, OptionSheet } from '@/components/ui'
import {
  formatReminderOffset,
  isOffsetAvailable,
  REMINDER_OFFSETS_MIN,
  resolveReminderOffset,
  type ReminderOffset,
} from '@/domain/planning/reminders'

interface ReminderFieldProps {
  /**
   * The chosen offset, or undefined for cards with different ones. The row shows a shorter offset
   * when this one would be in the past.
   */
  value: ReminderOffset | undefined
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
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const resolvedValue =
    value === undefined ? undefined : resolveReminderOffset(value, scheduledAt, now)
  const options = REMINDER_OFFSETS_MIN.map((offsetMin) => {
    const disabled = !isOffsetAvailable(offsetMin, scheduledAt, now)
    const description = disabled ? 'Already passed' : undefined
    return { value: offsetMin, label: formatReminderOffset(offsetMin), description, disabled }
  })

  function getSubtitle(): string | undefined {
    if (scheduledAt <= now) return 'The shoot time has already passed'
    if (value === undefined || value === resolvedValue) return undefined
    return `Too late for ${formatReminderOffset(value)}`
  }

  return (
    <>
      <ListItem
        title="Reminder"
        subtitle={getSubtitle()}
        value={resolvedValue === undefined ? 'Varies' : formatReminderOffset(resolvedValue)}
        chevron
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && (
        <OptionSheet
          title="Reminder"
          message={
            options.some((option) => option.disabled)
              ? 'A reminder can only be set in the future.'
              : undefined
          }
          options={options}
          value={resolvedValue}
          onChange={onChange}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  )
}
