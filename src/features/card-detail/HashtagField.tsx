import { useState, type ReactElement } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'

import { FieldError, Text, Touchable } from '@/components/ui'
import { CARD_LIMITS } from '@/domain/cards/card'
import { EDITOR_LIMITS } from '@/domain/cards/editing'
import { addHashtags } from '@/domain/cards/hashtags'
import { formatCount } from '@/domain/text'
import { setCardFields } from '@/store/state/cardStore'
import { runUndoable } from '@/store/state/undoStore'
import { spacing } from '@/theme'

import { useCardField } from './CardContext'
import { CardTextInput } from './CardTextInput'
import { HashtagChips } from './HashtagChips'

const REJECTION_MESSAGES = {
  tooMany: `A card holds up to ${CARD_LIMITS.hashtagCount}.`,
  tooLong: `Keep each within ${EDITOR_LIMITS.hashtagLength} characters.`,
}

interface InputState {
  text: string
  /** The card's hashtags that come from `text`. */
  typedHashtags: string[]
}

/**
 * The hashtags in the input are saved on each keystroke, after those shown as chips. They become
 * chips only on return or blur, because changing the text while typing breaks IME composition.
 */
export function HashtagField(): ReactElement {
  const cardId = useCardField('id')
  const hashtags = useCardField('hashtags')
  const [{ text, typedHashtags }, setInputState] = useState<InputState>({
    text: '',
    typedHashtags: [],
  })
  const [isEditing, setIsEditing] = useState(false)
  const chips = hashtags.filter((hashtag) => !typedHashtags.includes(hashtag))
  const { rejected } = addHashtags(chips, text)

  function saveDraft(nextChips: string[], nextText: string): void {
    const nextHashtags = addHashtags(nextChips, nextText).hashtags
    setInputState({ text: nextText, typedHashtags: nextHashtags.slice(nextChips.length) })
    setCardFields(cardId, { hashtags: nextHashtags })
  }

  function removeChip(chip: string): void {
    runUndoable({ singular: 'Hashtag removed', plural: 'hashtags removed' }, () =>
      setCardFields(cardId, { hashtags: hashtags.filter((hashtag) => hashtag !== chip) }),
    )
  }

  function convertTextToChips(): void {
    if (text !== '') saveDraft(hashtags, rejected.map(({ hashtag }) => hashtag).join(' '))
  }

  function handleSubmit(): void {
    if (text === '') Keyboard.dismiss()
    else convertTextToChips()
  }

  return (
    <>
      {chips.length > 0 && isEditing && <HashtagChips hashtags={chips} onRemove={removeChip} />}
      {chips.length > 0 && !isEditing && (
        <Touchable
          aria-label={`Edit hashtags, ${chips.join(' ')}`}
          pressedScale={0.98}
          onPress={() => setIsEditing(true)}
          style={styles.summary}
        >
          <Text variant="subheadStrong" color="accent">
            {chips.join(' ')}
          </Text>
        </Touchable>
      )}
      <CardTextInput
        aria-label="Add hashtags"
        placeholder="Type or paste hashtags"
        value={text}
        variant="subhead"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={(nextText) => saveDraft(chips, nextText)}
        onSubmitEditing={handleSubmit}
        onFocus={() => setIsEditing(true)}
        onBlur={convertTextToChips}
        style={[styles.input, chips.length > 0 && styles.inputBelowChips]}
      />
      {rejected[0] && (
        <View style={styles.error}>
          <FieldError
            message={`${formatCount(rejected.length, 'hashtag')} not added. ${REJECTION_MESSAGES[rejected[0].reason]}`}
          />
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  input: { padding: spacing.lg },
  inputBelowChips: { paddingTop: spacing.sm },
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
})
