import { randomUUID } from 'node:crypto'

import { buildCard, buildGeneratedCard, buildPreview, buildSteps } from '@test/factories'

import { applyRevision, fillEmptyFields, findExceededLimit } from './revision'

describe('applyRevision', () => {
  it('keeps the id, status, dates and notes', () => {
    const fields = {
      id: randomUUID(),
      status: 'scheduled',
      scheduledAt: '2027-01-12T09:00:00.000Z',
      postAt: '2027-01-14T17:00:00.000Z',
      notes: 'Bring the ring light',
    } as const

    expect(applyRevision(buildCard(fields), buildPreview(), randomUUID)).toMatchObject(fields)
  })

  it('keeps the id and tick of an unchanged step that moved', () => {
    const card = buildCard({ steps: buildSteps(['Wide shot', 'Close-up'], 2) })

    const { steps } = applyRevision(
      card,
      buildPreview({ steps: ['Close-up', 'Result'] }),
      randomUUID,
    )

    expect(steps).toMatchObject([
      { id: card.steps[1]?.id, done: true, order: 0 },
      { text: 'Result', done: false, order: 1 },
    ])
  })

  it('gives a repeated step its own id', () => {
    const card = buildCard({ steps: buildSteps(['Close-up']) })

    const { steps } = applyRevision(
      card,
      buildPreview({ steps: ['Close-up', 'Close-up'] }),
      randomUUID,
    )

    expect(steps[0]?.id).not.toBe(steps[1]?.id)
  })

  it('moves an idea to scripted', () => {
    const card = buildCard({ status: 'idea', script: '' })

    expect(applyRevision(card, buildPreview(), randomUUID).status).toBe('scripted')
  })
})

describe('fillEmptyFields', () => {
  it('adds the script and keeps a hook that the user wrote', () => {
    const preview = buildPreview()

    const card = fillEmptyFields(
      buildCard({ hook: 'My own hook', script: '' }),
      preview,
      randomUUID,
    )

    expect(card).toMatchObject({ hook: 'My own hook', script: preview.script })
  })
})

describe('findExceededLimit', () => {
  it.each([
    ['title', { title: 'a'.repeat(121) }],
    ['hook', { hook: 'a'.repeat(151) }],
    ['caption', { caption: 'a'.repeat(2201) }],
    ['stepCount', { steps: Array(13).fill('Film it') }],
    ['step', { steps: ['a'.repeat(501)] }],
  ])('names the %s limit', (name, overrides) => {
    expect(findExceededLimit(buildGeneratedCard(overrides))?.name).toBe(name)
  })

  it('accepts a script of 2,000 code points', () => {
    expect(findExceededLimit(buildGeneratedCard({ script: '🎬'.repeat(2000) }))).toBeUndefined()
  })
})
