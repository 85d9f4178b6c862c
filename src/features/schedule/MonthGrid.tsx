import { addMonths } from 'date-fns/addMonths'
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval'
import { endOfMonth } from 'date-fns/endOfMonth'
import { format } from 'date-fns/format'
import { isSameDay } from 'date-fns/isSameDay'
import { startOfMonth } from 'date-fns/startOfMonth'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Calendar from 'react-native-calendars/src/calendar'
import type { MarkingProps } from 'react-native-calendars/src/calendar/day/marking'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'

import { Button, IconButton, Surface, Text, triggerHaptic } from '@/components/ui'
import type { VideoCard } from '@/domain/cards/card'
import { parseDayKey, toDayKey } from '@/domain/dates'
import { formatCount } from '@/domain/text'
import { dateSettings, formatWeekdayDate } from '@/services/locale'
import { MAX_COMPACT_FONT_SCALE, spacing, useTheme } from '@/theme'

import { DAY_CELL_HEIGHT, DayCell } from './DayCell'
import { WeekdayRow } from './WeekdayRow'

const MAX_DOT_COUNT = 3
const MAX_WEEK_COUNT = 6
const SWIPE_DISTANCE = 50

// The library caches its styles at mount, so every colour is drawn by this feature's components.
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 }

const FIXED_HEIGHT_THEME = {
  ...CALENDAR_THEME,
  'stylesheet.calendar.main': {
    monthView: { height: MAX_WEEK_COUNT * DAY_CELL_HEIGHT, justifyContent: 'space-around' },
  },
}

interface MonthGridProps {
  /** Any date in the visible month. */
  month: Date
  selectedDay: Date
  now: Date
  /** The result of `groupCardsByDay` for `month`. Each card is a dot in its status colour. */
  cardsByDay: ReadonlyMap<string, readonly VideoCard[]>
  /** Gives every month the same height, so that the arrows do not move in a bottom sheet. */
  fixedHeight?: boolean
  onSelectDay: (day: Date) => void
  /** Receives the first day of the month. */
  onChangeMonth: (month: Date) => void
  /** Adds a "Today" button. */
  onSelectToday?: () => void
}

export function MonthGrid({
  month,
  selectedDay,
  now,
  cardsByDay,
  fixedHeight = false,
  onSelectDay,
  onChangeMonth,
  onSelectToday,
}: MonthGridProps): ReactElement {
  const { colors } = useTheme()
  const firstDay = startOfMonth(month)
  const days = eachDayOfInterval({ start: firstDay, end: endOfMonth(month) })

  function getMarking(day: Date): MarkingProps {
    const cards = cardsByDay.get(toDayKey(day)) ?? []
    const isToday = isSameDay(day, now)
    const labelParts = [
      formatWeekdayDate(day, now),
      isToday && 'today',
      cards.length > 0 && formatCount(cards.length, 'shoot'),
    ]
    return {
      accessibilityLabel: labelParts.filter(Boolean).join(', '),
      selected: isSameDay(day, selectedDay),
      today: isToday,
      inactive: day < now && !isToday,
      dots: cards
        .slice(0, MAX_DOT_COUNT)
        .map((card) => ({ key: card.id, color: colors.status[card.status].text })),
    }
  }

  function changeMonth(monthOffset: number): void {
    onChangeMonth(addMonths(firstDay, monthOffset))
  }

  function selectDay(dayKey: string): void {
    triggerHaptic('selection')
    onSelectDay(parseDayKey(dayKey))
  }

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-20, 20])
    .failOffsetY([-12, 12])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) > SWIPE_DISTANCE) changeMonth(translationX < 0 ? 1 : -1)
    })

  return (
    <Surface padding={0} style={styles.surface}>
      <View style={styles.header}>
        <Text
          role="heading"
          variant="headline"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {format(month, 'MMMM yyyy')}
        </Text>
        {onSelectToday && (
          <Button label="Today" variant="plain" size="small" onPress={onSelectToday} />
        )}
        <IconButton
          icon="chevron-left"
          label="Previous month"
          variant="plain"
          color="accent"
          onPress={() => changeMonth(-1)}
        />
        <IconButton
          icon="chevron-right"
          label="Next month"
          variant="plain"
          color="accent"
          onPress={() => changeMonth(1)}
        />
      </View>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View role="radiogroup" aria-label="Day" collapsable={false}>
          <Calendar
            initialDate={toDayKey(firstDay)}
            firstDay={dateSettings.firstWeekday}
            markedDates={Object.fromEntries(days.map((day) => [toDayKey(day), getMarking(day)]))}
            hideExtraDays
            disableMonthChange
            customHeader={WeekdayRow}
            dayComponent={DayCell}
            theme={fixedHeight ? FIXED_HEIGHT_THEME : CALENDAR_THEME}
            onDayPress={({ dateString }) => selectDay(dateString)}
          />
        </View>
      </GestureDetector>
    </Surface>
  )
}

const styles = StyleSheet.create({
  surface: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
})
