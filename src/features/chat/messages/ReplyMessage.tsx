import { Fragment, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Banner, Icon, Text, Touchable } from '@/components/ui'
import { getRequestedCardCount } from '@/domain/chat/conversation'
import type { ChatMessage } from '@/domain/chat/message'
import { formatCount } from '@/domain/text'
import { useMessageStore } from '@/store/state/messageStore'
import { sizes } from '@/theme'

import { IdeaList } from '../ideas/IdeaList'
import { RevisionCard } from '../revision/RevisionCard'
import type { RunSendAction } from '../useSendFlow'
import { Bubble } from './Bubble'
import { PreviewCard } from './PreviewCard'
import { PreviewStack } from './PreviewStack'

interface ReplyMessageProps {
  reply: ChatMessage
  conversation: ChatMessage[]
  runAction: RunSendAction
  onReport: (reply: ChatMessage) => void
}

export function ReplyMessage({
  reply,
  conversation,
  runAction,
  onReport,
}: ReplyMessageProps): ReactElement {
  const { promptId, cards, ideas } = reply
  const prompt = useMessageStore((messages) => (promptId ? messages.get(promptId) : undefined))
  const requestedCount = prompt ? getRequestedCardCount(prompt) : 0

  return (
    <>
      <View style={styles.textRow}>
        <Bubble author="assistant">
          <Text selectable>{reply.text}</Text>
        </Bubble>
        <Touchable
          aria-label="Report this reply"
          onPress={() => onReport(reply)}
          style={styles.reportButton}
        >
          <Icon name="flag" size={16} color="textSecondary" />
        </Touchable>
      </View>
      {/* The key resets ticks and open sheets when the list recycles this row. */}
      <Fragment key={reply.id}>
        {ideas && (
          <IdeaList
            brandId={reply.brandId}
            ideas={ideas}
            conversation={conversation}
            runAction={runAction}
          />
        )}
        <ReplyCards reply={reply} task={prompt?.task} />
      </Fragment>
      {cards.length > 0 && cards.length < requestedCount && (
        <Banner
          message={`You got ${cards.length} of the ${requestedCount} cards you asked for, so this used ${formatCount(cards.length, 'AI card')}.`}
        />
      )}
    </>
  )
}

interface ReplyCardsProps {
  reply: ChatMessage
  task: ChatMessage['task']
}

function ReplyCards({ reply, task }: ReplyCardsProps): ReactElement | null {
  const [preview] = reply.cards
  if (preview === undefined) return null
  if (reply.cards.length > 1) return <PreviewStack reply={reply} />
  if (task?.type === 'revision')
    return <RevisionCard reply={reply} original={task.card} revision={preview} />
  return <PreviewCard reply={reply} preview={preview} />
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
