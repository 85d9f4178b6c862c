import type { CardPreview } from '@/domain/chat/message'
import { getCurrentText } from '@/domain/chat/revision'
import { getCards } from '@/store/state/cardStore'
import { prefillDraft } from '@/store/state/draftStore'

/** Attaches a card to a brand's draft. A card without a script also gets its instruction. */
export function attachCard(brandId: string, preview: CardPreview): void {
  const card = getCurrentText(preview, getCards().get(preview.id))
  const text = card.script.trim() === '' ? 'Write this card' : ''
  prefillDraft(brandId, { text, task: { type: 'revision', card } })
}
