import { useState, type ReactElement } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'

import { Chip, Divider, FieldError, SectionTitle, Surface } from '@/components/ui'
import { CARD_LIMITS } from '@/domain/cards/card'
import { EDITOR_LIMITS } from '@/domain/cards/editing'
import { addHashtags } from '@/domain/cards/hashtags'
import { formatCount } from '@/domain/text'
import { setCardFields } from '@/store/state/cardStore'
import { spacing } from '@/theme'

import { CardTextInput } from './CardTextInput'

const REJECTION_MESSAGES = {
  tooMany: `A card holds up to ${CARD_LIMITS.hashtagCount}.`,
  tooLong: `Keep each within ${EDITOR_LIMITS.hashtagLength} characters.`,
}

interface HashtagSectionProps {
  cardId: string
  hashtags: string[]
}

/**
 * The hashtags in the input are saved on each keystroke, after those shown as chips. They become
 * chips only on return or blur, because changing the text while typing breaks IME composition.
 */
export function HashtagSection({ cardId, hashtags }: HashtagSectionProps): ReactElement {
  const [draft, setDraft] = useState<{ chips: string[]; text: string } | null>(null)
  const { chips, text } = draft ?? { chips: hashtags, text: '' }
  const { rejected } = addHashtags(chips, text)

  function saveDraft(nextChips: string[], nextText: string): void {
    setDraft(nextText === '' ? null : { chips: nextChips, text: nextText })
    setCardFields(cardId, { hashtags: addHashtags(nextChips, nextText).hashtags })
  }

  function removeChip(hashtag: string): void {
    const remainingChips = chips.filter((chip) => chip !== hashtag)
    saveDraft(remainingChips, text)
  }

  function convertTextToChips(): void {
    if (text !== '') saveDraft(hashtags, rejected.map(({ hashtag }) => hashtag).join(' '))
  }

  function handleSubmit(): void {
    if (text === '') Keyboard.dismiss()
    else convertTextToChips()
  }

  return (
    <View>
      <SectionTitle
        title="Hashtags"
        trailing={`${hashtags.length} / ${CARD_LIMITS.hashtagCount}`}
      />
      <Surface padding={0}>
        {chips.length > 0 && (
          <>
            <View style={styles.chips}>
              {chips.map((hashtag, index) => (
                <Chip
                  key={index}
                  label={hashtag}
                  aria-label={`Remove ${hashtag}`}
                  trailingIcon="x"
                  onPress={() => removeChip(hashtag)}
                />
              ))}
            </View>
            <Divider />
          </>
        )}
        <CardTextInput
          aria-label="Add hashtags"
          placeholder="Type or paste hashtags"
          value={text}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
          onChangeText={(nextText) => saveDraft(chips, nextText)}
          onSubmitEditing={handleSubmit}
          onBlur={convertTextToChips}
          style={styles.input}
        />
        {rejected[0] && (
          <View style={styles.error}>
            <FieldError
              message={`${formatCount(rejected.length, 'hashtag')} not added. ${REJECTION_MESSAGES[rejected[0].reason]}`}
            />
          </View>
        )}
      </Surface>
    </View>
  )
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  input: { padding: spacing.lg },
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
})
