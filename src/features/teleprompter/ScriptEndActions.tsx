import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button, Text } from '@/components/ui'
import { isUnshot, type VideoCard } from '@/domain/cards/card'
import { markShot } from '@/domain/cards/status'
import { MarkShotButton, type ScriptTiming, type ShootBatch } from '@/features/shoot'
import { updateCard } from '@/store/state/cardStore'
import { spacing } from '@/theme'

import { PanelSections } from './PanelSections'
import type { Playback } from './usePlayback'
import { MeasuredPace } from './voice/MeasuredPace'

interface FinishButtonProps {
  card: VideoCard
  batch: ShootBatch | null
}

interface ScriptEndActionsProps extends FinishButtonProps {
  playback: Playback
  timing: ScriptTiming
  isWide: boolean
}

export function ScriptEndActions({
  card,
  batch,
  playback,
  timing,
  isWide,
}: ScriptEndActionsProps): ReactElement {
  const buttons = (
    <View style={styles.buttons}>
      <Button
        label="Restart"
        variant="secondary"
        onPress={playback.restart}
        style={styles.button}
      />
      <FinishButton card={card} batch={batch} />
    </View>
  )

  return (
    <PanelSections isWide={isWide} buttons={buttons}>
      <View style={styles.texts}>
        <Text role="heading" variant="headline" align="center">
          End of script
        </Text>
        {batch && isUnshot(card) && (
          <Text variant="footnote" color="textSecondary" align="center">
            {batch.nextLabel} marks this one as shot.
          </Text>
        )}
      </View>
      {playback.measuredDurationSec !== null && (
        <MeasuredPace durationSec={playback.measuredDurationSec} timing={timing} />
      )}
    </PanelSections>
  )
}

function FinishButton({ card, batch }: FinishButtonProps): ReactElement {
  const navigation = useNavigation()

  function closeScreen(): void {
    navigation.goBack()
  }

  function finishBatchCard(): void {
    updateCard(card.id, markShot)
    batch?.openNext()
  }

  if (batch) {
    return <Button label={batch.nextLabel} onPress={finishBatchCard} style={styles.button} />
  }
  if (isUnshot(card)) {
    return <MarkShotButton cardId={card.id} onMarked={closeScreen} style={styles.button} />
  }
  return <Button label="Done" onPress={closeScreen} style={styles.button} />
}

const styles = StyleSheet.create({
  texts: { gap: 2, paddingBottom: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
})
