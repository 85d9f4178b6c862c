import { useState, type ReactElement } from 'react'

import { Banner, ConfirmSheet, ListGroup, ListItem } from '@/components/ui'
import type { BrandProfile } from '@/domain/brands/brand'
import { formatCount } from '@/domain/text'
import { useCardStore } from '@/store/state/cardStore'
import { countUnsavedClips } from '@/store/state/clipStore'
import { useMessageStore } from '@/store/state/messageStore'

interface RecordCounts {
  cardCount: number
  messageCount: number
  unsavedClipCount: number
}

interface DeleteBrandItemProps {
  brand: BrandProfile
  onDelete: () => void
}

/** The "Delete brand" row and its confirmation, which counts what is deleted with the brand. */
export function DeleteBrandItem({ brand, onDelete }: DeleteBrandItemProps): ReactElement {
  const [counts, setCounts] = useState<RecordCounts | null>(null)

  return (
    <>
      <ListGroup>
        <ListItem
          icon="trash-2"
          variant="danger"
          title="Delete brand"
          onPress={() => setCounts(countBrandRecords(brand.id))}
        />
      </ListGroup>
      {counts && (
        <ConfirmSheet
          title={`Delete ${brand.name}?`}
          message={formatDeletionMessage(counts)}
          confirmLabel="Delete brand"
          destructive
          onConfirm={onDelete}
          onClose={() => setCounts(null)}
        >
          {counts.unsavedClipCount > 0 && (
            <Banner
              tone="warning"
              message={`You’ll also lose ${formatCount(counts.unsavedClipCount, 'take')} not yet saved to Photos.`}
            />
          )}
        </ConfirmSheet>
      )}
    </>
  )
}

function countBrandRecords(brandId: string): RecordCounts {
  const cards = [...useCardStore.getState().values()].filter((card) => card.brandId === brandId)
  const messages = [...useMessageStore.getState().values()]
  return {
    cardCount: cards.length,
    messageCount: messages.filter((message) => message.brandId === brandId).length,
    unsavedClipCount: countUnsavedClips(cards.map((card) => card.id)),
  }
}

function formatDeletionMessage({ cardCount, messageCount }: RecordCounts): string {
  if (cardCount + messageCount === 0) {
    return 'It has no cards or chat messages. You can’t undo this.'
  }
  const cards = formatCount(cardCount, 'card')
  const messages = formatCount(messageCount, 'chat message')
  return `This also deletes its ${cards} and ${messages}. You can’t undo this.`
}
