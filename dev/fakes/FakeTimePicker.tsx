import { format } from 'date-fns/format'
import { setHours } from 'date-fns/setHours'
import { setMinutes } from 'date-fns/setMinutes'
import { useState, type ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { Button, Chip, SectionTitle, Sheet, Text } from '@/components/ui'
import { dateSettings, formatTime } from '@/services/locale'
import type { TimePickerProps } from '@/services/timePicker'

const HOURS = Array.from({ length: 24 }, (_, index) => index)
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5)
const CELL_PADDING = 2
const MIN_SIX_COLUMN_WIDTH = 360

/** Replaces the phone's time picker, which a browser lacks. */
export function FakeTimePicker({ value, onChange, renderButton }: TimePickerProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false)
  const columnCount = useWindowDimensions().width < MIN_SIX_COLUMN_WIDTH ? 4 : 6
  const is24Hour = dateSettings.hourCycle === 24

  return (
    <>
      {renderButton(() => setIsOpen(true))}
      {isOpen && (
        <Sheet
          title="Time"
          onClose={() => setIsOpen(false)}
          footer={<Button label="Done" onPress={() => setIsOpen(false)} />}
        >
          <Text variant="largeTitle" color="accent" align="center">
            {formatTime(value)}
          </Text>
          <TimeGrid
            label="Hour"
            times={HOURS.map((hour) => setHours(value, hour))}
            pattern={is24Hour ? 'HH' : 'h aaa'}
            columnCount={is24Hour ? columnCount : 4}
            value={value}
            onChange={onChange}
          />
          <TimeGrid
            label="Minute"
            times={MINUTES.map((minute) => setMinutes(value, minute))}
            pattern="mm"
            columnCount={columnCount}
            value={value}
            onChange={onChange}
          />
        </Sheet>
      )}
    </>
  )
}

interface TimeGridProps extends Pick<TimePickerProps, 'value' | 'onChange'> {
  label: string
  times: Date[]
  /** The date-fns format of a chip's label. */
  pattern: string
  columnCount: number
}

function TimeGrid({
  label,
  times,
  pattern,
  columnCount,
  value,
  onChange,
}: TimeGridProps): ReactElement {
  return (
    <View>
      <SectionTitle title={label} />
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {times.map((time, index) => (
          <Chip
            key={index}
            role="radio"
            label={format(time, pattern)}
            aria-label={`${label} ${format(time, pattern)}`}
            selected={time.getTime() === value.getTime()}
            onPress={() => onChange(time)}
            style={[styles.cell, { width: `${100 / columnCount}%` }]}
          />
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -CELL_PADDING },
  cell: { paddingHorizontal: CELL_PADDING },
})
