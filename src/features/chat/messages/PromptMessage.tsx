import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon, Text } from '@/components/ui'
import { getCardTitle } from '@/domain/cards/card'
import { getRequestedCardCount } from '@/domain/chat/conversation'
import type { ChatMessage } from '@/domain/chat/message'
import { retryPromptOrBatch } from '@/store/use-cases/writeIdeas'

import type { RunSendAction } from '../useSendFlow'
import { Bubble } from './Bubble'
import { FailedPrompt } from './FailedPrompt'
import { PendingReply } from './PendingReply'

interface PromptMessageProps {
  prompt: ChatMessage
  runAction: RunSendAction
}

/** A user's message, followed by the state of its request until the reply arrives. */
export function PromptMessage({ prompt, runAction }: PromptMessageProps): ReactElement {
  return (
    <>
      <Bubble author="user">
        {prompt.task?.type === 'revision' && (
          <View style={styles.attachment}>
            <Icon name="paperclip" size={13} color="onFill" />
            <Text variant="footnoteStrong" color="onFill" numberOfLines={1} style={styles.title}>
              {getCardTitle(prompt.task.card)}
            </Text>
          </View>
        )}
        <Text selectable color="onFill">
          {prompt.text}
        </Text>
      </Bubble>
      {prompt.status === 'sending' && <PendingReply label={getPendingLabel(prompt)} />}
      {prompt.status === 'failed' && (
        <FailedPrompt
          key={prompt.id}
          prompt={prompt}
          onRetry={() => runAction((services) => retryPromptOrBatch(services, prompt))}
        />
      )}
    </>
  )
}

function getPendingLabel(prompt: ChatMessage): string {
  const cardCount = getRequestedCardCount(prompt)
  if (cardCount === 0) return 'Thinking of ideas'
  return cardCount === 1 ? 'Writing your card' : `Writing your ${cardCount} cards`
}

const styles = StyleSheet.create({
  attachment: { flexDirection: 'row', alignItems: 'center', gap: 5, marginBottom: 2 },
  title: { flexShrink: 1 },
})
