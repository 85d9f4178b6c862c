import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Badge, Button, Text, triggerHaptic } from '@/components/ui'
import { formatDuration } from '@/domain/dates'
import type { ScriptTiming } from '@/features/shoot'
import { radii, shootingColors, spacing } from '@/theme'

interface MeasuredPaceProps {
  durationSec: number
  timing: ScriptTiming
}

/** The time of a read-through, which can become the card's Fit to time. */
export function MeasuredPace({ durationSec, timing }: MeasuredPaceProps): ReactElement {
  const isSaved = timing.targetDurationSec === Math.round(durationSec)

  function savePace(): void {
    triggerHaptic('success')
    timing.setTargetDurationSec(durationSec)
  }

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text variant="headline">Your time: {formatDuration(durationSec)}</Text>
        <Text variant="footnote" color="textSecondary">
          {isSaved ? 'Saved as this card’s Fit to time.' : 'Keep it for recording.'}
        </Text>
      </View>
      {isSaved ? (
        <Badge label="Saved" tone="success" icon="check" />
      ) : (
        <Button label="Use this pace" size="small" onPress={savePace} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 68,
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: shootingColors.control,
  },
  texts: { flexGrow: 1, flexBasis: 140, gap: 2 },
})
