import { useRef, useState, type ReactElement } from 'react'
import { StyleSheet, View, type TextInput } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'

import { ToastAnchor, useFloatingBarInset } from '@/components/ui'
import type { BrandProfile } from '@/domain/brands/brand'
import { getConversation } from '@/domain/chat/conversation'
import type { ChatMessage } from '@/domain/chat/message'
import { prefillDraft, useDraftField } from '@/store/state/draftStore'
import { useMessageStore } from '@/store/state/messageStore'
import { sendDraft } from '@/store/use-cases/sendFlow'
import { spacing } from '@/theme'

import { AiNoticeSheet } from './AiNoticeSheet'
import { Composer } from './composer/Composer'
import { EmptyChat } from './EmptyChat'
import { BatchProgress } from './ideas/BatchProgress'
import { LockedChatNotice } from './LockedChatNotice'
import { MessageList } from './messages/MessageList'
import { RenewalSheet } from './RenewalSheet'
import { ReportSheet } from './ReportSheet'
import { StarterPrompts } from './StarterPrompts'
import { useChatParams } from './useChatParams'
import { useSendFlow } from './useSendFlow'

interface BrandChatProps {
  brand: BrandProfile
  isLocked: boolean
}

/** One brand's messages, with the input below them. */
export function BrandChat({ brand, isLocked }: BrandChatProps): ReactElement {
  const allMessages = useMessageStore()
  const tabBarInset = useFloatingBarInset()
  const { runAction, sheet, closeSheet } = useSendFlow()
  const [reportedReply, setReportedReply] = useState<ChatMessage | null>(null)
  const inputRef = useRef<TextInput>(null)
  const task = useDraftField(brand.id, 'task')
  const prefilledText = useDraftField(brand.id, 'prefilledText')
  const batchIdeas = useDraftField(brand.id, 'batchIdeas')
  const messages = getConversation(allMessages, brand.id)
  const { isNewChat } = useChatParams(brand.id, messages.length, inputRef)

  function prefillInput(text: string): void {
    prefillDraft(brand.id, { text })
    inputRef.current?.focus()
  }

  const starterPrompts =
    isLocked || task !== undefined || prefilledText !== '' ? null : (
      <StarterPrompts sector={brand.sector} onSelect={prefillInput} />
    )

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the tab bar, so the input needs no space for it meanwhile.
      keyboardVerticalOffset={spacing.sm - tabBarInset}
      style={styles.chat}
    >
      <View style={styles.messages}>
        {messages.length === 0 ? (
          <EmptyChat isLocked={isLocked} task={task} starterPrompts={starterPrompts} />
        ) : (
          <MessageList
            messages={messages}
            footer={isNewChat ? starterPrompts : null}
            runAction={runAction}
            onReport={setReportedReply}
          />
        )}
      </View>
      <View style={[styles.footer, { paddingBottom: tabBarInset }]}>
        <ToastAnchor followsKeyboard />
        {batchIdeas.length > 0 && (
          <BatchProgress
            brandId={brand.id}
            ideas={batchIdeas}
            conversation={messages}
            runAction={runAction}
          />
        )}
        {isLocked ? (
          <LockedChatNotice />
        ) : (
          <Composer
            inputRef={inputRef}
            brandId={brand.id}
            conversation={messages}
            onSend={() => runAction((services) => sendDraft(services, brand.id))}
          />
        )}
      </View>
      {sheet === 'aiNotice' && <AiNoticeSheet onClose={closeSheet} />}
      {sheet === 'renewal' && <RenewalSheet onClose={closeSheet} />}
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
