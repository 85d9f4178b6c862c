import type { ReactElement, Ref } from 'react'
import { StyleSheet, View, type TextInput } from 'react-native'

import { CharacterCounter, GrowingTextInput, IconButton, Surface } from '@/components/ui'
import { hasSendableText } from '@/domain/chat/draft'
import { MAX_MESSAGE_LENGTH } from '@/domain/chat/message'
import { countCharacters } from '@/domain/text'
import { setDraftText, useDraftField } from '@/store/state/draftStore'
import { radii, spacing, useTheme } from '@/theme'

const COUNTER_THRESHOLD = MAX_MESSAGE_LENGTH * 0.9
const MAX_INPUT_HEIGHT = 154
/** Keeps a stored draft far below the 2 MB that Android can read from one storage row. */
const MAX_DRAFT_LENGTH = 100_000

const PLACEHOLDERS = {
  cards: 'What do you want to say?',
  ideas: 'Add a theme (optional)',
  revision: 'What should change?',
}

interface PromptInputProps {
  ref: Ref<TextInput>
  brandId: string
  isOnline: boolean
  isBlocked: boolean
  onSend: () => void
}

export function PromptInput({
  ref,
  brandId,
  isOnline,
  isBlocked,
  onSend,
}: PromptInputProps): ReactElement {
  const { colors } = useTheme()
  const text = useDraftField(brandId, 'text')
  const task = useDraftField(brandId, 'task')
  const characterCount = countCharacters(text.trim())

  return (
    <Surface padding={6} style={styles.frame}>
      {characterCount > COUNTER_THRESHOLD && (
        <View style={[styles.counter, { borderColor: colors.divider }]}>
          <CharacterCounter count={characterCount} limit={MAX_MESSAGE_LENGTH} />
        </View>
      )}
      <View style={styles.row}>
        <GrowingTextInput
          ref={ref}
          aria-label="Message"
          aria-disabled={!isOnline}
          placeholder={isOnline ? PLACEHOLDERS[task?.type ?? 'cards'] : 'Reconnect to write'}
          value={text}
          editable={isOnline}
          color={isOnline ? 'text' : 'textSecondary'}
          maxLength={MAX_DRAFT_LENGTH}
          maxHeight={MAX_INPUT_HEIGHT}
          onChangeText={(nextText) => setDraftText(brandId, nextText)}
          containerStyle={styles.inputContainer}
          style={styles.input}
        />
        <IconButton
          icon="arrow-up"
          label="Send"
          variant="accent"
          disabled={!isOnline || isBlocked || !hasSendableText({ text, task })}
          onPress={onSend}
        />
      </View>
    </Surface>
  )
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.cover + 1 },
  counter: { marginHorizontal: spacing.md, paddingVertical: spacing.sm, borderBottomWidth: 1 },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  inputContainer: { flex: 1 },
  input: { paddingVertical: 11, paddingLeft: spacing.md },
})
