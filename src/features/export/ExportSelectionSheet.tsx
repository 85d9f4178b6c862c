import type { ReactElement } from 'react'

import { Banner, Sheet, Text } from '@/components/ui'
import type { VideoCard } from '@/domain/cards/card'
import { MAX_EXPORT_CARD_COUNT } from '@/domain/export/contentPlan'
import { formatCount } from '@/domain/text'

import { FormatList } from './FormatList'

interface ExportSelectionSheetProps {
  cards: readonly VideoCard[]
  onClose: () => void
}

export function ExportSelectionSheet({ cards, onClose }: ExportSelectionSheetProps): ReactElement {
  return (
    <Sheet title={`Export ${formatCount(cards.length, 'card')}`} onClose={onClose}>
      {cards.length > MAX_EXPORT_CARD_COUNT ? (
        <Banner
          tone="warning"
          message={`One document holds up to ${MAX_EXPORT_CARD_COUNT} cards. Select fewer and try again.`}
        />
      ) : (
        <>
          <Text variant="subhead" color="textSecondary">
            A table of the dates, then each card.
          </Text>
          <FormatList source={{ cards }} />
        </>
      )}
    </Sheet>
  )
}
