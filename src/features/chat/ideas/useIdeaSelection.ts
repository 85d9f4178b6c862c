import { useState } from 'react'

import { triggerHaptic } from '@/components/ui'
import { listPossiblyChargedIdeas } from '@/domain/chat/ideaBatch'
import type { ChatMessage, Idea } from '@/domain/chat/message'

interface IdeaSelection {
  selectedIdeas: Idea[]
  selectIdeas: (ideas: Idea[]) => void
  toggleIdea: (idea: Idea) => void
}

/** A request that may have been charged can only be repeated whole, so its ideas toggle together. */
export function useIdeaSelection(ideas: Idea[], conversation: ChatMessage[]): IdeaSelection {
  const [checkedIdeas, setCheckedIdeas] = useState<Idea[]>([])

  function addLinkedIdeas(selection: Idea[]): Idea[] {
    const linkedIdeas = listPossiblyChargedIdeas(selection, conversation)
    const ideaIds = new Set([...selection, ...linkedIdeas].map(({ id }) => id))
    return ideas.filter(({ id }) => ideaIds.has(id))
  }

  const selectedIdeas = addLinkedIdeas(checkedIdeas)

  function toggleIdea(idea: Idea): void {
    triggerHaptic('selection')
    const toggledIdeas = addLinkedIdeas([idea])
    const otherIdeas = selectedIdeas.filter((other) => !toggledIdeas.includes(other))
    setCheckedIdeas(selectedIdeas.includes(idea) ? otherIdeas : [...otherIdeas, idea])
  }

  return { selectedIdeas, selectIdeas: setCheckedIdeas, toggleIdea }
}
