import { useShallow } from 'zustand/react/shallow'

import { collectPreviewIds, listUnwrittenIdeas } from '@/domain/chat/ideaBatch'
import type { ChatMessage, Idea } from '@/domain/chat/message'
import { useCardStore } from '@/store/state/cardStore'

export function useUnwrittenIdeas(ideas: Idea[], conversation: ChatMessage[]): Idea[] {
  const previewIds = collectPreviewIds(conversation)
  return useCardStore(useShallow((cards) => listUnwrittenIdeas(ideas, previewIds, cards)))
}
