import { getExcerpts } from './excerpts'

describe('getExcerpts', () => {
  it('returns short texts whole', () => {
    const texts = { local: 'Rinse cool.', backup: '' }

    expect(getExcerpts(texts)).toEqual(texts)
  })

  it('starts shortly before a difference that is far into the texts', () => {
    const prefix = 'a'.repeat(1000)

    expect(getExcerpts({ local: `${prefix}cool`, backup: `${prefix}warm` })).toEqual({
      local: `…${'a'.repeat(40)}cool`,
      backup: `…${'a'.repeat(40)}warm`,
    })
  })

  it('shortens a long text without splitting a surrogate pair', () => {
    expect(getExcerpts({ local: '', backup: '🎬'.repeat(300) }).backup).toBe(`${'🎬'.repeat(200)}…`)
  })
})
