import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text } from '@/components/ui'
import { getCardTitle, type VideoCard } from '@/domain/cards/card'
import { toDayKey } from '@/domain/dates'
import { groupCardsByDay } from '@/domain/planning/agenda'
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
  const detailLineCount = useIsLargeText() ? 3 : 1

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text variant="headline">{formatWeekdayDate(value, now)}</Text>
        <Text variant="footnote" color="textSecondary" numberOfLines={detailLineCount}>
          {formatOtherShoots(otherCards, value)}
        </Text>
      </View>
      <TimeButton value={value} onChange={(time) => onChange(combineDayAndTime(value, time))} />
    </View>
  )
}

function formatOtherShoots(cards: readonly VideoCard[], day: Date): string {
  const dayCards = groupCardsByDay(cards, day).get(toDayKey(day)) ?? []
  const [firstCard] = dayCards
  if (firstCard === undefined) return 'No other shoots that day'

  const times = dayCards.map((card) => formatTime(new Date(card.scheduledAt))).join(', ')
  return dayCards.length === 1
    ? `Also at ${times}: ${getCardTitle(firstCard)}`
    : `Other shoots at ${times}`
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 10,
    paddingLeft: spacing.lg,
  },
  texts: { flex: 1 },
})
