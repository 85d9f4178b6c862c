import { SECTORS } from '@/domain/brands/brand'

import { getSectorTemplates } from './catalog'
import { migrateBlanks } from './migrateBlanks'

const VERSION_1_CARD = {
  source: 'manual',
  templateId: 'hairdresser-before-after',
  hook: '[Number] hours ago, this was [the starting point].',
  script: '',
  caption: '',
}
const DUPLICATE_FIELDS = { source: 'duplicate', templateId: null }

function replaceBraces(text: string) {
  return text.replaceAll('{', '[').replaceAll('}', ']')
}

describe('migrateBlanks', () => {
  it.each([
    ['an unedited card', {}],
    ['a duplicate', DUPLICATE_FIELDS],
  ])('converts %s of every template to its current outline', (_description, fields) => {
    for (const { id, outline } of SECTORS.flatMap(getSectorTemplates)) {
      const { hook, script, caption } = outline
      const card = {
        source: 'manual',
        templateId: id,
        hook: replaceBraces(hook),
        script: replaceBraces(script),
        caption: replaceBraces(caption),
        ...fields,
      }

      expect(migrateBlanks(card)).toMatchObject({ hook, script, caption })
    }
  })

  it('converts the remaining blank of a partly filled line', () => {
    const card = { ...VERSION_1_CARD, hook: 'Three hours ago, this was [the starting point].' }

    expect(migrateBlanks(card)).toMatchObject({
      hook: 'Three hours ago, this was {the starting point}.',
    })
  })

  it.each([
    ['where the template had a blank', '[Hold up 3 fingers] hours ago, this was [show it].'],
    ['with the same text as a blank', 'Look at this. [the starting point]'],
  ])('keeps a direction that the user wrote %s', (_description, hook) => {
    expect(migrateBlanks({ ...VERSION_1_CARD, hook })).toMatchObject({ hook })
  })

  it.each([
    ['a card without a template', { ...VERSION_1_CARD, templateId: null }],
    ['a generated card', { ...VERSION_1_CARD, source: 'ai' }],
    [
      'a duplicate of a card without a template',
      { ...VERSION_1_CARD, ...DUPLICATE_FIELDS, hook: '[before] Dull. [after] Bright.' },
    ],
    ['an invalid record', { hook: 7 }],
  ])('returns %s unchanged', (_description, record) => {
    expect(migrateBlanks(record)).toBe(record)
  })
})
