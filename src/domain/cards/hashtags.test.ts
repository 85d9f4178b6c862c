import { addHashtags, parseHashtags } from './hashtags'

describe('parseHashtags', () => {
  it.each([
    ['spaces', 'hair  colour'],
    ['leading #', '#hair ##colour'],
    ['# alone as separator', '#hair#colour'],
    ['commas', 'hair, colour,'],
    ['lines', 'hair\r\ncolour\n'],
    ['full-width separators', 'hair、colour，'],
    ['full-width #', '＃hair ＃colour'],
    ['a label', 'Hashtags: #hair #colour'],
    ['a label and no #', 'Hashtags: hair, colour'],
    ['item numbers', '1. #hair\n2. #colour'],
    ['item numbers and no #', '1. hair\n2. colour'],
    ['emoji', '✨ #hair #️⃣ #colour'],
    ['a mention', '#hair @studio #colour'],
    ['a Markdown link', '[#hair](https://social.example/tags/hair#top) **#colour**'],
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

  it.each([', ', ' | ', '/', '\n'])('joins the words of phrases separated by %j', (separator) => {
    expect(parseHashtags(`hair care${separator}curly hair`)).toEqual(['#haircare', '#curlyhair'])
  })

  it.each(['#col·lecció', '#メ〜テレ', '#מ״כ'])('keeps the spelling of %s', (hashtag) => {
    expect(parseHashtags(hashtag)).toEqual([hashtag])
  })

  it('removes the punctuation inside a marked hashtag', () => {
    expect(parseHashtags('#self-care #mother’sday')).toEqual(['#selfcare', '#mothersday'])
  })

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

  it('accepts all 20 hashtags of a numbered list', () => {
    const hashtags = Array.from({ length: 20 }, (_, index) => `#tag${index}`)
    const text = hashtags.map((hashtag, index) => `${index + 1}. ${hashtag}`).join('\n')

    expect(addHashtags([], text)).toEqual({ hashtags, rejected: [] })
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
