import { randomUUID } from 'node:crypto'

import { buildCard, buildSteps } from '@test/factories'

import { findStructuredPaste, mergePastedCard } from './pasteIntoCard'

const PASTED_TEXT = 'Hook: Stop.\nBody: Rinse cool.'

describe('findStructuredPaste', () => {
  it.each([
    ['into an empty script', '', PASTED_TEXT],
    ['at the end', 'Hot water', `Hot water${PASTED_TEXT}`],
    ['at the start', 'Hot water', `${PASTED_TEXT}\nHot water`],
    ['between two lines', 'Hot\n\nwater', `Hot\n${PASTED_TEXT}\nwater`],
    ['over the whole script', 'Hot water', PASTED_TEXT],
  ])('finds text pasted %s', (_position, previousText, nextText) => {
    expect(findStructuredPaste(previousText, nextText)).toBe(PASTED_TEXT)
  })

  it('ignores pasted prose', () => {
    expect(findStructuredPaste('', 'Hot water lifts the cuticle.\nRinse cool.')).toBeNull()
  })

  it('ignores a keystroke in a labelled line', () => {
    expect(findStructuredPaste('Hook: Stp.', 'Hook: Stop.')).toBeNull()
  })
})

describe('mergePastedCard', () => {
  const content = {
    title: 'Cold rinse',
    hook: 'Stop.',
    steps: ['The tap'],
    script: 'Rinse cool for $& less.',
    caption: 'Try it.',
    hashtags: ['#Hair', '#rinse'],
    notes: 'Music: piano',
  }

  it('fills the empty fields', () => {
    const card = buildCard({
      title: '',
      hook: '',
      steps: [],
      script: PASTED_TEXT,
      caption: '',
      hashtags: [],
    })

    expect(mergePastedCard(card, PASTED_TEXT, content, randomUUID)).toMatchObject({
      ...content,
      steps: [{ text: 'The tap' }],
    })
  })

  it('adds the spare hooks that the card does not have', () => {
    const card = buildCard({ script: PASTED_TEXT, spareHooks: ['Wait.', 'Look.'] })
    const pastedCard = { ...content, spareHooks: ['Look.', 'Why?'] }

    const { spareHooks } = mergePastedCard(card, PASTED_TEXT, pastedCard, randomUUID)

    expect(spareHooks).toEqual(['Wait.', 'Look.', 'Why?'])
  })

  it('does not add the card’s hook as a spare hook', () => {
    const card = buildCard({ script: PASTED_TEXT, hook: 'Look.' })
    const pastedCard = { ...content, spareHooks: ['Look.', 'Why?'] }

    const { spareHooks } = mergePastedCard(card, PASTED_TEXT, pastedCard, randomUUID)

    expect(spareHooks).toEqual(['Why?'])
  })

  it('adds to the fields that have text', () => {
    const card = buildCard({
      title: 'Box dye',
      hook: 'Wait.',
      steps: buildSteps(['Before']),
      script: `Hello.\n${PASTED_TEXT}`,
      caption: 'Book now.',
      hashtags: ['#hair'],
    })

    expect(mergePastedCard(card, PASTED_TEXT, content, randomUUID)).toMatchObject({
      title: 'Box dye',
      hook: 'Wait.',
      steps: [{ text: 'Before' }, { text: 'The tap', order: 1 }],
      script: 'Hello.\nStop.\n\nRinse cool for $& less.',
      caption: 'Book now.\n\nTry it.',
      hashtags: ['#hair', '#rinse'],
      notes: 'Cold rinse\n\nMusic: piano',
    })
  })
})
