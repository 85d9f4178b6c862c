import { useNavigation } from '@react-navigation/native'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useRemainingSec, type ScriptScroll } from '@/components/teleprompter'
import { Badge, Icon, IconButton, ProgressBar, Text, Touchable } from '@/components/ui'
import { formatDuration } from '@/domain/dates'
import type { Checklist } from '@/domain/teleprompter/checklist'
import { MAX_COMPACT_FONT_SCALE, radii, shootingColors, sizes, spacing } from '@/theme'

import { FadingView } from './FadingView'

interface TeleprompterHeaderProps {
  scroll: ScriptScroll
  checklist: Checklist
  isListening: boolean
  areButtonsHidden: boolean
  tools: ReactNode
  onOpenChecklist: () => void
}

export function TeleprompterHeader({
  scroll,
  checklist: { steps, doneCount },
  isListening,
  areButtonsHidden,
  tools,
  onOpenChecklist,
}: TeleprompterHeaderProps): ReactElement {
  const navigation = useNavigation()
  const remainingSec = useRemainingSec(scroll)
  const hasSteps = steps.length > 0

  return (
    <View style={styles.header}>
      <FadingView isHidden={areButtonsHidden}>
        <IconButton
          icon="x"
          label="Close"
          variant="translucent"
          onPress={() => navigation.goBack()}
        />
      </FadingView>
      <ProgressBar
        label="Script progress"
        progress={1 - remainingSec / Math.max(1, Math.round(scroll.durationSec))}
        color={isListening ? 'accent' : 'text'}
        height={4}
        style={styles.progress}
      />
      {isListening ? (
        <Badge label="Listening" tone="success" icon="mic" style={styles.listening} />
      ) : (
        <Text
          variant="subheadStrong"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.number}
        >
          {formatDuration(remainingSec)} left
        </Text>
      )}
      {tools}
      <FadingView isHidden={areButtonsHidden}>
        <Touchable
          aria-label={hasSteps ? `Steps, ${doneCount} of ${steps.length} done` : 'Steps'}
          onPress={onOpenChecklist}
          style={styles.checklistButton}
        >
          <Icon name="check-square" size={18} />
          {hasSteps && (
            <Text variant="subheadStrong" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {doneCount}/{steps.length}
            </Text>
          )}
        </Touchable>
      </FadingView>
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
  progress: { flex: 1, borderRadius: radii.capsule, backgroundColor: shootingColors.control },
  listening: { paddingHorizontal: spacing.md, paddingVertical: 7 },
  number: { fontVariant: ['tabular-nums'] },
  checklistButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 13,
    borderRadius: radii.capsule,
    backgroundColor: shootingColors.control,
  },
})
