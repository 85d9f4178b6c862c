import { addMonths } from 'date-fns/addMonths'
import { endOfMonth } from 'date-fns/endOfMonth'
import { format } from 'date-fns/format'
import { startOfMonth } from 'date-fns/startOfMonth'
import type { ReactElement, ReactNode } from 'react'
import Calendar from 'react-native-calendars/src/calendar'
import type { DateData } from 'react-native-calendars/src/types'

import { parseDayKey, toDayKey } from '@/domain/dates'
import { dateSettings } from '@/services/locale'

import { DAY_CELL_HEIGHT, DayCell } from './DayCell'
import { GridFrame } from './GridFrame'
import { useDayMarkings, type DayGridProps, type DayMarking } from './useDayMarkings'
import { WeekdayRow } from './WeekdayRow'

const MAX_WEEK_COUNT = 6

// The library caches its styles at mount, so every colour is drawn by this feature's components.
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 }

const FIXED_HEIGHT_THEME = {
  ...CALENDAR_THEME,
  'stylesheet.calendar.main': {
    monthView: { height: MAX_WEEK_COUNT * DAY_CELL_HEIGHT, justifyContent: 'space-around' },
  },
}

interface MonthGridProps extends DayGridProps {
  /** Any date in the visible month. */
  month: Date
  /** Gives every month the same height, so that the arrows do not move in a bottom sheet. */
  fixedHeight?: boolean
  headerAction?: ReactNode
  /** Receives the first day of the month. */
  onChangeMonth: (month: Date) => void
}

export function MonthGrid({
  month,
  fixedHeight = false,
  headerAction,
  onSelectDay,
  onChangeMonth,
  ...markingSource
}: MonthGridProps): ReactElement {
  const firstDay = startOfMonth(month)
  const markings = useDayMarkings(markingSource, firstDay, endOfMonth(month))

  return (
    <GridFrame
      title={format(month, 'MMMM yyyy')}
      period="month"
      headerAction={headerAction}
      onChangePeriod={(offset) => onChangeMonth(addMonths(firstDay, offset))}
    >
      <Calendar
        initialDate={toDayKey(firstDay)}
        firstDay={dateSettings.firstWeekday}
        markedDates={markings}
        hideExtraDays
        disableMonthChange
        customHeader={WeekdayRow}
        dayComponent={MonthDay}
        theme={fixedHeight ? FIXED_HEIGHT_THEME : CALENDAR_THEME}
        onDayPress={({ dateString }) => onSelectDay(parseDayKey(dateString))}
      />
    </GridFrame>
  )
}

/** The calendar library passes these props. */
interface MonthDayProps {
  date?: DateData
  marking?: DayMarking
  onPress?: (date?: DateData) => void
}

function MonthDay({ date, marking = {}, onPress }: MonthDayProps): ReactElement {
  return <DayCell dayOfMonth={date?.day} marking={marking} onPress={() => onPress?.(date)} />
}
