import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list'
import { useEffect, useRef, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text, useToastInset } from '@/components/ui'
import { hasPendingPrompt, hasTimeGap } from '@/domain/chat/conversation'
import type { ChatMessage } from '@/domain/chat/message'
import { useNow } from '@/hooks/useNow'
import { formatDateTime } from '@/services/locale'
import { spacing } from '@/theme'

import type { RunSendAction } from '../useSendFlow'
import { PromptMessage } from './PromptMessage'
import { ReplyMessage } from './ReplyMessage'

// Within this fraction of a screen from the end, the list follows new messages and the keyboard.
const SCROLL_ANCHORING = { autoscrollToBottomThreshold: 0.3 }

interface MessageListProps {
  /** From oldest to newest, and not empty. */
  messages: ChatMessage[]
  /** Content below the last message. */
  footer: ReactElement | null
  runAction: RunSendAction
  onReport: (message: ChatMessage) => void
}

export function MessageList({
  messages,
  footer,
  runAction,
  onReport,
}: MessageListProps): ReactElement {
  const listRef = useRef<FlashListRef<ChatMessage>>(null)
  const now = useNow()
  const toastInset = useToastInset()
  const previousInsetRef = useRef(toastInset)
  const isReplyPending = hasPendingPrompt(messages)
  const hasLastPromptFailed = messages.at(-1)?.status === 'failed'

  useEffect(() => {
    if (isReplyPending || hasLastPromptFailed) listRef.current?.scrollToEnd({ animated: false })
  }, [isReplyPending, hasLastPromptFailed])

  // A toast appears where the last reply has its buttons, so the list scrolls by its height.
  useEffect(() => {
    const list = listRef.current
    const addedInset = toastInset - previousInsetRef.current
    previousInsetRef.current = toastInset
    if (list === null || addedInset <= 0) return
    list.scrollToOffset({ offset: list.getAbsoluteLastScrollOffset() + addedInset, animated: true })
  }, [toastInset])

  function renderMessage({ item: message, index }: ListRenderItemInfo<ChatMessage>): ReactElement {
    return (
      <View style={styles.row}>
        {hasTimeGap(message, messages[index - 1]) && (
          <Text variant="footnote" color="textSecondary" align="center">
            {formatDateTime(new Date(message.createdAt), now)}
          </Text>
        )}
        {message.role === 'user' ? (
          <PromptMessage prompt={message} runAction={runAction} />
        ) : (
          <ReplyMessage
            reply={message}
            conversation={messages}
            runAction={runAction}
            onReport={onReport}
          />
        )}
      </View>
    )
  }

  return (
    <FlashList
      ref={listRef}
      data={messages}
      renderItem={renderMessage}
      keyExtractor={(message) => message.id}
      getItemType={(message) => `${message.role}-${message.cards.length}`}
      ListFooterComponent={
        footer && (
          <View
            onLayout={() => listRef.current?.scrollToEnd({ animated: false })}
            style={styles.row}
          >
            {footer}
          </View>
        )
      }
      contentContainerStyle={{ paddingBottom: toastInset }}
      initialScrollIndex={messages.length - 1}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
    />
  )
}

const styles = StyleSheet.create({
  row: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
})
