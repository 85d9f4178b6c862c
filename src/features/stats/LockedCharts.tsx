import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Badge, Button, Gradient, Icon, Surface, Text } from '@/components/ui'
import { useAccess } from '@/hooks/useAccess'
import { coverGradients, radii, spacing, useTheme } from '@/theme'

import { CHART_TITLES } from './chartTitles'

const PLACEHOLDER_BAR_COUNTS = { row: 5, column: 4 } as const

/** The free plan's preview of the charts. */
export function LockedCharts(): ReactElement {
  const { openPaywall } = useAccess()

  return (
    <>
      <Gradient colors={coverGradients.blue} style={styles.offer}>
        <Badge label="Pro" icon="lock" tone="translucent" style={styles.badge} />
        <Text role="heading" variant="heading" color="onFill">
          See what you finish
        </Text>
        <Text variant="subhead" color="onFill">
          Four charts show how often you shoot, where cards get stuck and which templates you use
          most.
        </Text>
        <Button
          label="Unlock with Pro"
          variant="white"
          onPress={() => openPaywall('stats')}
          style={styles.button}
        />
      </Gradient>
      <View style={styles.row}>
        <ChartPlaceholder title={CHART_TITLES.monthly} direction="row" />
        <ChartPlaceholder title={CHART_TITLES.funnel} direction="column" />
      </View>
      <View style={styles.row}>
        <ChartPlaceholder title={CHART_TITLES.weekly} direction="row" />
        <ChartPlaceholder title={CHART_TITLES.templates} direction="column" />
      </View>
    </>
  )
}

interface ChartPlaceholderProps {
  title: string
  direction: keyof typeof PLACEHOLDER_BAR_COUNTS
}

/** Its bars are empty and equal in size, so they cannot be mistaken for the user's data. */
function ChartPlaceholder({ title, direction }: ChartPlaceholderProps): ReactElement {
  const { colors } = useTheme()

  return (
    <Surface accessible role="img" aria-label={`${title}, locked`} style={styles.placeholder}>
      <View style={styles.plot}>
        <View style={[StyleSheet.absoluteFill, styles.bars, { flexDirection: direction }]}>
          {Array.from({ length: PLACEHOLDER_BAR_COUNTS[direction] }, (_, index) => (
            <View key={index} style={[styles.bar, { backgroundColor: colors.divider }]} />
          ))}
        </View>
        <Surface padding={spacing.sm} style={styles.lock}>
          <Icon name="lock" size={16} color="textSecondary" />
        </Surface>
      </View>
      <Text variant="subheadStrong">{title}</Text>
    </Surface>
  )
}

const styles = StyleSheet.create({
  offer: { gap: spacing.sm, padding: spacing.xl, borderRadius: radii.cover },
  badge: { alignSelf: 'flex-start' },
  button: { marginTop: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md },
  placeholder: { flex: 1, gap: spacing.md },
  plot: { alignItems: 'center', justifyContent: 'center', height: 68 },
  bars: { gap: 6 },
  bar: { flex: 1, borderRadius: 6 },
  lock: { borderRadius: radii.capsule },
})
