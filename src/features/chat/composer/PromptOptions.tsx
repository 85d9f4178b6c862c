import { useNavigation } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'

import { Chip } from '@/components/ui'
import { clampCardCount } from '@/domain/chat/draft'
import type { ChatMessage } from '@/domain/chat/message'
import { convertToPreview, findEditedCard } from '@/domain/chat/revision'
import { formatCount } from '@/domain/text'
import { useQuota } from '@/features/quota'
import { useCreateCard } from '@/hooks/useCreateCard'
import { getCards, useCardStore } from '@/store/state/cardStore'
import { prefillDraft, useDraftField } from '@/store/state/draftStore'

import { ChipRow } from './ChipRow'
import { OptionsSheet } from './OptionsSheet'
import { attachCard } from '../revision/attachCard'

interface PromptOptionsProps {
  brandId: string
  conversation: ChatMessage[]
}

/** The row above the input: ideas, the template gallery, the number of cards and their length. */
export function PromptOptions({ brandId, conversation }: PromptOptionsProps): ReactElement {
  const navigation = useNavigation()
  const createCard = useCreateCard()
  const { remainingCount } = useQuota()
  const cardCount = clampCardCount(useDraftField(brandId, 'cardCount'), remainingCount)
  const targetDurationSec = useDraftField(brandId, 'targetDurationSec')
  // A boolean, so that typing in the card does not render this row.
  const hasEditedCard = useCardStore((cards) => findEditedCard(conversation, cards) !== undefined)
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  function attachEditedCard(): void {
    const card = findEditedCard(conversation, getCards())
    if (card) attachCard(brandId, convertToPreview(card))
  }

  return (
    <>
      <ChipRow>
        {hasEditedCard && (
          <Chip label="Attach edited card" icon="paperclip" onPress={attachEditedCard} />
        )}
        {remainingCount === 0 && (
          <Chip label="Write one myself" icon="edit-3" onPress={() => createCard()} />
        )}
        <Chip
          label="Ideas"
          icon="list"
          onPress={() => prefillDraft(brandId, { text: '', task: { type: 'ideas' } })}
        />
        <Chip label="Templates" icon="grid" onPress={() => navigation.navigate('Templates')} />
        <Chip
          label={`${formatCount(cardCount, 'card')} · ${targetDurationSec} s`}
          accessibilityHint="Changes the number of cards and the video length"
          trailingIcon="chevron-down"
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipRow>
      {isSheetOpen && (
        <OptionsSheet
          brandId={brandId}
          cardCount={cardCount}
          targetDurationSec={targetDurationSec}
          remainingCount={remainingCount}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  )
}
