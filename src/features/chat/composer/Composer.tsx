import type { ReactElement, Ref } from 'react'
import type { TextInput } from 'react-native'

import { Banner } from '@/components/ui'
import { CARD_LIMITS } from '@/domain/cards/card'
import { hasPendingPrompt } from '@/domain/chat/conversation'
import type { ChatMessage } from '@/domain/chat/message'
import { findExceededLimit, getCurrentText, type ExceededLimit } from '@/domain/chat/revision'
import { formatNumber } from '@/domain/text'
import { useIsOnline } from '@/hooks/useIsOnline'
import { useCardStore } from '@/store/state/cardStore'
import { useDraftField } from '@/store/state/draftStore'

import { OFFLINE_MESSAGE } from '../useSendFlow'
import { DraftLabel } from './DraftLabel'
import { PromptInput } from './PromptInput'
import { PromptOptions } from './PromptOptions'
import { QuickInstructions } from './QuickInstructions'

const LIMIT_UNITS: Record<ExceededLimit['name'], string> = {
  title: 'characters in a title',
  hook: 'characters in a hook',
  script: 'characters in a script',
  caption: 'characters in a caption',
  step: 'characters in a step',
  hashtag: 'characters in a hashtag',
  stepCount: 'steps',
  hashtagCount: 'hashtags',
}

interface ComposerProps {
  inputRef: Ref<TextInput>
  brandId: string
  conversation: ChatMessage[]
  onSend: () => void
}

/** The input, with the draft's notices, label and options above it. */
export function Composer({ inputRef, brandId, conversation, onSend }: ComposerProps): ReactElement {
  const isOnline = useIsOnline()
  const task = useDraftField(brandId, 'task')
  const attachedCopy = task?.type === 'revision' ? task.card : undefined
  const savedCard = useCardStore((cards) => attachedCopy && cards.get(attachedCopy.id))
  const attachedCard = attachedCopy && getCurrentText(attachedCopy, savedCard)
  const exceededLimit = attachedCard && findExceededLimit(attachedCard)

  return (
    <>
      {!isOnline && <Banner tone="warning" icon="wifi-off" message={OFFLINE_MESSAGE} />}
      {exceededLimit && <Banner tone="warning" message={describeLimit(exceededLimit)} />}
      <DraftLabel brandId={brandId} attachedCard={attachedCard} />
      {attachedCard && attachedCard.script.trim() !== '' && !exceededLimit && (
        <QuickInstructions brandId={brandId} />
      )}
      {task === undefined && <PromptOptions brandId={brandId} conversation={conversation} />}
      <PromptInput
        ref={inputRef}
        brandId={brandId}
        isOnline={isOnline}
        isBlocked={hasPendingPrompt(conversation) || exceededLimit !== undefined}
        onSend={onSend}
      />
    </>
  )
}

function describeLimit({ name, count }: ExceededLimit): string {
  const limit = `${formatNumber(CARD_LIMITS[name])} ${LIMIT_UNITS[name]}`
  return `AI can work with up to ${limit}. This card has ${formatNumber(count)}, so shorten it first.`
}
