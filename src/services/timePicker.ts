import type { ComponentType, ReactElement } from 'react'

export interface TimePickerProps {
  value: Date
  /** Only the local hour and minute of `time` are meaningful. */
  onChange: (time: Date) => void
  /** Draws the control for a picker that is a dialog. The iOS picker draws its own. */
  renderButton: (openPicker: () => void) => ReactElement
}

/** A compact control that shows a time of day and opens the system's picker. */
export type TimePickerComponent = ComponentType<TimePickerProps>
