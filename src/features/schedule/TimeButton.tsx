import type { ReactElement } from 'react'

import { Button } from '@/components/ui'
import { formatTime } from '@/services/locale'
import { useServices } from '@/services/ServicesContext'
import type { TimePickerProps } from '@/services/timePicker'

/** Shows a time of day and opens the system's picker. */
export function TimeButton({
  value,
  onChange,
}: Omit<TimePickerProps, 'renderButton'>): ReactElement {
  const { TimePicker } = useServices()

  return (
    <TimePicker
      value={value}
      onChange={onChange}
      renderButton={(openPicker) => (
        <Button
          label={formatTime(value)}
          aria-label={`Time, ${formatTime(value)}`}
          variant="secondary"
          size="small"
          onPress={openPicker}
        />
      )}
    />
  )
}
