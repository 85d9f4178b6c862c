import { useRef, useState, type ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { Button, Sheet, Surface, Text } from '@/components/ui'
import type { SpokenFields } from '@/domain/script/spokenText'
import type { Caret } from '@/domain/teleprompter/scriptEdit'
import { CardTextInput } from '@/features/card-detail'
import { useInterruption } from '@/features/shoot'
import { spacing } from '@/theme'

/** A taller input scrolls, so that its caret stays above the keyboard. */
const MAX_INPUT_HEIGHT_RATIO = 0.25
const FIELD_LABELS = { hook: 'Hook', script: 'Script' } as const

interface ScriptEditSheetProps {
  fields: SpokenFields
  initialCaret: Caret
  onSave: (fields: SpokenFields) => void
  onClose: () => void
}

/** Edits the hook and the script. Every way of leaving it saves. */
export function ScriptEditSheet({
  fields: { hook, script },
  initialCaret,
  onSave,
  onClose,
}: ScriptEditSheetProps): ReactElement {
  const draftRef = useRef({ hook, script })
  useInterruption(() => onSave(draftRef.current))

  function updateDraft(field: keyof SpokenFields, text: string): void {
    draftRef.current = { ...draftRef.current, [field]: text }
  }

  function saveAndClose(): void {
    onSave(draftRef.current)
    onClose()
  }

  return (
    <Sheet
      title="Edit script"
      onClose={saveAndClose}
      footer={<Button label="Done" onPress={saveAndClose} />}
    >
      <DraftField
        field="hook"
        initialText={hook}
        initialCaret={initialCaret}
        onChange={updateDraft}
      />
      <DraftField
        field="script"
        initialText={script}
        initialCaret={initialCaret}
        onChange={updateDraft}
      />
    </Sheet>
  )
}

interface DraftFieldProps {
  field: keyof SpokenFields
  initialText: string
  initialCaret: Caret
  onChange: (field: keyof SpokenFields, text: string) => void
}

function DraftField({ field, initialText, initialCaret, onChange }: DraftFieldProps): ReactElement {
  const { height } = useWindowDimensions()
  const hasCaret = initialCaret.field === field
  const [text, setText] = useState(initialText)
  // The selection is controlled only until the input has taken it.
  const [selection, setSelection] = useState(
    hasCaret ? { start: initialCaret.offset, end: initialCaret.offset } : undefined,
  )

  function changeText(nextText: string): void {
    setSelection(undefined)
    setText(nextText)
    onChange(field, nextText)
  }

  return (
    <View style={styles.field}>
      <Text variant="overline" color="textSecondary">
        {FIELD_LABELS[field]}
      </Text>
      <Surface padding={0}>
        <CardTextInput
          aria-label={FIELD_LABELS[field]}
          value={text}
          autoFocus={hasCaret}
          selection={selection}
          maxHeight={height * MAX_INPUT_HEIGHT_RATIO}
          onChangeText={changeText}
          onSelectionChange={() => setSelection(undefined)}
          style={styles.input}
        />
      </Surface>
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
})
