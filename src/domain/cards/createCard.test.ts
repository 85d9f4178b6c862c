import { randomUUID } from 'node:crypto'

import { NOW } from '@test/clock'
import { BRAND_ID, buildCard, buildSteps } from '@test/factories'

import { createCard, createDuplicate } from './createCard'

describe('createCard', () => {
  it('starts a card without a script as an idea', () => {
    expect(createCard({ brandId: BRAND_ID, source: 'manual' }, NOW, randomUUID).status).toBe('idea')
  })
})

describe('createDuplicate', () => {
  const timestamp = '2027-01-05T09:00:00.000Z'
  const card = buildCard({
    title: 'Box dye',
    steps: buildSteps(['Before'], 1),
    status: 'published',
    favourite: true,
    scheduledAt: timestamp,
    reminderOffsetMin: 60,
    shotAt: timestamp,
    publishedAt: timestamp,
  })

  it('appends "(copy)" to the title', () => {
    expect(createDuplicate(card, NOW, randomUUID).title).toBe('Box dye (copy)')
  })

  it('copies the content', () => {
    const { brandId, hook, script, caption, hashtags } = card

    expect(createDuplicate(card, NOW, randomUUID)).toMatchObject({
      source: 'duplicate',
      steps: [{ text: 'Before' }],
      brandId,
      hook,
      script,
      caption,
      hashtags,
    })
  })

  it('copies the notes and the spare hooks', () => {
    const fields = { notes: 'Music: piano', spareHooks: ['Put the box down.'] }

    expect(createDuplicate({ ...card, ...fields }, NOW, randomUUID)).toMatchObject(fields)
  })

  it('copies no progress', () => {
    expect(createDuplicate(card, NOW, randomUUID)).toMatchObject({
      status: 'scripted',
      steps: [{ done: false }],
      favourite: false,
      scheduledAt: null,
      reminderOffsetMin: null,
      shotAt: null,
      publishedAt: null,
    })
  })

  it('leaves an empty title empty, so that the hook still names the card', () => {
    expect(createDuplicate({ ...card, title: '' }, NOW, randomUUID).title).toBe('')
  })
})
