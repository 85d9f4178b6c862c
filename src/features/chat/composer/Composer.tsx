import type { ReactElement, Ref } from 'react'
import type { TextInput } from 'react-native'

import { Banner } from '@/components/ui'
import { hasPendingPrompt } from '@/domain/chat/conversation'
import type { ChatMessage } from '@/domain/chat/message'
import { findExceededLimit, getCurrentText } from '@/domain/chat/revision'
import { useIsOnline } from '@/hooks/useIsOnline'
import { useCardStore } from '@/store/state/cardStore'
import { useDraftField } from '@/store/state/draftStore'

import { OFFLINE_MESSAGE } from '../useSendFlow'
import { CardLimitBanner } from './CardLimitBanner'
import { DraftLabel } from './DraftLabel'
import { PromptInput } from './PromptInput'
import { PromptOptions } from './PromptOptions'
import { QuickInstructions } from './QuickInstructions'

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
      {attachedCard && exceededLimit && (
        <CardLimitBanner cardId={attachedCard.id} {...exceededLimit} />
      )}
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
