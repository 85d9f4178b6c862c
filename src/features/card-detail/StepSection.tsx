import { randomUUID } from 'expo-crypto'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller'
import type { AnimatedRef } from 'react-native-reanimated'
import Sortable from 'react-native-sortables'

import {
  CharacterCounter,
  ListItem,
  SectionTitle,
  showToast,
  Surface,
  triggerHaptic,
} from '@/components/ui'
import { CARD_LIMITS, type Step } from '@/domain/cards/card'
import { EDITOR_LIMITS } from '@/domain/cards/editing'
import { insertStep, moveStep } from '@/domain/cards/steps'
import { updateCard } from '@/store/state/cardStore'

import { StepItem } from './StepItem'

interface StepSectionProps {
  cardId: string
  steps: Step[]
  /** Scrolls when a step is dragged to its edge. */
  scrollViewRef: AnimatedRef<KeyboardAwareScrollViewRef>
}

export function StepSection({ cardId, steps, scrollViewRef }: StepSectionProps): ReactElement {
  const [selectedStepId, setSelectedStepId] = useState<string | null>(null)
  const stepCount = steps.length
  const doneCount = steps.filter((step) => step.done).length

  function addStep(index: number): void {
    if (stepCount >= EDITOR_LIMITS.stepCount) {
      showToast({
        tone: 'warning',
        message: `A card holds up to ${EDITOR_LIMITS.stepCount} steps.`,
      })
      return
    }
    const step = { id: randomUUID(), text: '', done: false, order: index }
    updateCard(cardId, (card) => insertStep(card, step))
    setSelectedStepId(step.id)
  }

  if (stepCount === 0) {
    return (
      <View>
        <SectionTitle title="Steps" />
        <Surface padding={0}>
          <ListItem icon="plus" variant="accent" title="Add step" onPress={() => addStep(0)} />
        </Surface>
      </View>
    )
  }

  return (
    <View>
      <SectionTitle
        title={`Steps · ${doneCount} of ${stepCount}`}
        trailing={
          stepCount > CARD_LIMITS.stepCount && (
            <CharacterCounter count={stepCount} limit={CARD_LIMITS.stepCount} />
          )
        }
        action={{ label: 'Add step', onPress: () => addStep(stepCount) }}
      />
      <Surface padding={0}>
        <Sortable.Grid
          data={steps}
          renderItem={({ item: step }) => (
            <StepItem
              cardId={cardId}
              step={step}
              isSelected={step.id === selectedStepId}
              onSelect={setSelectedStepId}
              onAddStep={addStep}
            />
          )}
          customHandle
          scrollableRef={scrollViewRef}
          overDrag="vertical"
          dragActivationDelay={0}
          enableActiveItemSnap={false}
          activeItemScale={1.02}
          onDragStart={() => triggerHaptic('impact')}
          onDragEnd={({ key, toIndex }) =>
            updateCard(cardId, (card) => moveStep(card, key, toIndex))
          }
        />
      </Surface>
    </View>
  )
}
