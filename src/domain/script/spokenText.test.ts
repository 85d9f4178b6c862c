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

  it.each([
    ['Chinese', '别急着洗头！', '别急着洗头因为颜色会掉。'],
    ['Chinese with other punctuation', '染完头发别急着洗', '染完头发，别急着洗。等两天。'],
    ['Thai', 'อย่าเพิ่งสระผม', 'อย่าเพิ่งสระผมนะคะ'],
  ])('omits a hook that opens a script in %s', (_description, hook, script) => {
    expect(getSpokenText({ hook, script })).toBe(script)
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
