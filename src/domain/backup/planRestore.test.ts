import { buildBrand, buildCard, buildClip, buildCollections, buildMessage } from '@test/factories'

import type { Collections } from './backup'
import { planRestore } from './planRestore'

const olderCard = buildCard({ title: 'Older', updatedAt: '2027-01-04T09:00:00.000Z' })
const newerCard = { ...olderCard, title: 'Newer', updatedAt: '2027-01-05T09:00:00.000Z' }

function planChanges(backup: Partial<Collections>, local: Partial<Collections> = {}) {
  return planRestore(buildCollections(backup), buildCollections(local))
}

describe('planRestore', () => {
  it('adds a record that is not on the phone', () => {
    expect(planChanges({ cards: [olderCard] }).cards).toEqual([olderCard])
  })

  it('replaces a local card that has an earlier updatedAt', () => {
    expect(planChanges({ cards: [newerCard] }, { cards: [olderCard] }).cards).toEqual([newerCard])
  })

  it('keeps a local card that has a later updatedAt', () => {
    expect(planChanges({ cards: [olderCard] }, { cards: [newerCard] }).cards).toEqual([])
  })

  it('keeps a local card that has the same updatedAt', () => {
    const localCard = { ...olderCard, title: 'Local' }

    expect(planChanges({ cards: [olderCard] }, { cards: [localCard] }).cards).toEqual([])
  })

  it('replaces a local brand that has an earlier updatedAt', () => {
    const brand = buildBrand({ name: 'Studio Sole', updatedAt: '2027-01-05T09:00:00.000Z' })

    expect(planChanges({ brands: [brand] }).brands).toEqual([brand])
  })

  it('keeps a local message with the same id', () => {
    const message = buildMessage()
    const backup = { messages: [{ ...message, text: 'Edited' }] }

    expect(planChanges(backup, { messages: [message] }).messages).toEqual([])
  })

  it('selects the later record when the backup repeats an id', () => {
    expect(planChanges({ cards: [newerCard, olderCard] }).cards).toEqual([newerCard])
  })

  it('marks a message that was being sent as interrupted', () => {
    const { messages } = planChanges({ messages: [buildMessage({ status: 'sending' })] })

    expect(messages).toMatchObject([{ status: 'failed', failure: { reason: 'interrupted' } }])
  })

  it('skips a clip whose video is not in the photo library', () => {
    const savedClip = buildClip(olderCard.id)
    const unsavedClip = buildClip(olderCard.id, { assetId: null })

    expect(planChanges({ clips: [savedClip, unsavedClip] }).clips).toEqual([savedClip])
  })
})
