import { BRAND_ID, buildBrand, buildCard, buildClip } from '@test/factories'

import { deleteBrand, useBrandStore } from './brandStore'
import { deleteCards, duplicateCard, getCards, setCardFields, useCardStore } from './cardStore'
import { useClipStore } from './clipStore'
import { putRecords } from './records'
import {
  listRestorableClips,
  runUndoable,
  selectUndoMessage,
  UNDO_TIMEOUT_MS,
  undoLatest,
  useUndoStore,
} from './undoStore'

const firstCard = buildCard()
const secondCard = buildCard()
const clip = buildClip(firstCard.id)

function deleteCard(cardId: string) {
  const label = { singular: 'Card deleted', plural: 'cards deleted' }
  runUndoable(label, () => deleteCards(({ id }) => id === cardId))
}

function renameCard(cardId: string) {
  runUndoable('Card renamed', () => setCardFields(cardId, { title: 'Renamed' }))
}

function getMessage() {
  return selectUndoMessage(useUndoStore.getState())
}

beforeEach(() => {
  putRecords(useBrandStore, [buildBrand()])
  putRecords(useCardStore, [firstCard, secondCard])
  putRecords(useClipStore, [clip])
})

describe('runUndoable', () => {
  it('offers nothing for an action that changes nothing', () => {
    deleteCard('unknown')

    expect(getMessage()).toBeNull()
  })

  it('counts consecutive actions with the same plural', () => {
    deleteCard(firstCard.id)
    deleteCard(secondCard.id)

    expect(getMessage()).toBe('2 cards deleted')
  })
})

describe('undoLatest', () => {
  it('restores every card of several quick deletions', () => {
    deleteCard(firstCard.id)
    jest.advanceTimersByTime(UNDO_TIMEOUT_MS - 1)
    deleteCard(secondCard.id)
    jest.advanceTimersByTime(UNDO_TIMEOUT_MS - 1)

    undoLatest()

    expect(new Set(getCards().values())).toEqual(new Set([firstCard, secondCard]))
  })

  it('does not restore a card whose timeout ended before the next deletion', () => {
    deleteCard(firstCard.id)
    jest.advanceTimersByTime(UNDO_TIMEOUT_MS)
    deleteCard(secondCard.id)

    undoLatest()

    expect([...getCards().values()]).toEqual([secondCard])
  })

  it('offers the previous action for a whole timeout', () => {
    deleteCard(firstCard.id)
    renameCard(secondCard.id)
    jest.advanceTimersByTime(UNDO_TIMEOUT_MS - 1)

    undoLatest()
    jest.advanceTimersByTime(UNDO_TIMEOUT_MS - 1)

    expect(getMessage()).toBe('Card deleted')
  })

  it('restores neither a card nor its clips when the brand was deleted since', () => {
    deleteCard(firstCard.id)
    deleteBrand(BRAND_ID)

    undoLatest()

    expect([getCards().size, useClipStore.getState().size]).toEqual([0, 0])
  })

  it('does not restore a changed card that was deleted since', () => {
    renameCard(firstCard.id)
    deleteCards(() => true)

    undoLatest()

    expect(getCards().size).toBe(0)
  })

  it('keeps an added card that was edited since', () => {
    runUndoable('Card duplicated', () => duplicateCard(firstCard))
    for (const cardId of getCards().keys()) setCardFields(cardId, { caption: 'Edited' })

    undoLatest()

    expect(getCards().size).toBe(3)
  })
})

describe('listRestorableClips', () => {
  it('returns the clips of a deleted card', () => {
    deleteCard(firstCard.id)

    expect(listRestorableClips()).toEqual([clip])
  })

  it('returns no clip after the timeout', () => {
    deleteCard(firstCard.id)

    jest.advanceTimersByTime(UNDO_TIMEOUT_MS)

    expect(listRestorableClips()).toEqual([])
  })
})
