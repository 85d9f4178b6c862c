import {
  countSpokenWords,
  estimateCardDurationSec,
  estimateSpeechDurationSec,
} from './speechDuration'

describe('estimateSpeechDurationSec', () => {
  it.each([
    ['150 English words', 'word '.repeat(150)],
    ['150 Arabic words', 'مرحبا '.repeat(150)],
    ['150 Hindi words', 'नमस्ते '.repeat(150)],
    ['150 Korean words', '안녕하세요 '.repeat(150)],
    ['250 Chinese characters', '热水伤头发。'.repeat(50)],
    ['300 Japanese characters', '髪のカラー、'.repeat(60)],
    ['660 Thai characters', 'สวัสดี'.repeat(110)],
  ])('returns one minute for %s', (_description, text) => {
    expect(estimateSpeechDurationSec(text)).toBeCloseTo(60)
  })

  it.each(['word '.repeat(150), '发'.repeat(250)])('scales with wordsPerMinute (%#)', (text) => {
    expect(estimateSpeechDurationSec(text, 100)).toBeCloseTo(90)
  })

  it('adds the durations of mixed writing systems', () => {
    const expectedSec =
      estimateSpeechDurationSec('我用拍视频') + estimateSpeechDurationSec('iPhone')

    expect(estimateSpeechDurationSec('我用iPhone拍视频')).toBeCloseTo(expectedSec)
  })

  it('keeps the Chinese rate for Chinese text that contains one kana', () => {
    expect(estimateSpeechDurationSec(`${'发'.repeat(249)}の`)).toBeCloseTo(60)
  })

  it.each(['', ' \n', '[Show the ends]', '✨ 💇‍♀️ — …'])('returns 0 for %j', (text) => {
    expect(estimateSpeechDurationSec(text)).toBe(0)
  })
})

describe('estimateCardDurationSec', () => {
  it('includes the hook', () => {
    expect(estimateCardDurationSec({ hook: 'One two.', script: 'Three four five.' })).toBe(2)
  })

  it('counts a hook once when the script opens with it', () => {
    expect(estimateCardDurationSec({ hook: 'One two.', script: 'One two. Three four five.' })).toBe(
      2,
    )
  })
})

describe('countSpokenWords', () => {
  it.each([
    ['It isn’t a blow-dry', 4],
    ['Wait—really…yes', 3],
    ['Look[Show the ends]here', 2],
    ['Only £4.50 today', 3],
  ])('counts %j as %i words', (text, expectedCount) => {
    expect(countSpokenWords(text)).toBe(expectedCount)
  })

  it('returns a whole number for text without spaces', () => {
    expect(countSpokenWords('热水伤发')).toBe(3)
  })
})
