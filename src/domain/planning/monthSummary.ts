import { format } from 'date-fns/format'

import { isUnshot, type VideoCard } from '@/domain/cards/card'
import { formatCount } from '@/domain/text'

/** Describes the cards of one month: "7 shoots left in January". */
export function formatMonthSummary(monthCards: readonly VideoCard[], month: Date): string {
  const monthName = format(month, 'MMMM')
  if (monthCards.length === 0) return `No shoots in ${monthName}`

  const unshotCount = monthCards.filter(isUnshot).length
  if (unshotCount === 0) return `${formatCount(monthCards.length, 'shoot')} done in ${monthName}`
  return `${formatCount(unshotCount, 'shoot')} left in ${monthName}`
}
