import { sortNewestFirst } from '@/domain/cards/sorting'
import { deleteCards, getCards, updateCard } from '@/store/state/cardStore'
import { useMessageStore } from '@/store/state/messageStore'
import { putRecords } from '@/store/state/records'
import { BRAND_ID, buildPreview, buildReply } from '@test/factories'

import { saveIdeas, savePreview } from './savePreviews'

describe('savePreview', () => {
  const preview = buildPreview()
  const reply = buildReply({ cards: [preview], templateId: 'hairdresser-before-after' })

  beforeEach(() => putRecords(useMessageStore, [reply]))

  it('creates a scripted AI card with the brand and template of the reply', () => {
    savePreview(reply.id, preview)

    expect(getCards().get(preview.id)).toMatchObject({
      brandId: BRAND_ID,
      hook: preview.hook,
      source: 'ai',
      status: 'scripted',
      templateId: 'hairdresser-before-after',
    })
  })

  it('links the card to the message', () => {
    savePreview(reply.id, preview)

    expect(useMessageStore.getState().get(reply.id)?.cardIds).toEqual([preview.id])
  })

  it('keeps one card, with its edits, when called twice', () => {
    savePreview(reply.id, preview)
    updateCard(preview.id, (card) => ({ ...card, title: 'Edited' }))

    savePreview(reply.id, preview)

    expect([...getCards().values()]).toMatchObject([{ title: 'Edited' }])
  })

  it('saves a preview again after its card was deleted', () => {
    savePreview(reply.id, preview)
    deleteCards(() => true)

    savePreview(reply.id, preview)

    expect(getCards().has(preview.id)).toBe(true)
  })
})

describe('saveIdeas', () => {
  it('keeps the order of the ideas in a list that is sorted newest first', () => {
    const ids = ['b', 'c', 'a']
    const ideas = ids.map((id) => ({ id, title: 'Box dye', format: 'Quick tip' }))

    saveIdeas(BRAND_ID, ideas)

    expect(sortNewestFirst([...getCards().values()]).map((card) => card.id)).toEqual(ids)
  })
})
