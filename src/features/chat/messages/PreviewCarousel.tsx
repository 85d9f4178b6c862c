import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import type { ChatMessage } from '@/domain/chat/message'
import { spacing, useContentWidth } from '@/theme'

import { PreviewCard } from './PreviewCard'

/** The cards of one reply side by side, so that the whole reply fits on the screen. */
export function PreviewCarousel({ message }: { message: ChatMessage }): ReactElement {
  // Narrower than the gutter allows, so that the edge of the next card is visible.
  const cardWidth = useContentWidth() - 2 * spacing.gutter - spacing.xxl

  return (
    <ScrollView
      horizontal
      decelerationRate="fast"
      snapToInterval={cardWidth + spacing.sm}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.carousel}
      contentContainerStyle={styles.content}
    >
      {message.cards.map((preview) => (
        <PreviewCard key={preview.id} messageId={message.id} preview={preview} width={cardWidth} />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  // The scroll view clips its content, so it extends past the cards' shadows.
  carousel: { marginHorizontal: -spacing.gutter, marginBottom: -spacing.md },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
})
