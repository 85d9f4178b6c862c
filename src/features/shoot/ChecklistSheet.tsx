import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { Button, EmptyState, ProgressBar, Sheet, Text } from '@/components/ui'
import { isUnshot, type VideoCard } from '@/domain/cards/card'
import { getChecklist } from '@/domain/teleprompter/checklist'

import { MarkShotButton } from './MarkShotButton'
import { StepChecklist } from './StepChecklist'

interface ChecklistSheetProps {
  card: VideoCard
  onClose: () => void
}

export function ChecklistSheet({ card, onClose }: ChecklistSheetProps): ReactElement {
  const navigation = useNavigation()
  const { steps, doneCount, isComplete } = getChecklist(card)

  function openCard(): void {
    onClose()
    navigation.navigate('CardDetail', { cardId: card.id }, { pop: true })
  }

  const markShotOffer = isComplete && isUnshot(card) && (
    <>
      <Text variant="subhead" color="textSecondary" align="center">
        That was the last step.
      </Text>
      <MarkShotButton cardId={card.id} onMarked={onClose} />
      <Button label="Not yet" variant="plain" onPress={onClose} />
    </>
  )

  return (
    <Sheet title="Steps" onClose={onClose} footer={markShotOffer}>
      {steps.length === 0 ? (
        <EmptyState
          icon="check-square"
          title="No steps yet"
          message="List what to film, then tick off each step as you go."
          primaryAction={{ label: 'Add steps', onPress: openCard }}
        />
      ) : (
        <>
          <ProgressBar
            label="Steps done"
            progress={doneCount / steps.length}
            segmentCount={steps.length}
          />
          <StepChecklist card={card} />
        </>
      )}
    </Sheet>
  )
}
