import { SECTORS } from '@/domain/brands/brand'
import { CARD_LIMITS } from '@/domain/cards/card'
import { parseHashtags } from '@/domain/cards/hashtags'
import { splitMarks } from '@/domain/script/blanks'

import { findTemplate, getSectorTemplates } from './catalog'

const TEMPLATES = SECTORS.flatMap(getSectorTemplates)

describe('getSectorTemplates', () => {
  it.each(SECTORS)('returns one free template and then five Pro templates for %s', (sector) => {
    const proOnlyFlags = getSectorTemplates(sector).map((template) => template.proOnly)

    expect(proOnlyFlags).toEqual([false, true, true, true, true, true])
  })
})

describe('findTemplate', () => {
  it('finds every template by its id', () => {
    expect(TEMPLATES.map(({ id }) => findTemplate(id))).toEqual(TEMPLATES)
  })

  it.each([null, 'unknown-template'])('returns undefined for %j', (id) => {
    expect(findTemplate(id)).toBeUndefined()
  })
})

describe('every template', () => {
  it('has an id that the server accepts', () => {
    for (const { id } of TEMPLATES) expect(id).toMatch(/^[a-z-]{1,80}$/)
  })

  it('has a hook within the card limit', () => {
    for (const { outline } of TEMPLATES) {
      expect(outline.hook.length).toBeLessThanOrEqual(CARD_LIMITS.hook)
    }
  })

  it('has hashtags that the editor would store unchanged', () => {
    for (const { outline } of TEMPLATES) {
      expect(parseHashtags(outline.hashtags.join(' '))).toEqual(outline.hashtags)
    }
  })

  it('closes each bracket of its outline', () => {
    const texts = TEMPLATES.flatMap(({ outline }) => [
      outline.hook,
      outline.script,
      outline.caption,
    ])

    const speech = texts.flatMap(splitMarks).filter(({ kind }) => kind === 'speech')

    for (const { text } of speech) expect(text).not.toMatch(/[[\]{}]/)
  })

  it('uses square brackets only for a direction on its own line of the script', () => {
    for (const { outline } of TEMPLATES) {
      const speech = outline.script.replace(/^\[.*\]$/gm, '')

      expect(outline.hook + speech + outline.caption).not.toContain('[')
    }
  })

  it('has an example hook without blanks', () => {
    for (const { exampleHook } of TEMPLATES) expect(exampleHook).toMatch(/^[^[{]+$/)
  })

  it('has a prompt without blanks', () => {
    for (const { promptSeed } of TEMPLATES) expect(promptSeed).not.toMatch(/[[{]/)
  })
})
