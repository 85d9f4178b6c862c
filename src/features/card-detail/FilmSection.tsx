import { useState, type ReactElement } from 'react'
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller'
import type { AnimatedRef } from 'react-native-reanimated'
import Sortable from 'react-native-sortables'

import { Button, Surface, Text, triggerHaptic } from '@/components/ui'
import { isBlankStep, moveStep } from '@/domain/cards/steps'
import { formatCount } from '@/domain/text'
import { useTakes, WholeVideoTakes } from '@/features/clips'
import { updateCard } from '@/store/state/cardStore'

import { useCardField } from './CardContext'
import { EditorSection } from './EditorSection'
import { ShootDateItem } from './ShootDateItem'
import { addBlankStep } from './stepActions'
import { StepItem } from './StepItem'

interface FilmSectionProps {
  /** Scrolls when a step is dragged to its edge. */
  scrollViewRef: AnimatedRef<KeyboardAwareScrollViewRef>
}

/** The shoot date, the steps and the takes. */
export function FilmSection({ scrollViewRef }: FilmSectionProps): ReactElement {
  const cardId = useCardField('id')
  const steps = useCardField('steps')
  const [selectedStepId, setSelectedStepId] = useState<string | null>(null)
  const writtenSteps = steps.filter((step) => !isBlankStep(step))
  const doneCount = writtenSteps.filter((step) => step.done).length
  const takeCount = useTakes(cardId).length
  const totals = [
    writtenSteps.length > 0 && `${doneCount} of ${formatCount(writtenSteps.length, 'step')}`,
    takeCount > 0 && formatCount(takeCount, 'take'),
  ].filter(Boolean)

  function addStep(index: number): void {
    setSelectedStepId(addBlankStep(cardId, index))
  }

  return (
    <EditorSection
      title="Film"
      detail={
        totals.length > 0 && (
          <Text variant="subhead" color="textSecondary">
            {totals.join(' · ')}
          </Text>
        )
      }
      action={
        <Button
          label="Add step"
          variant="plain"
          size="small"
          onPress={() => addStep(steps.length)}
        />
      }
    >
      <Surface padding={0}>
        <ShootDateItem />
        {steps.length > 0 && (
          <Sortable.Grid
            data={steps}
            renderItem={({ item: step }) => (
              <StepItem
                step={step}
                isSelected={step.id === selectedStepId}
                hasTakes={takeCount > 0}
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
        )}
      </Surface>
      {takeCount > 0 && <WholeVideoTakes cardId={cardId} />}
    </EditorSection>
  )
}
