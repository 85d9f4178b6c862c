import { addHashtags, parseHashtags } from './hashtags'

describe('parseHashtags', () => {
  it.each([
    ['spaces', 'hair  colour'],
    ['leading #', '#hair ##colour'],
    ['# alone as separator', '#hair#colour'],
    ['commas', 'hair, colour,'],
    ['lines', 'hair\r\ncolour\n'],
    ['full-width separators', '＃hair、colour，'],
    ['punctuation', '"hair" - (colour).'],
    ['invisible characters', '\uFEFFhair\u00A0\u200Ecolour\u200B'],
  ])('reads text with %s', (_description, text) => {
    expect(parseHashtags(text)).toEqual(['#hair', '#colour'])
  })

  it.each(['#perché', '#美容室', '#ทำสีผม', '#बालों', '#شعر', '#می\u200Cخواهم', '#tip_2', '#💇🏽‍♀️'])(
    'keeps %s unchanged',
    (hashtag) => {
      expect(parseHashtags(hashtag)).toEqual([hashtag])
    },
  )

  it('returns nothing for separators alone', () => {
    expect(parseHashtags(' #, # ')).toEqual([])
  })
})

describe('addHashtags', () => {
  it('merges hashtags that differ in case into the first spelling', () => {
    expect(addHashtags(['#HairTips'], 'hairtips new NEW').hashtags).toEqual(['#HairTips', '#new'])
  })

  it('merges the composed and decomposed form of an accent', () => {
    expect(addHashtags(['#caf\u00E9'], 'cafe\u0301').hashtags).toEqual(['#caf\u00E9'])
  })

  it('rejects the hashtags past the 30th', () => {
    const currentHashtags = Array.from({ length: 29 }, (_, index) => `#tag${index}`)

    expect(addHashtags(currentHashtags, 'last extra tag0')).toEqual({
      hashtags: [...currentHashtags, '#last'],
      rejected: [{ hashtag: '#extra', reason: 'tooMany' }],
    })
  })

  it('rejects a hashtag longer than 100 characters instead of truncating it', () => {
    const hashtag = `#${'a'.repeat(100)}`

    expect(addHashtags([], hashtag)).toEqual({
      hashtags: [],
      rejected: [{ hashtag, reason: 'tooLong' }],
    })
  })
})
