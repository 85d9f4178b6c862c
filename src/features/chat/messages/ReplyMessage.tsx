import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon, Text, Touchable } from '@/components/ui'
import type { ChatMessage } from '@/domain/chat/message'
import { sizes } from '@/theme'

import { Bubble } from './Bubble'
import { PreviewCard } from './PreviewCard'
import { PreviewCarousel } from './PreviewCarousel'

interface ReplyMessageProps {
  message: ChatMessage
  onReport: (message: ChatMessage) => void
}

export function ReplyMessage({ message, onReport }: ReplyMessageProps): ReactElement {
  return (
    <>
      <View style={styles.textRow}>
        <Bubble author="assistant">
          <Text selectable>{message.text}</Text>
        </Bubble>
        <Touchable
          aria-label="Report this reply"
          onPress={() => onReport(message)}
          style={styles.reportButton}
        >
          <Icon name="flag" size={16} color="textSecondary" />
        </Touchable>
      </View>
      {/* The keys reset the scroll offset and the sheet state when the list recycles this row. */}
      {message.cards.length > 1 ? (
        <PreviewCarousel key={message.id} message={message} />
      ) : (
        message.cards.map((preview) => (
          <PreviewCard key={preview.id} messageId={message.id} preview={preview} />
        ))
      )}
    </>
  )
}

const styles = StyleSheet.create({
  textRow: { flexDirection: 'row', alignItems: 'flex-end' },
  reportButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
})
