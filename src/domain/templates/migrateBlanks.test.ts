import { migrateBlanks } from './migrateBlanks'

const VERSION_1_CARD = {
  source: 'manual',
  templateId: 'hairdresser-before-after',
  hook: '[Number] hours ago, this was [the starting point].',
  script: '[Cut to the before]\nShe had [the problem]. [Smile]',
  caption: '[AD] Done in [number] hours.',
}

describe('migrateBlanks', () => {
  it.each([
    ['a card from a template', VERSION_1_CARD],
    ['a duplicate', { ...VERSION_1_CARD, source: 'duplicate', templateId: null }],
  ])('converts the blanks of %s and keeps its directions', (_description, card) => {
    expect(migrateBlanks(card)).toEqual({
      ...card,
      hook: '{Number} hours ago, this was {the starting point}.',
      script: '[Cut to the before]\nShe had {the problem}. [Smile]',
      caption: '[AD] Done in {number} hours.',
    })
  })

  it('converts blanks that the user typed into', () => {
    const card = { ...VERSION_1_CARD, hook: '[Three] hours ago, this was [box dye].' }

    expect(migrateBlanks(card)).toMatchObject({ hook: '{Three} hours ago, this was {box dye}.' })
  })

  it.each([
    ['a version 2 card', { ...VERSION_1_CARD, fitDurationSec: null }],
    ['a card without a template', { ...VERSION_1_CARD, templateId: null }],
    ['a generated card', { ...VERSION_1_CARD, source: 'ai' }],
    ['an invalid record', { hook: 7 }],
    ['null', null],
  ])('returns %s unchanged', (_description, record) => {
    expect(migrateBlanks(record)).toBe(record)
  })
})
