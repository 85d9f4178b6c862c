import { useRef, useState, type ReactElement } from 'react'
import { StyleSheet, View, type TextInput } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'

import { Banner, useFloatingBarInset } from '@/components/ui'
import type { BrandProfile } from '@/domain/brands/brand'
import { getConversation } from '@/domain/chat/conversation'
import type { ChatMessage } from '@/domain/chat/message'
import { useIsOnline } from '@/hooks/useIsOnline'
import { prefillDraft } from '@/store/state/draftStore'
import { useMessageStore } from '@/store/state/messageStore'
import { spacing } from '@/theme'

import { AiNoticeSheet } from './AiNoticeSheet'
import { PromptInput } from './composer/PromptInput'
import { PromptOptions } from './composer/PromptOptions'
import { EmptyChat } from './EmptyChat'
import { LockedChatNotice } from './LockedChatNotice'
import { MessageList } from './messages/MessageList'
import { RenewalSheet } from './RenewalSheet'
import { ReportSheet } from './ReportSheet'
import { useChatParams } from './useChatParams'
import { useSendFlow } from './useSendFlow'

interface BrandChatProps {
  brand: BrandProfile
  isLocked: boolean
}

/** One brand's messages, with the input below them. */
export function BrandChat({ brand, isLocked }: BrandChatProps): ReactElement {
  const allMessages = useMessageStore()
  const isOnline = useIsOnline()
  const tabBarInset = useFloatingBarInset()
  const { sendDraft, retryMessage, sheet, closeSheet } = useSendFlow(brand.id)
  const [reportedReply, setReportedReply] = useState<ChatMessage | null>(null)
  const inputRef = useRef<TextInput>(null)
  useChatParams(brand.id, inputRef)

  const messages = getConversation(allMessages, brand.id)
  const isReplyPending = messages.some((message) => message.status === 'sending')

  function prefillInput(text: string): void {
    prefillDraft(brand.id, { text, templateId: null })
    inputRef.current?.focus()
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the tab bar, so the input needs no space for it meanwhile.
      keyboardVerticalOffset={spacing.sm - tabBarInset}
      style={styles.chat}
    >
      <View style={styles.messages}>
        {messages.length === 0 ? (
          <EmptyChat brand={brand} isLocked={isLocked} onSelectPrompt={prefillInput} />
        ) : (
          <MessageList
            messages={messages}
            isReplyPending={isReplyPending}
            onRetry={retryMessage}
            onReport={setReportedReply}
          />
        )}
      </View>
      <View style={[styles.footer, { paddingBottom: tabBarInset }]}>
        {isLocked ? (
          <LockedChatNotice />
        ) : (
          <>
            {!isOnline && (
              <Banner tone="warning" icon="wifi-off" message="No connection, AI unavailable" />
            )}
            <PromptOptions brandId={brand.id} />
            <PromptInput
              ref={inputRef}
              brandId={brand.id}
              isOnline={isOnline}
              isReplyPending={isReplyPending}
              onSend={sendDraft}
            />
          </>
        )}
      </View>
      {sheet?.name === 'aiNotice' && <AiNoticeSheet onAgree={sheet.onAgree} onClose={closeSheet} />}
      {sheet?.name === 'renewal' && <RenewalSheet onClose={closeSheet} />}
      {reportedReply && (
        <ReportSheet reply={reportedReply} onClose={() => setReportedReply(null)} />
      )}
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  // On a small phone a tall input overflows at the top, and not under the keyboard.
  chat: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  messages: { flex: 1 },
  footer: { gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
})
