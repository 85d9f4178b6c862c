import { randomUUID } from 'expo-crypto'
import { useState, type ReactElement } from 'react'

import { ConfirmSheet, triggerHaptic } from '@/components/ui'
import type { CardPreview, ChatMessage } from '@/domain/chat/message'
import { applyRevision, matchesContent } from '@/domain/chat/revision'
import { updateCard, useCardStore } from '@/store/state/cardStore'
import { getDraft, updateDraft } from '@/store/state/draftStore'
import { runUndoable } from '@/store/state/undoStore'

import { ActionRow } from '../messages/ActionRow'
import { SavedRow } from '../messages/SavedRow'
import { saveToLibrary } from '../messages/saveToLibrary'

interface RevisionActionsProps {
  reply: ChatMessage
  original: CardPreview
  revision: CardPreview
}

export function RevisionActions({ reply, original, revision }: RevisionActionsProps): ReactElement {
  const isSavedAsNew = useCardStore((cards) => cards.has(revision.id))
  const cardState = useCardStore((cards) => {
    const card = cards.get(original.id)
    if (card === undefined) return 'missing'
    if (matchesContent(card, revision)) return 'updated'
    return matchesContent(card, original) ? 'unchanged' : 'edited'
  })
  const [isConfirming, setIsConfirming] = useState(false)

  function detachCard(): void {
    const { task, text } = getDraft(reply.brandId)
    const isAttached = task?.type === 'revision' && task.card.id === original.id
    if (isAttached && text === '') updateDraft(reply.brandId, { task: undefined })
  }

  function saveAsNew(): void {
    saveToLibrary(reply, [revision])
    detachCard()
  }

  function replaceText(): void {
    setIsConfirming(false)
    runUndoable('Card updated', () =>
      updateCard(original.id, (card) => applyRevision(card, revision, randomUUID)),
    )
    triggerHaptic('success')
    detachCard()
  }

  const saveAction = { label: 'Save as new', onPress: saveAsNew }
  const onUpdate = cardState === 'edited' ? () => setIsConfirming(true) : replaceText

  if (isSavedAsNew) return <SavedRow label="Saved" cardId={revision.id} />
  if (cardState === 'updated') return <SavedRow label="Updated" cardId={original.id} />
  if (cardState === 'missing') return <ActionRow primary={{ ...saveAction, icon: 'plus' }} />
  return (
    <>
      <ActionRow
        primary={{ label: 'Update card', icon: 'check', onPress: onUpdate }}
        secondary={saveAction}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Replace your edits?"
          message="This card has changed since you sent it. Updating replaces its text with this version."
          confirmLabel="Replace text"
          onConfirm={replaceText}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
