import { toggleFavourite } from '@/domain/cards/editing'
import { sortNewestFirst } from '@/domain/cards/sorting'
import { NOW } from '@test/clock'
import { BRAND_ID, buildCard, buildClip, buildSecondBrand } from '@test/factories'

import {
  addCard,
  addCards,
  discardCardIfEmpty,
  discardEmptyCards,
  duplicateCard,
  getCards,
  setCardFields,
  updateCard,
  updateCards,
  useCardStore,
} from './cardStore'
import { useClipStore } from './clipStore'
import { listRecords, putRecords } from './records'

describe('addCards', () => {
  it('keeps the input order in a list that is sorted newest first', () => {
    const ids = ['b', 'c', 'a']

    addCards(ids.map((id) => ({ id, brandId: BRAND_ID, source: 'manual' })))

    expect(sortNewestFirst(listRecords(useCardStore)).map((card) => card.id)).toEqual(ids)
  })
})

describe('setCardFields', () => {
  it('sets updatedAt', () => {
    const card = buildCard()
    putRecords(useCardStore, [card])

    setCardFields(card.id, { title: 'Box dye' })

    expect(getCards().get(card.id)?.updatedAt).toBe(NOW.toISOString())
  })

  it('sets textEditedAt when the text changes', () => {
    const card = buildCard()
    putRecords(useCardStore, [card])

    setCardFields(card.id, { title: 'Box dye' })

    expect(getCards().get(card.id)?.textEditedAt).toBe(NOW.toISOString())
  })

  it('keeps textEditedAt when another field changes', () => {
    const card = buildCard({ textEditedAt: '2027-01-04T09:00:00.000Z' })
    putRecords(useCardStore, [card])

    setCardFields(card.id, { brandId: buildSecondBrand().id })

    expect(getCards().get(card.id)?.textEditedAt).toBe(card.textEditedAt)
  })

  it('ignores a deleted card', () => {
    setCardFields(buildCard().id, { title: 'Box dye' })

    expect(getCards().size).toBe(0)
  })
})

describe('updateCards', () => {
  it('changes many cards in one store update', () => {
    putRecords(useCardStore, [buildCard(), buildCard(), buildCard()])
    const listener = jest.fn()
    const unsubscribe = useCardStore.subscribe(listener)

    updateCards(getCards().keys(), toggleFavourite)
    unsubscribe()

    expect(listener).toHaveBeenCalledTimes(1)
  })
})

describe('discardCardIfEmpty', () => {
  it('discards the duplicate of an empty card', () => {
    const card = addCard({ brandId: BRAND_ID, source: 'manual' })

    discardCardIfEmpty(duplicateCard(card).id)

    expect([...getCards().keys()]).toEqual([card.id])
  })

  it('keeps an empty card that was created for a date', () => {
    const card = addCard({ brandId: BRAND_ID, source: 'manual' })
    updateCard(card.id, () => ({ ...card, scheduledAt: '2027-01-12T15:30:00.000Z' }))

    discardCardIfEmpty(card.id)

    expect(getCards().has(card.id)).toBe(true)
  })

  it('keeps an empty card that has a clip', () => {
    const card = addCard({ brandId: BRAND_ID, source: 'manual' })
    putRecords(useClipStore, [buildClip(card.id)])

    discardCardIfEmpty(card.id)

    expect(getCards().has(card.id)).toBe(true)
  })
})

describe('discardEmptyCards', () => {
  it('discards only the cards without content', () => {
    const card = buildCard({ source: 'manual' })
    putRecords(useCardStore, [card])
    addCard({ brandId: BRAND_ID, source: 'manual' })

    discardEmptyCards()

    expect([...getCards().keys()]).toEqual([card.id])
  })
})
