import { endOfDay } from 'date-fns/endOfDay'
import { startOfDay } from 'date-fns/startOfDay'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text } from '@/components/ui'
import type { VideoCard } from '@/domain/cards/card'
import { getCalendarDays } from '@/domain/planning/calendarDays'
import { formatShootTitle } from '@/domain/planning/shoots'
import { combineDayAndTime } from '@/domain/planning/shootTime'
import { formatTime, formatWeekdayDate } from '@/services/locale'
import { spacing, useIsLargeText } from '@/theme'

import { TimeButton } from './TimeButton'

interface TimeFieldProps {
  value: Date
  /** The row names those that share the day of `value`. */
  otherCards: readonly VideoCard[]
  now: Date
  onChange: (value: Date) => void
}

export function TimeField({ value, otherCards, now, onChange }: TimeFieldProps): ReactElement {
  const isLargeText = useIsLargeText()

  return (
    <View style={[styles.field, !isLargeText && styles.row]}>
      <View style={!isLargeText && styles.texts}>
        <Text variant="headline">{formatWeekdayDate(value, now)}</Text>
        <Text variant="footnote" color="textSecondary" numberOfLines={isLargeText ? 3 : 1}>
          {formatOtherEvents(otherCards, value)}
        </Text>
      </View>
      <TimeButton value={value} onChange={(time) => onChange(combineDayAndTime(value, time))} />
    </View>
  )
}

function formatOtherEvents(cards: readonly VideoCard[], date: Date): string {
  const [day] = getCalendarDays(cards, startOfDay(date), endOfDay(date))
  if (day === undefined) return 'Nothing else that day'

  const [firstShoot] = day.shoots
  if (firstShoot === undefined) {
    return `Also posting at ${formatTimes(day.posts.map((post) => post.time))}`
  }
  const times = formatTimes(day.shoots.map((shoot) => shoot.scheduledAt))
  return day.shoots.length === 1
    ? `Also at ${times}: ${formatShootTitle(firstShoot)}`
    : `Other shoots at ${times}`
}

function formatTimes(timestamps: readonly string[]): string {
  return timestamps.map((timestamp) => formatTime(new Date(timestamp))).join(', ')
}

const styles = StyleSheet.create({
  field: { alignItems: 'flex-start', gap: spacing.sm, padding: 10, paddingLeft: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
})
