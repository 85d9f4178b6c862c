import { useState, type ReactElement } from 'react'
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller'
import type { AnimatedRef } from 'react-native-reanimated'
import { useShallow } from 'zustand/react/shallow'

import { Button, ReorderList, Surface } from '@/components/ui'
import type { VideoCard } from '@/domain/cards/card'
import { isBlankStep, moveStep } from '@/domain/cards/steps'
import { formatCount } from '@/domain/text'
import { useTakes, WholeVideoTakes } from '@/features/clips'
import { updateCard } from '@/store/state/cardStore'

import { useCardField, useCardSelector } from './CardContext'
import { EditorSection, SectionDetail } from './EditorSection'
import { createSelectedStepStore } from './selectedStepStore'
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
  const stepIds = useCardSelector(useShallow((card) => card.steps.map((step) => step.id)))
  const takeCount = useTakes(cardId).length
  const [selectedStepStore] = useState(createSelectedStepStore)

  function addStep(index: number): void {
    selectedStepStore.setState(addBlankStep(cardId, index))
  }

  return (
    <EditorSection
      title="Film"
      detail={<FilmTotals takeCount={takeCount} />}
      action={
        <Button
          label="Add step"
          variant="plain"
          size="small"
          onPress={() => addStep(stepIds.length)}
        />
      }
    >
      <Surface padding={0}>
        <ShootDateItem />
        {stepIds.length > 0 && (
          <ReorderList
            data={stepIds}
            renderItem={({ item: stepId }) => (
              <StepItem
                stepId={stepId}
                selectedStepStore={selectedStepStore}
                hasTakes={takeCount > 0}
                onAddStep={addStep}
              />
            )}
            scrollViewRef={scrollViewRef}
            onMove={(stepId, toIndex) =>
              updateCard(cardId, (card) => moveStep(card, stepId, toIndex))
            }
          />
        )}
      </Surface>
      {takeCount > 0 && <WholeVideoTakes cardId={cardId} />}
    </EditorSection>
  )
}

function FilmTotals({ takeCount }: { takeCount: number }): ReactElement {
  const stepTotal = useCardSelector(formatStepTotal)
  const totals = [stepTotal, takeCount > 0 && formatCount(takeCount, 'take')]

  return <SectionDetail>{totals.filter(Boolean).join(' · ')}</SectionDetail>
}

/** Returns "1 of 3 steps", without counting a step that is still blank. */
function formatStepTotal(card: VideoCard): string | null {
  const steps = card.steps.filter((step) => !isBlankStep(step))
  if (steps.length === 0) return null
  return `${steps.filter((step) => step.done).length} of ${formatCount(steps.length, 'step')}`
}
