import {
  countSpokenWords,
  estimateCardDurationSec,
  estimateSpeechDurationSec,
} from './speechDuration'

describe('estimateSpeechDurationSec', () => {
  it.each([
    ['600 letters in short words', 'word '.repeat(150)],
    ['600 letters in long words', 'kampaamoissa '.repeat(50)],
    ['600 letters with decomposed accents', 'Việt '.normalize('NFD').repeat(150)],
    ['450 Arabic letters', 'مرحبا '.repeat(90)],
    ['450 Arabic letters with vowel points', 'مَرْحَبًا '.repeat(90)],
    ['600 Hindi characters', 'नमस्ते '.repeat(100)],
    ['250 Korean syllables', '안녕하세요 '.repeat(50)],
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

  it.each([
    ['Only $1,299.99', 'Only one thousand two hundred ninety-nine dollars ninety-nine'],
    ['{Three} hours ago', 'Three hours ago'],
    ['只要【九十九元】', '只要九十九元'],
  ])('times %j like %j', (text, words) => {
    expect(estimateSpeechDurationSec(text)).toBe(estimateSpeechDurationSec(words))
  })

  it.each([90, 225])('adds the same time for directions at %i words a minute', (rate) => {
    expect(estimateSpeechDurationSec('[Smile] [Pause 3 s]', rate)).toBe(3.5)
  })

  it.each(['', ' \n', '✨ 💇‍♀️ — …'])('returns 0 for %j', (text) => {
    expect(estimateSpeechDurationSec(text)).toBe(0)
  })
})

describe('estimateCardDurationSec', () => {
  it('includes the hook', () => {
    expect(estimateCardDurationSec({ hook: 'Stop this.', script: 'Wash with care.' })).toBe(2)
  })

  it('counts a hook once when the script opens with it', () => {
    expect(
      estimateCardDurationSec({ hook: 'Stop this.', script: 'Stop this. Wash with care.' }),
    ).toBe(2)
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
