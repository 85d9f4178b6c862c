import type { ReactElement } from 'react'

import { CheckMark, ListGroup, ListItem, triggerHaptic } from '@/components/ui'
import type { VideoCard } from '@/domain/cards/card'
import { toggleStep } from '@/domain/cards/steps'
import { getChecklist } from '@/domain/teleprompter/checklist'
import { updateCard } from '@/store/state/cardStore'

export function StepChecklist({ card }: { card: VideoCard }): ReactElement {
  function handleStepPress(stepId: string): void {
    triggerHaptic('selection')
    updateCard(card.id, (currentCard) => toggleStep(currentCard, stepId))
  }

  return (
    <ListGroup>
      {getChecklist(card).steps.map((step) => (
        <ListItem
          key={step.id}
          role="checkbox"
          aria-checked={step.done}
          title={step.text}
          leading={<CheckMark checked={step.done} />}
          onPress={() => handleStepPress(step.id)}
        />
      ))}
    </ListGroup>
  )
}
