import { addDays } from 'date-fns/addDays'
import fc from 'fast-check'

import { CARD_STATUSES, type VideoCard } from '@/domain/cards/card'
import { scheduleCard, setStatus } from '@/domain/cards/status'
import { removeStep } from '@/domain/cards/steps'
import { NOW } from '@test/clock'
import { buildBrand, buildCard, buildClip, buildSteps } from '@test/factories'

import { useBrandStore } from './brandStore'
import { deleteCards, getCards, updateCards, useCardStore } from './cardStore'
import { useClipStore } from './clipStore'
import { indexById, putRecords, removeRecords } from './records'
import { runUndoable, UNDO_TIMEOUT_MS, undoLatest, useUndoStore } from './undoStore'

const brand = buildBrand()
const cards = Array.from({ length: 4 }, () => buildCard())
const clips = cards.map((card) => buildClip(card.id))

/** `variant` selects the step, hashtag, status or date that an action uses. */
const ACTIONS: Record<string, (cardIds: string[], variant: number) => void> = {
  deleteCards: (cardIds) => deleteCards(({ id }) => cardIds.includes(id)),
  removeClips: (cardIds) => removeRecords(useClipStore, ({ cardId }) => cardIds.includes(cardId)),
  removeStep: (cardIds, variant) =>
    updateCards(cardIds, (card) => removeStep(card, card.steps[variant % 3]?.id ?? '')),
  removeHashtag: (cardIds, variant) =>
    updateCards(cardIds, (card) => ({
      ...card,
      hashtags: card.hashtags.toSpliced(variant % 2, 1),
    })),
  setStatus: (cardIds, variant) =>
    updateCards(cardIds, (card, now) => setStatus(card, CARD_STATUSES[variant], now)),
  rewrite: (cardIds, variant) =>
    updateCards(cardIds, (card) => ({ ...card, script: `${variant}`, steps: buildSteps(['New']) })),
  plan: (cardIds, variant) => {
    updateCards(cardIds, (card) => scheduleCard(card, addDays(NOW, variant), 60))
    putRecords(useBrandStore, [{ ...brand, updatedAt: new Date().toISOString() }])
  },
}

const actionArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(ACTIONS)),
  cardIds: fc.subarray(
    cards.map(({ id }) => id),
    { minLength: 1 },
  ),
  variant: fc.nat({ max: CARD_STATUSES.length - 1 }),
  isGrouped: fc.boolean(),
})
const sequenceArbitrary = fc.array(actionArbitrary, { maxLength: 20 })

function seedStores() {
  useBrandStore.setState(indexById([brand]), true)
  useCardStore.setState(indexById(cards), true)
  useClipStore.setState(indexById(clips), true)
}

function runAction({ name, cardIds, variant, isGrouped }) {
  const label = isGrouped ? { singular: name, plural: name } : name
  runUndoable(label, () => ACTIONS[name](cardIds, variant))
  jest.advanceTimersByTime(UNDO_TIMEOUT_MS / 25)
}

function undoAll() {
  while (useUndoStore.getState().entries.length > 0) undoLatest()
}

function appendNote(card: VideoCard) {
  return { ...card, notes: `${card.notes}+` }
}

describe('Undo after any sequence of actions', () => {
  it('restores every record', () => {
    fc.assert(
      fc.property(sequenceArbitrary, (actions) => {
        seedStores()
        actions.forEach(runAction)

        undoAll()

        expect(useBrandStore.getState()).toEqual(indexById([brand]))
        expect(useCardStore.getState()).toEqual(indexById(cards))
        expect(useClipStore.getState()).toEqual(indexById(clips))
      }),
    )
  })

  it('keeps the edits made between the actions', () => {
    fc.assert(
      fc.property(sequenceArbitrary, (actions) => {
        seedStores()
        const expectedNotes = new Map<string, string>()
        for (const action of actions) {
          runAction(action)
          updateCards(getCards().keys(), appendNote)
          getCards().forEach(({ id, notes }) => expectedNotes.set(id, notes))
        }

        undoAll()

        for (const card of cards) {
          const notes = expectedNotes.get(card.id) ?? ''
          const { textEditedAt, updatedAt } = getCards().get(card.id)
          expect(getCards().get(card.id)).toEqual({ ...card, notes, textEditedAt, updatedAt })
        }
      }),
    )
  })
})
