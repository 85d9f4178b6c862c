import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useShallow } from 'zustand/react/shallow'

import { Button, Surface, Text } from '@/components/ui'
import { hasPendingPrompt } from '@/domain/chat/conversation'
import type { ChatMessage, Idea } from '@/domain/chat/message'
import { formatCount } from '@/domain/text'
import { useCardStore } from '@/store/state/cardStore'
import { runUndoable } from '@/store/state/undoStore'
import { saveIdeas } from '@/store/use-cases/savePreviews'
import { startIdeaBatch } from '@/store/use-cases/writeIdeas'
import { sizes, spacing } from '@/theme'

import { ActionRow } from '../messages/ActionRow'
import type { RunSendAction } from '../useSendFlow'
import { IdeaItem } from './IdeaItem'
import { useIdeaSelection } from './useIdeaSelection'
import { useUnwrittenIdeas } from './useUnwrittenIdeas'
import { WriteIdeasSheet } from './WriteIdeasSheet'

const COLLAPSED_IDEA_COUNT = 5

interface IdeaListProps {
  brandId: string
  ideas: Idea[]
  conversation: ChatMessage[]
  runAction: RunSendAction
}

/** The ideas of a reply. The ticked ones can be written, or saved as idea cards. */
export function IdeaList({ brandId, ideas, conversation, runAction }: IdeaListProps): ReactElement {
  const unwrittenIdeas = useUnwrittenIdeas(ideas, conversation)
  const savedIdeas = useCardStore(useShallow((cards) => ideas.filter(({ id }) => cards.has(id))))
  const { selectedIdeas, possiblyChargedCount, selectIdeas, toggleIdea } = useIdeaSelection(
    unwrittenIdeas,
    conversation,
  )
  const [isExpanded, setIsExpanded] = useState(ideas.length <= COLLAPSED_IDEA_COUNT + 1)
  const [isConfirming, setIsConfirming] = useState(false)

  const ideasToSave = selectedIdeas.filter((idea) => !savedIdeas.includes(idea))
  const isAllSelected = selectedIdeas.length === unwrittenIdeas.length

  function saveSelection(): void {
    runUndoable(`${formatCount(ideasToSave.length, 'idea')} saved`, () =>
      saveIdeas(brandId, ideasToSave),
    )
    selectIdeas([])
  }

  function writeSelection(): void {
    setIsConfirming(false)
    runAction((services) => startIdeaBatch(services, brandId, selectedIdeas))
  }

  return (
    <Surface style={styles.list}>
      <View style={styles.header}>
        <Text role="heading" variant="headline">
          {formatCount(ideas.length, 'idea')}
        </Text>
        {unwrittenIdeas.length > 1 && (
          <Button
            label={isAllSelected ? 'Clear' : 'Select all'}
            variant="plain"
            size="small"
            onPress={() => selectIdeas(isAllSelected ? [] : unwrittenIdeas)}
            style={styles.link}
          />
        )}
      </View>
      {(isExpanded ? ideas : ideas.slice(0, COLLAPSED_IDEA_COUNT)).map((idea) => (
        <IdeaItem
          key={idea.id}
          idea={idea}
          isSelected={selectedIdeas.includes(idea)}
          isSaved={savedIdeas.includes(idea)}
          isWritten={!unwrittenIdeas.includes(idea)}
          onToggle={() => toggleIdea(idea)}
        />
      ))}
      {!isExpanded && (
        <Button
          label={`Show ${ideas.length - COLLAPSED_IDEA_COUNT} more`}
          variant="plain"
          size="small"
          onPress={() => setIsExpanded(true)}
          style={styles.link}
        />
      )}
      {unwrittenIdeas.length > 0 && (
        <ActionRow
          primary={{
            label:
              selectedIdeas.length === 0
                ? 'Write AI cards'
                : `Write ${formatCount(selectedIdeas.length, 'AI card')}`,
            disabled: selectedIdeas.length === 0 || hasPendingPrompt(conversation),
            onPress: () => setIsConfirming(true),
          }}
          secondary={{
            label: 'Save as ideas',
            disabled: ideasToSave.length === 0,
            onPress: saveSelection,
          }}
        />
      )}
      {isConfirming && (
        <WriteIdeasSheet
          ideaCount={selectedIdeas.length}
          possiblyChargedCount={possiblyChargedCount}
          onConfirm={writeSelection}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Surface>
  )
}

const styles = StyleSheet.create({
  list: { paddingTop: spacing.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
    marginBottom: spacing.xs,
  },
  link: { alignSelf: 'flex-start', marginHorizontal: -spacing.xs },
})
