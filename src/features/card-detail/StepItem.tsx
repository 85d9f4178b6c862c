import type { ReactElement } from 'react'
import { Keyboard, StyleSheet, View, type AccessibilityActionEvent } from 'react-native'
import Sortable from 'react-native-sortables'

import {
  CheckMark,
  Divider,
  Icon,
  IconButton,
  showToast,
  Touchable,
  triggerHaptic,
} from '@/components/ui'
import type { Step } from '@/domain/cards/card'
import { EDITOR_LIMITS } from '@/domain/cards/editing'
import {
  insertStep,
  isBlankStep,
  moveStep,
  removeStep,
  setStepText,
  toggleStep,
} from '@/domain/cards/steps'
import { updateCard } from '@/store/state/cardStore'
import { radii, sizes, spacing, useTheme } from '@/theme'

import { useCardField, useCardSelector } from './CardContext'
import { CardTextInput } from './CardTextInput'
import { useFocusWhenPositioned } from './useFocusWhenPositioned'

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
]

interface StepItemProps {
  step: Step
  /** Whether this step was added or focused last. It then has a Remove button. */
  isSelected: boolean
  onSelect: (stepId: string) => void
  onAddStep: (index: number) => void
}

export function StepItem({
  step: listedStep,
  isSelected,
  onSelect,
  onAddStep,
}: StepItemProps): ReactElement {
  const { colors } = useTheme()
  const cardId = useCardField('id')
  const { id } = listedStep
  // Sortable passes props one render late, and a late `value` moves the cursor to the end.
  const step = useCardSelector(
    (card) => card.steps.find((storedStep) => storedStep.id === id) ?? listedStep,
  )
  const stepNumber = step.order + 1
  const inputRef = useFocusWhenPositioned(id, isSelected && isBlankStep(step))

  function toggleDone(): void {
    triggerHaptic('selection')
    updateCard(cardId, (card) => toggleStep(card, id))
  }

  function removeWithUndo(): void {
    updateCard(cardId, (card) => removeStep(card, id))
    if (isBlankStep(step)) return
    showToast({
      message: 'Step removed',
      action: {
        label: 'Undo',
        onPress: () => updateCard(cardId, (card) => insertStep(card, step)),
      },
    })
  }

  function handleBlur(): void {
    if (isBlankStep(step)) updateCard(cardId, (card) => removeStep(card, id))
  }

  function handleSubmit(): void {
    if (isBlankStep(step)) Keyboard.dismiss()
    else onAddStep(step.order + 1)
  }

  function handleMoveAction({ nativeEvent }: AccessibilityActionEvent): void {
    const offset = nativeEvent.actionName === 'moveUp' ? -1 : 1
    updateCard(cardId, (card) => moveStep(card, id, step.order + offset))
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
          maxLength={EDITOR_LIMITS.stepLength}
          enterKeyHint="next"
          variant="subhead"
          color={step.done ? 'textSecondary' : 'text'}
          onChangeText={(text) => updateCard(cardId, (card) => setStepText(card, id, text))}
          onFocus={() => onSelect(id)}
          onBlur={handleBlur}
          onSubmitEditing={handleSubmit}
          style={styles.input}
          containerStyle={styles.inputContainer}
        />
        {isSelected && (
          <IconButton
            icon="trash-2"
            label={`Remove step ${stepNumber}`}
            variant="plain"
            onPress={removeWithUndo}
          />
        )}
        <Sortable.Handle>
          <View
            accessible
            role="button"
            aria-label={`Reorder step ${stepNumber}`}
            accessibilityActions={MOVE_ACTIONS}
            onAccessibilityAction={handleMoveAction}
            style={styles.control}
          >
            <Icon name="menu" size={18} color="textSecondary" />
          </View>
        </Sortable.Handle>
      </View>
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
  inputContainer: { flex: 1 },
  input: { paddingVertical: spacing.lg },
})
