import { useRef, type ReactElement } from 'react'
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native'

import { CardHeader } from '@/components/cards'
import { Badge, Icon, Text } from '@/components/ui'
import { CARD_LIMITS, type VideoCard } from '@/domain/cards/card'
import { countCharacters, formatNumber } from '@/domain/text'
import { setCardFields } from '@/store/state/cardStore'
import { coverColors, spacing } from '@/theme'

import { CardTextInput } from './CardTextInput'
import { formatSpeakingTime } from './formatSpeakingTime'

interface CoverEditorProps extends Pick<VideoCard, 'title' | 'hook' | 'script'> {
  cardId: string
  isNew: boolean
}

/** The cover, with the title and the hook as inputs and the speaking time below them. */
export function CoverEditor({
  cardId,
  title,
  hook,
  script,
  isNew,
}: CoverEditorProps): ReactElement {
  const hookInputRef = useRef<TextInput>(null)
  const hookLength = countCharacters(hook)

  return (
    <CardHeader
      cardId={cardId}
      title={
        <CardTextInput
          aria-label="Title"
          placeholder="Add a title"
          value={title}
          autoFocus={isNew && title === ''}
          enterKeyHint="next"
          variant="subheadStrong"
          color="onFill"
          placeholderTextColor={coverColors.placeholder}
          onChangeText={(text) => setCardFields(cardId, { title: text })}
          onSubmitEditing={() => hookInputRef.current?.focus()}
          style={styles.titleInput}
          containerStyle={styles.titleContainer}
        />
      }
      hook={
        <CardTextInput
          ref={hookInputRef}
          aria-label="Hook"
          placeholder="Your hook: the first thing you say"
          value={hook}
          enterKeyHint="done"
          variant={hookLength > CARD_LIMITS.hook ? 'heading' : 'title'}
          color="onFill"
          placeholderTextColor={coverColors.placeholder}
          onChangeText={(text) => setCardFields(cardId, { hook: text })}
          onSubmitEditing={() => Keyboard.dismiss()}
          style={styles.hookInput}
          containerStyle={styles.hookContainer}
        />
      }
      summary={
        <View style={styles.summary}>
          <View style={styles.speakingTime}>
            <Icon name="clock" size={14} color="onFill" />
            <Text variant="footnoteStrong" color="onFill" style={styles.speakingTimeText}>
              {formatSpeakingTime(hook, script)}
            </Text>
          </View>
          {hookLength > CARD_LIMITS.hook && (
            <Badge
              tone="warning"
              icon="alert-triangle"
              label={`Long hook: ${formatNumber(hookLength)} / ${CARD_LIMITS.hook}`}
            />
          )}
        </View>
      }
      style={styles.cover}
    />
  )
}

const styles = StyleSheet.create({
  cover: { marginBottom: spacing.sm },
  // Padding makes each one-line input 44 pt high, and the negative margins keep the cover compact.
  titleInput: { paddingTop: spacing.xl, paddingBottom: spacing.xs },
  titleContainer: { marginTop: -spacing.xl, marginBottom: -spacing.xs },
  hookInput: { paddingBottom: spacing.md },
  hookContainer: { marginBottom: -spacing.sm },
  summary: { alignItems: 'flex-start', gap: spacing.sm },
  speakingTime: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch', gap: 6 },
  speakingTimeText: { flex: 1 },
})
