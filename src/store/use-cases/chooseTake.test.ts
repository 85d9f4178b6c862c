import { getCardTakes } from '@/domain/clips/takes'
import { useCardStore } from '@/store/state/cardStore'
import { useClipStore } from '@/store/state/clipStore'
import { listRecords, putRecords } from '@/store/state/records'
import { undoLatest } from '@/store/state/undoStore'
import { buildCard, buildClipSequence } from '@test/factories'

import { removeTake } from './chooseTake'

const card = buildCard()
const clips = buildClipSequence(card.id, [{}, {}, {}, {}])

function getTakeNumbers() {
  return getCardTakes(card, listRecords(useClipStore)).map(({ takeNumber }) => takeNumber)
}

describe('removeTake', () => {
  beforeEach(() => {
    putRecords(useCardStore, [card])
    putRecords(useClipStore, clips)
    for (const clip of clips.slice(1, 3)) removeTake(clip, { shouldResetStatus: false })
  })

  it('keeps the numbers of the other takes', () => {
    expect(getTakeNumbers()).toEqual([1, 4])
  })

  it('restores the numbers of the removed takes on Undo', () => {
    undoLatest()

    expect(getTakeNumbers()).toEqual([1, 2, 3, 4])
  })
})
