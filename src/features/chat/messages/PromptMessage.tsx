import type { ReactElement } from 'react'

import { Text } from '@/components/ui'
import type { ChatMessage } from '@/domain/chat/message'

import { Bubble } from './Bubble'
import { FailureBanner } from './FailureBanner'
import { PendingReply } from './PendingReply'

interface PromptMessageProps {
  message: ChatMessage
  onRetry: (message: ChatMessage) => void
}

/** A user's message, followed by the state of its request until the reply arrives. */
export function PromptMessage({ message, onRetry }: PromptMessageProps): ReactElement {
  return (
    <>
      <Bubble author="user">
        <Text selectable color="onFill">
          {message.text}
        </Text>
      </Bubble>
      {message.status === 'sending' && <PendingReply cardCount={message.options?.cardCount ?? 1} />}
      {message.status === 'failed' && (
        <FailureBanner
          failure={message.failure ?? { reason: 'interrupted' }}
          onRetry={() => onRetry(message)}
        />
      )}
    </>
  )
}
