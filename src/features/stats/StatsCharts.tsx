import { format } from 'date-fns/format'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Surface, Text } from '@/components/ui'
import { CARD_STATUS_LABELS, type VideoCard } from '@/domain/cards/card'
import { rankTemplates, type CardCreation } from '@/domain/stats/cardCreations'
import { computeFunnel } from '@/domain/stats/cardStats'
import {
  countAiCardsPerMonth,
  countShotsPerWeek,
  type PeriodCount,
} from '@/domain/stats/timeSeries'
import { formatCount } from '@/domain/text'
import { useNow } from '@/hooks/useNow'
import { dateSettings, formatLongDate } from '@/services/locale'
import { useClipStore } from '@/store/state/clipStore'
import { chartColors, spacing } from '@/theme'

import { BarChart } from './BarChart'
import { CHART_TITLES } from './chartTitles'
import { ColumnChart } from './ColumnChart'

interface StatsChartsProps {
  cards: VideoCard[]
  creations: CardCreation[]
}

export function StatsCharts({ cards, creations }: StatsChartsProps): ReactElement {
  const clipsById = useClipStore()
  const clips = [...clipsById.values()]
  const now = useNow()
  const months = countAiCardsPerMonth(creations, now)
  const weeks = countShotsPerWeek({ cards, clips }, now, dateSettings.firstWeekday)
  const templateUsages = rankTemplates(creations)

  return (
    <>
      <ChartCard
        title={CHART_TITLES.weekly}
        subtitle={`${formatCount(sumCounts(weeks), 'video')} in the last ${weeks.length} weeks`}
      >
        <ColumnChart
          color={chartColors.shot}
          columns={weeks.map(({ start, count }) => ({
            count,
            label: `${format(start, 'd')}\n${format(start, 'MMM')}`,
            description: `Week of ${formatLongDate(start, now)}: ${formatCount(count, 'video')}`,
          }))}
        />
      </ChartCard>
      <ChartCard title={CHART_TITLES.funnel} subtitle="Cards that reached each stage">
        <BarChart
          labelWidth="32%"
          bars={computeFunnel(cards).map(({ stage, count }) => ({
            id: stage,
            count,
            label: CARD_STATUS_LABELS[stage],
            color: chartColors[stage],
          }))}
        />
      </ChartCard>
      <ChartCard
        title={CHART_TITLES.monthly}
        subtitle={`${formatCount(sumCounts(months), 'AI card')} in the last ${months.length} months`}
      >
        <ColumnChart
          color={chartColors.scheduled}
          columns={months.map(({ start, count }) => ({
            count,
            label: format(start, 'MMM'),
            description: `${format(start, 'MMMM yyyy')}: ${formatCount(count, 'AI card')}`,
          }))}
        />
      </ChartCard>
      {templateUsages.length === 0 ? (
        <ChartCard
          title={CHART_TITLES.templates}
          subtitle="None yet. Pick a template in the chat and it will appear here."
        />
      ) : (
        <ChartCard title={CHART_TITLES.templates} subtitle="Cards made from each">
          <BarChart
            labelWidth="50%"
            bars={templateUsages.map(({ template, count }) => ({
              id: template.id,
              count,
              label: template.name,
              color: chartColors.scripted,
            }))}
          />
        </ChartCard>
      )}
    </>
  )
}

interface ChartCardProps {
  title: string
  subtitle: string
  children?: ReactNode
}

function ChartCard({ title, subtitle, children }: ChartCardProps): ReactElement {
  return (
    <Surface style={styles.card}>
      <View>
        <Text role="heading" variant="headline">
          {title}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {subtitle}
        </Text>
      </View>
      {children}
    </Surface>
  )
}

function sumCounts(periods: PeriodCount[]): number {
  return periods.reduce((sum, { count }) => sum + count, 0)
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
})
