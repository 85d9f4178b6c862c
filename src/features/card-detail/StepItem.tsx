import type { ReactElement } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { CheckMark, Divider, ReorderHandle, Touchable, triggerHaptic } from '@/components/ui'
import { EDITOR_LIMITS } from '@/domain/cards/editing'
import { isBlankStep, moveStep, removeStep, toggleStep } from '@/domain/cards/steps'
import { StepTakes } from '@/features/clips'
import { updateCard } from '@/store/state/cardStore'
import { runUndoable } from '@/store/state/undoStore'
import { radii, sizes, spacing, useTheme } from '@/theme'

import { useCardField, useCardSelector } from './CardContext'
import { CardTextInput } from './CardTextInput'
import { RemoveStepButton } from './RemoveStepButton'
import type { SelectedStepStore } from './selectedStepStore'
import { changeStepText } from './stepActions'
import { useFocusWhenPositioned } from './useFocusWhenPositioned'

interface StepItemProps {
  stepId: string
  selectedStepStore: SelectedStepStore
  /** Whether the card has at least one take. */
  hasTakes: boolean
  onAddStep: (index: number) => void
}

export function StepItem({
  stepId: id,
  selectedStepStore,
  hasTakes,
  onAddStep,
}: StepItemProps): ReactElement | null {
  const { colors } = useTheme()
  const cardId = useCardField('id')
  const step = useCardSelector((card) => card.steps.find((cardStep) => cardStep.id === id))
  const isBlank = step !== undefined && isBlankStep(step)
  const shouldFocus = useStore(selectedStepStore, (selectedId) => selectedId === id && isBlank)
  const inputRef = useFocusWhenPositioned(id, shouldFocus)

  // Sortable unmounts an item one render after its step is removed.
  if (step === undefined) return null
  const { order } = step
  const stepNumber = order + 1

  function toggleDone(): void {
    triggerHaptic('selection')
    updateCard(cardId, (card) => toggleStep(card, id))
  }

  function deleteStep(): void {
    updateCard(cardId, (card) => removeStep(card, id))
  }

  function removeWithUndo(): void {
    if (isBlank) deleteStep()
    else runUndoable({ singular: 'Step removed', plural: 'steps removed' }, deleteStep)
  }

  function handleBlur(): void {
    if (isBlank) deleteStep()
  }

  function handleSubmit(): void {
    if (isBlank) Keyboard.dismiss()
    else onAddStep(order + 1)
  }

  return (
    <View style={[styles.item, { backgroundColor: colors.surface }]}>
      <Divider />
      <View style={styles.row}>
        <Touchable
          role="checkbox"
          aria-label={`Step ${stepNumber} done`}
          aria-checked={step.done}
          onPress={toggleDone}
          style={styles.control}
        >
          <CheckMark checked={step.done} />
        </Touchable>
        <CardTextInput
          ref={inputRef}
          aria-label={`Step ${stepNumber}`}
          placeholder="Describe the shot"
          value={step.text}
          isLimitPerLine
          maxLength={EDITOR_LIMITS.stepLength}
          enterKeyHint="next"
          variant="subhead"
          color={step.done ? 'textSecondary' : 'text'}
          onChangeText={(text) => changeStepText(cardId, id, text)}
          onFocus={() => selectedStepStore.setState(id)}
          onBlur={handleBlur}
          onSubmitEditing={handleSubmit}
          style={styles.input}
          containerStyle={styles.inputContainer}
        />
        <RemoveStepButton
          stepId={id}
          stepNumber={stepNumber}
          selectedStepStore={selectedStepStore}
          onPress={removeWithUndo}
        />
        <ReorderHandle
          label={`Reorder step ${stepNumber}`}
          onMove={(offset) => updateCard(cardId, (card) => moveStep(card, id, order + offset))}
        />
      </View>
      {hasTakes && <StepTakes cardId={cardId} stepId={id} style={styles.takes} />}
    </View>
  )
}

const styles = StyleSheet.create({
  item: { borderRadius: radii.card },
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: 2 },
  control: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.listItem,
    height: sizes.listItem,
  },
  takes: { marginLeft: sizes.listItem + 2, marginRight: spacing.lg, marginBottom: spacing.md },
  inputContainer: { flex: 1 },
  input: { paddingVertical: spacing.lg },
})
