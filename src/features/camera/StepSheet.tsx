import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import {
  CheckMark,
  ListGroup,
  ListItem,
  Sheet,
  Touchable,
  triggerHaptic,
  type ListItemProps,
} from '@/components/ui'
import type { VideoCard } from '@/domain/cards/card'
import { toggleStep } from '@/domain/cards/steps'
import { getStepTakes } from '@/domain/clips/takes'
import { getChecklist } from '@/domain/teleprompter/checklist'
import { formatCount } from '@/domain/text'
import { useTakes } from '@/features/clips'
import { ChecklistSheet } from '@/features/shoot'
import { updateCard } from '@/store/state/cardStore'
import { sizes } from '@/theme'

import type { StepSequence } from './useStepSequence'

interface StepSheetProps {
  card: VideoCard
  sequence: StepSequence
  onClose: () => void
}

/** Lets the user choose the step of the next take, and tick a step that was filmed elsewhere. */
export function StepSheet({ card, sequence, onClose }: StepSheetProps): ReactElement {
  const takes = useTakes(card.id)
  const { steps } = getChecklist(card)

  function toggleDone(stepId: string): void {
    triggerHaptic('selection')
    updateCard(card.id, (currentCard) => toggleStep(currentCard, stepId))
  }

  function getOptionProps(stepId: string | null): Omit<ListItemProps, 'title'> {
    const takeCount = getStepTakes(takes, stepId).length
    const isCurrent = stepId === sequence.stepId
    return {
      subtitle: takeCount > 0 ? formatCount(takeCount, 'take') : undefined,
      value: isCurrent ? 'Up next' : undefined,
      chevron: !isCurrent,
      onPress: () => {
        sequence.chooseStep(stepId)
        onClose()
      },
    }
  }

  if (steps.length === 0) return <ChecklistSheet card={card} onClose={onClose} />
  return (
    <Sheet title="Choose a step to film" onClose={onClose}>
      <ListGroup>
        {steps.map((step, index) => (
          <View key={step.id} style={styles.row}>
            <Touchable
              role="checkbox"
              aria-label={`Step ${index + 1} done`}
              aria-checked={step.done}
              onPress={() => toggleDone(step.id)}
              style={styles.checkbox}
            >
              <CheckMark checked={step.done} />
            </Touchable>
            <ListItem title={step.text} style={styles.option} {...getOptionProps(step.id)} />
          </View>
        ))}
      </ListGroup>
      <ListGroup>
        <ListItem
          icon="film"
          title="Whole video"
          style={styles.wholeVideo}
          {...getOptionProps(null)}
        />
      </ListGroup>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  checkbox: { alignItems: 'center', justifyContent: 'center', width: sizes.listItem },
  option: { flex: 1, paddingLeft: 0 },
  // Aligns the icon and the title with those of the steps.
  wholeVideo: { paddingLeft: 10 },
})
