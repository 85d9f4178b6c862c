import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { IconButton, Text } from '@/components/ui'
import type { ChatMessage } from '@/domain/chat/message'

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
        <IconButton
          icon="flag"
          label="Report this reply"
          variant="plain"
          onPress={() => onReport(message)}
        />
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
})
