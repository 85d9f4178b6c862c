import { buildCard, buildSteps } from '@test/factories'

import { migrateCard } from './migrateCard'

describe('migrateCard', () => {
  it('converts the line breaks and bullets of Word in a version 1 card', () => {
    const record = {
      title: '',
      hook: '',
      script: 'Rinse.\v\uF0B7 Dry.',
      caption: '',
      steps: buildSteps(['\uF0B7 The tap']),
    }

    expect(migrateCard(record)).toMatchObject({
      script: 'Rinse.\n• Dry.',
      steps: [{ text: '• The tap' }],
    })
  })

  it.each([
    ['a version 2 card', buildCard()],
    ['an invalid record', { hook: 7 }],
    ['null', null],
  ])('returns %s unchanged', (_description, record) => {
    expect(migrateCard(record)).toBe(record)
  })
})
