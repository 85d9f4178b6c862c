import { useRef, useState, type ReactElement } from 'react'
import { StyleSheet, View, type TextInput } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'

import { useFloatingBarInset } from '@/components/layout'
import { Banner } from '@/components/ui'
import type { BrandProfile } from '@/domain/brands/brand'
import { getConversation } from '@/domain/chat/conversation'
import type { ChatMessage } from '@/domain/chat/message'
import { useAccess } from '@/hooks/useAccess'
import { useBrands } from '@/hooks/useBrands'
import { useIsOnline } from '@/hooks/useIsOnline'
import { prefillDraft } from '@/store/draftStore'
import { useMessageStore } from '@/store/messageStore'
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

/** One brand's messages, with the input below them. */
export function BrandChat({ brand }: { brand: BrandProfile }): ReactElement {
  const allMessages = useMessageStore()
  const brands = useBrands()
  const { isAllowed } = useAccess()
  const isOnline = useIsOnline()
  const tabBarInset = useFloatingBarInset()
  const { sendDraft, retryMessage, sheet, closeSheet } = useSendFlow(brand.id)
  const [reportedReply, setReportedReply] = useState<ChatMessage | null>(null)
  const inputRef = useRef<TextInput>(null)
  useChatParams(brand.id, inputRef)

  const messages = getConversation(allMessages, brand.id)
  const isReplyPending = messages.at(-1)?.status === 'sending'
  const isLocked = !isAllowed({ feature: 'brandGeneration', brandId: brand.id, brands })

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
      {messages.length === 0 ? (
        <EmptyChat sector={brand.sector} isLocked={isLocked} onSelectPrompt={prefillInput} />
      ) : (
        <MessageList
          messages={messages}
          isReplyPending={isReplyPending}
          onRetry={retryMessage}
          onReport={setReportedReply}
        />
      )}
      <View style={[styles.footer, { paddingBottom: tabBarInset }]}>
        {isLocked ? (
          <LockedChatNotice freeBrand={brands[0] ?? brand} />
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
  chat: { flex: 1 },
  footer: { gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
})
