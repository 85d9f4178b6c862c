import { NOW } from '@test/clock'

import { formatRateLimit } from './errorMessages'

describe('formatRateLimit', () => {
  it.each([
    [new Date(2027, 0, 9, 10, 14, 1), 'at 10:15'],
    [new Date(2027, 0, 10, 8, 0), 'on 10 January at 08:00'],
    [new Date(2027, 0, 9, 9, 59), 'now'],
    [undefined, 'in a few minutes'],
  ])('describes a retryAt of %p as "%s"', (retryAt, expectedTime) => {
    expect(formatRateLimit(retryAt, NOW)).toBe(`Too many requests. Try again ${expectedTime}.`)
  })
})
