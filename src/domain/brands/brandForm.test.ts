import { buildBrand } from '@test/factories'

import { brandFormSchema, convertToFormValues, type BrandFormValues } from './brandForm'

function parseForm(overrides: Partial<BrandFormValues>) {
  return brandFormSchema.safeParse({ ...convertToFormValues(buildBrand()), ...overrides })
}

function getInvalidFields(overrides: Partial<BrandFormValues>) {
  return parseForm(overrides).error?.issues.map((issue) => issue.path[0]) ?? []
}

describe('brandFormSchema', () => {
  it.each(['name', 'description'])('rejects a %s of only whitespace', (field) => {
    expect(getInvalidFields({ [field]: ' \n ' })).toEqual([field])
  })

  it('accepts an empty audience', () => {
    expect(getInvalidFields({ audience: '' })).toEqual([])
  })

  describe.each([
    ['name', 80],
    ['description', 500],
    ['audience', 300],
    ['customTone', 60],
  ])('%s', (field, limit) => {
    const customTone = { toneChoice: 'custom', customTone: 'Dry' } as const

    it(`accepts ${limit} code points`, () => {
      expect(getInvalidFields({ ...customTone, [field]: '💇'.repeat(limit) })).toEqual([])
    })

    it(`rejects ${limit + 1} code points`, () => {
      expect(getInvalidFields({ ...customTone, [field]: 'a'.repeat(limit + 1) })).toEqual([field])
    })
  })

  it('trims text', () => {
    expect(parseForm({ name: ' Studio Luna ' }).data?.name).toBe('Studio Luna')
  })

  it('reports an empty custom tone together with other errors', () => {
    expect(getInvalidFields({ name: '', toneChoice: 'custom' })).toEqual(['name', 'customTone'])
  })

  it('returns customTone as the tone when toneChoice is custom', () => {
    expect(parseForm({ toneChoice: 'custom', customTone: 'Dry ' }).data?.tone).toBe('Dry')
  })

  it('ignores an invalid customTone when toneChoice is a preset', () => {
    expect(parseForm({ toneChoice: 'expert', customTone: 'a'.repeat(61) }).data?.tone).toBe(
      'expert',
    )
  })
})

describe('convertToFormValues', () => {
  it('selects custom for a tone that is not a preset', () => {
    expect(convertToFormValues(buildBrand({ tone: 'Dry' }))).toMatchObject({
      toneChoice: 'custom',
      customTone: 'Dry',
    })
  })
})
