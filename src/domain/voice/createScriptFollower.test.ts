import { createScriptFollower } from './createScriptFollower'

const SCRIPT =
  'Hot water lifts the cuticle. [Show the ends] Wait two days before washing. ' +
  'Use a gentle shampoo only on the roots. Then finish with a cool rinse. It costs $25 today.'

/** Returns functions that pass a result to a follower and return the text that is still unread. */
function startFollowing(script = SCRIPT, locale = 'en-GB') {
  const follower = createScriptFollower({ script, locale })
  const report = (transcript: string, isFinal: boolean) =>
    script.slice(follower.handleResult({ transcript, isFinal }))
  return {
    moveTo: follower.moveTo,
    reportPartial: (transcript: string) => report(transcript, false),
    reportFinal: (transcript: string) => report(transcript, true),
  }
}

describe('createScriptFollower', () => {
  it('advances with each recognised word', () => {
    expect(startFollowing().reportPartial('hot water')).toMatch(/^lifts/)
  })

  it('skips a direction', () => {
    expect(startFollowing().reportFinal('Hot water lifts the cuticle')).toMatch(/^Wait/)
  })

  it('tolerates wrong and missing words', () => {
    expect(startFollowing().reportPartial('what water lift cuticle wait')).toMatch(/^two days/)
  })

  it('does not count a revised word twice', () => {
    const { reportPartial } = startFollowing()
    reportPartial('hot waiter')

    expect(reportPartial('hot water')).toMatch(/^lifts/)
  })

  it('continues when a new segment starts without isFinal', () => {
    const { reportPartial } = startFollowing()
    reportPartial('hot water lifts the cuticle')

    expect(reportPartial('wait')).toMatch(/^two days/)
  })

  it('waits through an ad-lib', () => {
    const { reportFinal } = startFollowing()
    reportFinal('hot water lifts the cuticle')

    expect(reportFinal('somebody asked me about this just yesterday')).toMatch(/^Wait/)
  })

  it('finds the speaker after a skipped sentence', () => {
    const { reportFinal } = startFollowing()
    reportFinal('hot water lifts the cuticle')

    expect(reportFinal('use a gentle shampoo')).toMatch(/^only/)
  })

  it('returns to a repeated sentence', () => {
    const { reportFinal } = startFollowing()
    reportFinal('hot water lifts the cuticle wait two days before washing')

    expect(reportFinal('hot water lifts')).toMatch(/^the cuticle/)
  })

  it('follows from the offset of moveTo, also within a segment', () => {
    const { moveTo, reportPartial } = startFollowing()
    reportPartial('hot water lifts')

    moveTo(SCRIPT.indexOf('Then'))

    expect(reportPartial('hot water lifts then')).toMatch(/^finish/)
  })

  it('matches a price with its words', () => {
    const { reportPartial } = startFollowing('It costs $25 today.')

    expect(reportPartial('it costs twenty-five dollars')).toBe('today.')
  })

  it('returns the length of the script after the last word', () => {
    expect(startFollowing('Book now. [Wave]').reportFinal('book now')).toBe('')
  })

  it.each([
    ['zh-CN', '热水会让颜色褪掉。', '热水会让', '颜色褪掉。'],
    ['th-TH', 'อย่าเพิ่งสระผม', 'อย่า เพิ่ง', 'สระผม'],
    ['ar-SA', 'اَلْمَاءُ الساخن يسرق اللون', 'الماء الساخن', 'يسرق اللون'],
    ['fr-FR', 'L’été abîme vos cheveux', "l'ete abime", 'vos cheveux'],
  ])('follows a script in %s', (locale, script, transcript, expectedRest) => {
    expect(startFollowing(script, locale).reportPartial(transcript)).toBe(expectedRest)
  })

  it('follows one growing transcript beyond the search range', () => {
    const script = `${SCRIPT} `.repeat(15)
    const words = script.replaceAll('[Show the ends] ', '').trim().split(' ')
    const { reportPartial } = startFollowing(script)

    const rests = words.map((_word, index) => reportPartial(words.slice(0, index + 1).join(' ')))

    expect(rests.slice(-2)).toEqual(['today. ', ''])
  })
})
