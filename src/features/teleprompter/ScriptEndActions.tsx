import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button, Text } from '@/components/ui'
import { isUnshot, type VideoCard } from '@/domain/cards/card'
import { markShot } from '@/domain/cards/status'
import { MarkShotButton, type ShootBatch } from '@/features/shoot'
import { updateCard } from '@/store/state/cardStore'
import { spacing } from '@/theme'

interface FinishButtonProps {
  card: VideoCard
  batch: ShootBatch | null
}

interface ScriptEndActionsProps extends FinishButtonProps {
  onRestart: () => void
}

export function ScriptEndActions({ card, batch, onRestart }: ScriptEndActionsProps): ReactElement {
  return (
    <>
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
      <View style={styles.buttons}>
        <Button label="Restart" variant="secondary" onPress={onRestart} style={styles.button} />
        <FinishButton card={card} batch={batch} />
      </View>
    </>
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
  texts: { gap: 2, paddingVertical: 10 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
})
