import { addWeeks } from 'date-fns/addWeeks'
import { endOfWeek } from 'date-fns/endOfWeek'
import { isSameMonth } from 'date-fns/isSameMonth'
import { startOfWeek } from 'date-fns/startOfWeek'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { parseDayKey } from '@/domain/dates'
import { dateSettings, formatShortDate } from '@/services/locale'

import { DayCell } from './DayCell'
import { GridFrame } from './GridFrame'
import { useDayMarkings, type DayGridProps } from './useDayMarkings'
import { WeekdayRow } from './WeekdayRow'

interface WeekGridProps extends DayGridProps {
  headerAction?: ReactNode
}

/** The week of `selectedDay`, with the number of videos to film and to post on each day. */
export function WeekGrid({
  headerAction,
  onSelectDay,
  ...markingSource
}: WeekGridProps): ReactElement {
  const { selectedDay } = markingSource
  const start = startOfWeek(selectedDay, { weekStartsOn: dateSettings.firstWeekday })
  const end = endOfWeek(selectedDay, { weekStartsOn: dateSettings.firstWeekday })
  const markings = useDayMarkings(markingSource, start, end)

  return (
    <GridFrame
      title={formatWeek(start, end)}
      period="week"
      headerAction={headerAction}
      onChangePeriod={(offset) => onSelectDay(addWeeks(selectedDay, offset))}
    >
      <View style={styles.grid}>
        <WeekdayRow />
        <View style={styles.row}>
          {Object.entries(markings).map(([dayKey, marking]) => (
            <View key={dayKey} style={styles.column}>
              <DayCell
                hasNumbers
                dayOfMonth={parseDayKey(dayKey).getDate()}
                marking={marking}
                onPress={() => onSelectDay(parseDayKey(dayKey))}
              />
            </View>
          ))}
        </View>
      </View>
    </GridFrame>
  )
}

/** Returns "11 – 17 Jan", "Jan 11 – 17" or "29 Mar – 4 Apr". */
function formatWeek(start: Date, end: Date): string {
  const startLabel = formatShortDate(start, start)
  const endLabel = formatShortDate(end, end)
  if (!isSameMonth(start, end)) return `${startLabel} – ${endLabel}`
  return dateSettings.isMonthFirst
    ? `${startLabel} – ${end.getDate()}`
    : `${start.getDate()} – ${endLabel}`
}

const styles = StyleSheet.create({
  // Equals the calendar library's padding, so that the columns match those of `MonthGrid`.
  grid: { paddingHorizontal: 5 },
  row: { flexDirection: 'row', minHeight: 56 },
  column: { flex: 1 },
})
