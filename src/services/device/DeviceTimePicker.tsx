import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import type { ReactElement } from 'react'
import { Platform } from 'react-native'

import { dateSettings } from '@/services/locale'
import type { TimePickerProps } from '@/services/timePicker'
import { useTheme } from '@/theme'

export function DeviceTimePicker(props: TimePickerProps): ReactElement {
  return Platform.OS === 'ios' ? <IosTimePicker {...props} /> : <AndroidTimePicker {...props} />
}

function IosTimePicker({ value, onChange }: TimePickerProps): ReactElement {
  const { colors, colorScheme } = useTheme()

  return (
    <DateTimePicker
      accessibilityLabel="Time"
      mode="time"
      display="compact"
      value={value}
      accentColor={colors.accent}
      themeVariant={colorScheme}
      onValueChange={(_event, time) => onChange(time)}
    />
  )
}

/** Uses the imperative API, because the component reopens its dialog when a callback changes. */
function AndroidTimePicker({ value, onChange, renderButton }: TimePickerProps): ReactElement {
  return renderButton(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      value,
      is24Hour: dateSettings.hourCycle === 24,
      onValueChange: (_event, time) => onChange(time),
    }),
  )
}
