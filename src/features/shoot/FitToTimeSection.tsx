import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Banner, ChipGroup, IconButton, SectionTitle, Surface, Text } from '@/components/ui'
import { formatDuration } from '@/domain/dates'
import {
  MAX_COMFORTABLE_WORDS_PER_MINUTE,
  TARGET_DURATION_RANGE_SEC,
} from '@/domain/teleprompter/scrollTiming'
import { formatCount } from '@/domain/text'
import { spacing } from '@/theme'

import type { ScriptTiming } from './useScriptTiming'

const TARGET_DURATION_OPTIONS = [
  { value: null, label: 'Off' },
  ...[15, 30, 60, 90].map((value) => ({ value, label: formatDuration(value) })),
]

export function FitToTimeSection({ timing }: { timing: ScriptTiming }): ReactElement {
  const { durationSec, wordsPerMinute, targetDurationSec, setTargetDurationSec } = timing

  return (
    <>
      <SectionTitle title="Fit to time" trailing="Saved with this card" />
      <View style={styles.section}>
        {wordsPerMinute > MAX_COMFORTABLE_WORDS_PER_MINUTE && (
          <Banner tone="warning" message="That’s very fast. Allow more time or cut some words." />
        )}
        <Surface padding={spacing.md} style={styles.stepper}>
          <IconButton
            icon="minus"
            label="Shorter"
            repeatable
            variant="translucent"
            disabled={durationSec <= TARGET_DURATION_RANGE_SEC.min}
            onPress={() => setTargetDurationSec(durationSec - 1)}
          />
          <View style={styles.readout}>
            <Text variant="title" align="center" style={styles.duration}>
              {formatDuration(durationSec)}
            </Text>
            <Text variant="footnote" color="textSecondary" align="center">
              {formatCount(wordsPerMinute, 'word')} a minute
            </Text>
          </View>
          <IconButton
            icon="plus"
            label="Longer"
            repeatable
            variant="translucent"
            disabled={durationSec >= TARGET_DURATION_RANGE_SEC.max}
            onPress={() => setTargetDurationSec(durationSec + 1)}
          />
        </Surface>
        <ChipGroup
          label="Fit to time"
          layout="scroll"
          options={TARGET_DURATION_OPTIONS}
          value={targetDurationSec}
          onChange={setTargetDurationSec}
        />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginBottom: spacing.sm },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  readout: { flex: 1 },
  duration: { fontVariant: ['tabular-nums'] },
})
