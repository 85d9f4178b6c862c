import { getSpokenText } from './spokenText'

describe('getSpokenText', () => {
  it('puts the hook before the script', () => {
    expect(getSpokenText({ hook: 'Wait. ', script: 'Rinse cool.' })).toBe('Wait.\n\nRinse cool.')
  })

  it.each([
    ['exactly', 'Don’t wash it yet. Wait two days.'],
    ['with other case and punctuation', "DON'T wash it yet! Wait two days."],
    ['after a direction', '[To camera] Don’t wash it yet. Wait two days.'],
  ])('omits a hook that the script repeats %s', (_description, script) => {
    expect(getSpokenText({ hook: 'Don’t wash it yet.', script })).toBe(script)
  })

  it('keeps a hook that matches only part of the first word', () => {
    expect(getSpokenText({ hook: 'No', script: 'Nobody knows.' })).toBe('No\n\nNobody knows.')
  })

  it('keeps a hook that is only a direction', () => {
    expect(getSpokenText({ hook: '[Wave]', script: 'Hello.' })).toBe('[Wave]\n\nHello.')
  })

  it('returns the script when the hook is blank', () => {
    expect(getSpokenText({ hook: ' ', script: 'Hello.' })).toBe('Hello.')
  })

  it('returns the hook when the script is empty', () => {
    expect(getSpokenText({ hook: 'Hello.', script: '' })).toBe('Hello.')
  })
})
