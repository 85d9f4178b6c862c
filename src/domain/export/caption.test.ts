import {
  buildCaptionText,
  formatUsages,
  getLimitWarning,
  measureCaption,
  SOCIAL_PLATFORMS,
} from './caption'

const { instagram, tiktok, youtubeShorts } = SOCIAL_PLATFORMS

describe('buildCaptionText', () => {
  it('puts the hashtags below the caption', () => {
    const text = buildCaptionText({ caption: 'Save this. ', hashtags: ['#hair', '#tips'] })

    expect(text).toBe('Save this.\n\n#hair #tips')
  })

  it('does not repeat a hashtag that the caption contains in another case', () => {
    const text = buildCaptionText({ caption: 'New #Hair!', hashtags: ['#hair', '#haircut'] })

    expect(text).toBe('New #Hair!\n\n#haircut')
  })

  it('adds no blank line when the caption is empty', () => {
    expect(buildCaptionText({ caption: '', hashtags: ['#hair'] })).toBe('#hair')
  })
})

describe('measureCaption', () => {
  it.each([
    [instagram, '8 / 2,200 characters · 1 / 5 hashtags'],
    [tiktok, '8 / 4,000 characters · 1 / 5 hashtags'],
    [youtubeShorts, '8 / 5,000 characters · 1 / 60 hashtags'],
  ])('applies the limits of %j', (platform, expectedSummary) => {
    expect(formatUsages(measureCaption('Hi #hair', platform))).toBe(expectedSummary)
  })

  it('counts characters in UTF-16 code units', () => {
    const [characterUsage] = measureCaption('a😀', instagram)

    expect(characterUsage?.count).toBe(3)
  })

  it.each([
    ['New #hair, new #you.', 2],
    ['#one#two', 2],
    ['#شعر ＃美容 #बाल', 3],
    ['Press # or #️⃣', 0],
  ])('finds the hashtags in %j', (text, expectedCount) => {
    const [, hashtagUsage] = measureCaption(text, instagram)

    expect(hashtagUsage?.count).toBe(expectedCount)
  })
})

describe('getLimitWarning', () => {
  it('returns null at exactly the limits', () => {
    const usages = measureCaption('#a #b #c #d #e '.padEnd(2200, 'x'), instagram)

    expect(getLimitWarning(usages, 'Instagram')).toBeNull()
  })

  it('states the excess over each limit', () => {
    const usages = measureCaption('#a #b #c #d #e #f #g '.padEnd(2201, 'x'), instagram)

    expect(getLimitWarning(usages, 'Instagram')).toBe(
      'Remove 1 character and 2 hashtags before you post to Instagram.',
    )
  })
})
