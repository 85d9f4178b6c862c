import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button, Gradient, Icon, Surface, Text, Touchable } from '@/components/ui'
import { useAccess } from '@/hooks/useAccess'
import { chartColors, coverGradients, radii, spacing } from '@/theme'

import { CHART_TITLES } from './chartTitles'

const PLACEHOLDERS = [
  { title: CHART_TITLES.weekly, flexDirection: 'row', barCount: 6, color: chartColors.shot },
  {
    title: CHART_TITLES.funnel,
    flexDirection: 'column',
    barCount: 4,
    color: chartColors.published,
  },
  { title: CHART_TITLES.monthly, flexDirection: 'row', barCount: 6, color: chartColors.scheduled },
  {
    title: CHART_TITLES.templates,
    flexDirection: 'column',
    barCount: 4,
    color: chartColors.scripted,
  },
] as const

/** The free plan's preview of the charts. */
export function LockedCharts(): ReactElement {
  const { openPaywall } = useAccess()

  function unlockCharts(): void {
    openPaywall('stats')
  }

  return (
    <>
      <Gradient colors={coverGradients.blue} style={styles.offer}>
        <Text role="heading" variant="heading" color="onFill">
          See what you finish
        </Text>
        <Text variant="subhead" color="onFill">
          Pro charts how often you shoot, where your cards get stuck and which templates you use.
        </Text>
        <Button
          label="Unlock with Pro"
          variant="white"
          onPress={unlockCharts}
          style={styles.button}
        />
      </Gradient>
      <View style={styles.grid}>
        {PLACEHOLDERS.map((placeholder) => (
          <Touchable
            key={placeholder.title}
            aria-label={`${placeholder.title}, locked`}
            onPress={unlockCharts}
            style={styles.cell}
          >
            <ChartPlaceholder {...placeholder} />
          </Touchable>
        ))}
      </View>
    </>
  )
}

/** Its bars are equal in size and have no values, so they cannot be read as the user's data. */
function ChartPlaceholder({
  title,
  flexDirection,
  barCount,
  color,
}: (typeof PLACEHOLDERS)[number]): ReactElement {
  return (
    <Surface style={styles.placeholder}>
      <View style={styles.plot}>
        <View style={[StyleSheet.absoluteFill, styles.bars, { flexDirection }]}>
          {Array.from({ length: barCount }, (_, index) => (
            <View key={index} style={[styles.bar, { backgroundColor: color }]} />
          ))}
        </View>
        <Surface padding={spacing.sm} style={styles.lock}>
          <Icon name="lock" size={16} />
        </Surface>
      </View>
      <Text variant="subheadStrong">{title}</Text>
    </Surface>
  )
}

const styles = StyleSheet.create({
  offer: { gap: spacing.xs, padding: spacing.xl, borderRadius: radii.cover },
  button: { marginTop: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexBasis: '40%', flexGrow: 1 },
  placeholder: { flexGrow: 1, gap: spacing.md },
  plot: { alignItems: 'center', justifyContent: 'center', height: 68 },
  bars: { gap: 6 },
  bar: { flex: 1, borderRadius: 6 },
  lock: { borderRadius: radii.capsule },
})
