import { BRAND_ID, buildBrand, buildCard } from '@test/factories'

import { deleteBrand, useBrandStore } from './brandStore'
import { getCards, useCardStore } from './cardStore'
import { deleteCardWithUndo, UNDO_TIMEOUT_MS, undoCardDeletions } from './cardUndoStore'
import { putRecords } from './records'

const firstCard = buildCard()
const secondCard = buildCard()

beforeEach(() => {
  putRecords(useBrandStore, [buildBrand()])
  putRecords(useCardStore, [firstCard, secondCard])
})

describe('undoCardDeletions', () => {
  it('restores every card of several quick deletions', () => {
    deleteCardWithUndo(firstCard.id)
    jest.advanceTimersByTime(UNDO_TIMEOUT_MS - 1)
    deleteCardWithUndo(secondCard.id)

    undoCardDeletions()

    expect([...getCards().values()]).toEqual([firstCard, secondCard])
  })

  it('does not restore a card whose timeout ended before the next deletion', () => {
    deleteCardWithUndo(firstCard.id)
    jest.advanceTimersByTime(UNDO_TIMEOUT_MS)
    deleteCardWithUndo(secondCard.id)

    undoCardDeletions()

    expect([...getCards().values()]).toEqual([secondCard])
  })

  it('does not restore a card whose brand was deleted since', () => {
    deleteCardWithUndo(firstCard.id)
    deleteBrand(BRAND_ID)

    undoCardDeletions()

    expect(getCards().size).toBe(0)
  })
})
