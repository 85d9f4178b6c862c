import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { useSafeAreaFrame } from 'react-native-safe-area-context'

import type { ChatMessage } from '@/domain/chat/message'
import { spacing } from '@/theme'

import { PreviewCard } from './PreviewCard'

const MAX_CARD_WIDTH = 360

/** The cards of one reply side by side, so that the whole reply fits on the screen. */
export function PreviewCarousel({ message }: { message: ChatMessage }): ReactElement {
  const { width } = useSafeAreaFrame()
  // Narrower than the gutter allows, so that the edge of the next card is visible.
  const cardWidth = Math.min(width - 2 * spacing.gutter - spacing.xxl, MAX_CARD_WIDTH)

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
