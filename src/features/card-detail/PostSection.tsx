import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Divider, Surface } from '@/components/ui'
import { CARD_LIMITS } from '@/domain/cards/card'
import { countCharacters } from '@/domain/text'
import { setCardFields } from '@/store/state/cardStore'
import { spacing } from '@/theme'

import { useCardField } from './CardContext'
import { CardTextInput } from './CardTextInput'
import { EditorSection } from './EditorSection'
import { HashtagField } from './HashtagField'
import { LengthWarning } from './LengthWarning'
import { PostingDateItem } from './PostingDateItem'
import { PostingSheet } from './PostingSheet'

export function PostSection(): ReactElement {
  return (
    <EditorSection title="Post">
      <Surface padding={0}>
        <PostingDateItem />
        <Divider />
        <CaptionField />
        <HashtagField />
      </Surface>
      <PostingSheet />
    </EditorSection>
  )
}

function CaptionField(): ReactElement {
  const cardId = useCardField('id')
  const caption = useCardField('caption')
  const length = countCharacters(caption)

  return (
    <>
      <CardTextInput
        aria-label="Caption"
        placeholder="Caption: the text that goes under your video"
        value={caption}
        onChangeText={(text) => setCardFields(cardId, { caption: text })}
        style={styles.caption}
      />
      {length > CARD_LIMITS.caption && <LengthWarning count={length} limit={CARD_LIMITS.caption} />}
    </>
  )
}

const styles = StyleSheet.create({
  caption: { padding: spacing.lg, paddingBottom: spacing.xs, lineHeight: 24 },
})
