import { findHashtags, splitHashtags } from './hashtagSyntax'

describe('findHashtags', () => {
  it.each([
    'Our #1 tip',
    'salon.example/#book',
    'https://salon.example/prices?day=1#colour',
    'Written in C#minor',
    'Chairs #1_2',
  ])('finds no hashtag in %j', (text) => {
    expect(findHashtags(text)).toEqual([])
  })

  it.each(['#col·lecció', '#ヘア〜カラー', '#ת״א', '#5tips'])('finds %s whole', (hashtag) => {
    expect(findHashtags(`New (${hashtag}).`)).toEqual([hashtag])
  })

  it('finds a hashtag directly after an emoji', () => {
    expect(findHashtags('Fresh ✂️#bob')).toEqual(['#bob'])
  })
})

describe('splitHashtags', () => {
  it('returns segments that concatenate to the text', () => {
    const text = 'Our #1 tip: salon.example/#book #hair#care today'

    expect(
      splitHashtags(text)
        .map((segment) => segment.text)
        .join(''),
    ).toBe(text)
  })
})
