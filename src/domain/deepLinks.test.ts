import { parseDeepLink } from './deepLinks'

describe('parseDeepLink', () => {
  it.each([
    ['hookline://card/c1', { kind: 'card', cardId: 'c1' }],
    ['hookline://post/c1', { kind: 'post', cardId: 'c1' }],
    ['hookline://calendar', { kind: 'calendar' }],
    ['hookline://calendar/2027-01-12', { kind: 'calendar', dayKey: '2027-01-12' }],
    ['hookline://calendar/2027-02-30', { kind: 'calendar' }],
    ['hookline://pro', { kind: 'paywall' }],
    ['hookline://unknown', null],
  ])('parses %s as %j', (url, expected) => {
    expect(parseDeepLink(url)).toEqual(expected)
  })
})
