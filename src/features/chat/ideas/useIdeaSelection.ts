import { useState } from 'react'

import { triggerHaptic } from '@/components/ui'
import { listPossiblyChargedIdeas } from '@/domain/chat/ideaBatch'
import type { ChatMessage, Idea } from '@/domain/chat/message'

interface IdeaSelection {
  selectedIdeas: Idea[]
  possiblyChargedCount: number
  selectIdeas: (ideas: Idea[]) => void
  toggleIdea: (idea: Idea) => void
}

/** A request that may have been charged can only be repeated whole, so its ideas toggle together. */
export function useIdeaSelection(ideas: Idea[], conversation: ChatMessage[]): IdeaSelection {
  const [checkedIdeas, setCheckedIdeas] = useState<Idea[]>([])

  function listLinkedIdeas(selection: Idea[]): Idea[] {
    const linkedIds = listPossiblyChargedIdeas(selection, conversation).map(({ id }) => id)
    return ideas.filter(({ id }) => linkedIds.includes(id))
  }

  const linkedIdeas = listLinkedIdeas(checkedIdeas)
  const selectedIdeas = ideas.filter(
    (idea) => checkedIdeas.includes(idea) || linkedIdeas.includes(idea),
  )

  function toggleIdea(idea: Idea): void {
    triggerHaptic('selection')
    const toggledIdeas = [idea, ...listLinkedIdeas([idea])]
    const otherIdeas = selectedIdeas.filter((other) => !toggledIdeas.includes(other))
    setCheckedIdeas(selectedIdeas.includes(idea) ? otherIdeas : [...otherIdeas, idea])
  }

  return {
    selectedIdeas,
    possiblyChargedCount: linkedIdeas.length,
    selectIdeas: setCheckedIdeas,
    toggleIdea,
  }
}
