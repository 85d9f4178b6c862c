import { randomUUID } from 'node:crypto'

import { createRecoveredBrands, RECOVERED_BRAND_NAME } from '@/domain/brands/recoveredBrand'
import {
  BRAND_ID,
  buildBrand,
  buildCard,
  buildClip,
  buildCollections,
  buildMessage,
  buildReply,
} from '@test/factories'

import type { Collections } from './backup'
import { planRestore } from './planRestore'

const MONDAY = '2027-01-04T09:00:00.000Z'
const TUESDAY = '2027-01-05T09:00:00.000Z'
const WEDNESDAY = '2027-01-06T09:00:00.000Z'

const card = buildCard({ script: 'Original', updatedAt: MONDAY })
const rewrittenCard = { ...card, script: 'Rewrite', textEditedAt: TUESDAY, updatedAt: TUESDAY }
const starredCard = { ...card, favourite: true, updatedAt: WEDNESDAY }

function createPlan(
  backup: Partial<Collections>,
  local: Partial<Collections> = {},
  choices = new Map(),
) {
  return planRestore(buildCollections(backup), buildCollections(local), {
    choices,
    createId: randomUUID,
  })
}

describe('a card', () => {
  it('is added when the phone lacks it', () => {
    expect(createPlan({ cards: [card] }).changes.cards).toEqual([card])
  })

  it('replaces a local version with an earlier updatedAt', () => {
    expect(createPlan({ cards: [starredCard] }, { cards: [card] }).changes.cards).toEqual([
      starredCard,
    ])
  })

  it('does not replace a local version with a later updatedAt', () => {
    expect(createPlan({ cards: [card] }, { cards: [starredCard] }).changes.cards).toEqual([])
  })

  it('is restored in its later version when the backup repeats its id', () => {
    expect(createPlan({ cards: [starredCard, card] }).changes.cards).toEqual([starredCard])
  })

  it('is no conflict when the newer version only fills an empty field', () => {
    const annotatedCard = { ...card, notes: 'Bring a towel', updatedAt: TUESDAY }

    expect(createPlan({ cards: [card] }, { cards: [annotatedCard] }).conflicts).toEqual([])
  })
})

describe('a card whose text differs', () => {
  const backup = { cards: [starredCard] }
  const local = { cards: [rewrittenCard] }

  it('is a conflict that names the field', () => {
    expect(createPlan(backup, local).conflicts).toEqual([
      {
        id: card.id,
        title: card.title,
        newerSide: 'local',
        differences: [{ label: 'Script', local: 'Rewrite', backup: 'Original' }],
      },
    ])
  })

  it('gets the later text and the later favourite', () => {
    expect(createPlan(backup, local).changes.cards).toMatchObject([
      { script: 'Rewrite', favourite: true },
    ])
  })

  it('keeps the older text in an archived copy without dates', () => {
    const dates = { scheduledAt: MONDAY, shotAt: MONDAY, postAt: MONDAY, publishedAt: MONDAY }

    const { archivedCopies } = createPlan({ cards: [{ ...card, ...dates }] }, local)

    expect(archivedCopies).toMatchObject([
      {
        title: `${card.title} (older version)`,
        script: 'Original',
        status: 'archived',
        scheduledAt: null,
        shotAt: null,
        postAt: null,
        publishedAt: null,
      },
    ])
  })

  it.each([
    ['local', 'Rewrite'],
    ['backup', 'Original'],
  ])('keeps only the %s text when that is the choice', (choice, script) => {
    expect(createPlan(backup, local, new Map([[card.id, choice]]))).toMatchObject({
      changes: { cards: [{ script }] },
      archivedCopies: [],
    })
  })

  it('gets no second copy when the backup already holds one', () => {
    const { archivedCopies } = createPlan(backup, local)

    const plan = createPlan({ cards: [rewrittenCard, ...archivedCopies] }, backup)

    expect(plan.archivedCopies).toEqual([])
  })
})

describe('a brand', () => {
  const editedBrand = buildBrand({ audience: 'Students', updatedAt: TUESDAY })

  it('replaces a local version with an earlier updatedAt', () => {
    expect(createPlan({ brands: [editedBrand] }).changes.brands).toEqual([editedBrand])
  })

  it('keeps its older text in the notes of an archived card', () => {
    expect(createPlan({ brands: [editedBrand] }).archivedCopies).toMatchObject([
      { status: 'archived', notes: expect.stringContaining('Who it’s for: Busy women nearby') },
    ])
  })

  it('gets a placeholder when neither side has it', () => {
    const { changes } = createPlan({ brands: [], cards: [card] }, { brands: [] })

    expect(changes.brands).toMatchObject([{ id: BRAND_ID, name: RECOVERED_BRAND_NAME }])
  })

  it('replaces its placeholder without a conflict', () => {
    expect(createPlan({}, { brands: createRecoveredBrands([card]) })).toMatchObject({
      changes: { brands: [buildBrand()] },
      conflicts: [],
    })
  })
})

describe('a message', () => {
  const answeredPrompt = buildMessage({ status: 'sent' })
  const failedPrompt = { ...answeredPrompt, status: 'failed', failure: { reason: 'timeout' } }

  it('replaces a failed local prompt when it was answered', () => {
    const { changes } = createPlan({ messages: [answeredPrompt] }, { messages: [failedPrompt] })

    expect(changes.messages).toEqual([answeredPrompt])
  })

  it('does not replace an answered local prompt', () => {
    const { changes } = createPlan({ messages: [failedPrompt] }, { messages: [answeredPrompt] })

    expect(changes.messages).toEqual([])
  })

  it('lists the previews that either side saved', () => {
    const reply = buildReply({ cardIds: [randomUUID()] })

    const { changes } = createPlan(
      { messages: [{ ...reply, cardIds: [card.id] }] },
      { messages: [reply] },
    )

    expect(changes.messages).toMatchObject([{ cardIds: [...reply.cardIds, card.id] }])
  })

  it('is marked as interrupted when it was being sent', () => {
    const { changes } = createPlan({ messages: [buildMessage({ status: 'sending' })] })

    expect(changes.messages).toMatchObject([
      { status: 'failed', failure: { reason: 'interrupted' } },
    ])
  })
})

describe('a clip', () => {
  it('is skipped when its video is not in the photo library', () => {
    const savedClip = buildClip(card.id)
    const clips = [savedClip, buildClip(card.id, { state: 'kept' })]

    expect(createPlan({ cards: [card], clips }).changes.clips).toEqual([savedClip])
  })

  it('is skipped when neither side has its card', () => {
    expect(createPlan({ clips: [buildClip(card.id)] }).changes.clips).toEqual([])
  })
})
