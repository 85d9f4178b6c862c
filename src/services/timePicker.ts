import type { ComponentType } from 'react'

export interface TimePickerProps {
  value: Date
  /** Only the local hour and minute of `time` are meaningful. */
  onChange: (time: Date) => void
}

/** A compact control that shows a time of day and opens the system's picker. */
export type TimePickerComponent = ComponentType<TimePickerProps>
