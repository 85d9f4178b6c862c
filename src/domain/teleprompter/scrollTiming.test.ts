import { buildScript } from '@test/factories'

import { getScrollTiming, getWordsPerMinute, stepTargetDuration } from './scrollTiming'

describe('getWordsPerMinute', () => {
  it.each([
    [1, 90],
    [5, 150],
    [10, 225],
  ])('converts level %d to %d words a minute', (speed, expectedRate) => {
    expect(getWordsPerMinute(speed)).toBe(expectedRate)
  })
})

describe('getScrollTiming', () => {
  it('derives the duration from the speed level', () => {
    expect(getScrollTiming(buildScript(15), 5, null)).toEqual({
      durationSec: 60,
      wordsPerMinute: 150,
    })
  })

  it('derives the speaking rate from a target duration', () => {
    expect(getScrollTiming(buildScript(15), 5, 45)).toEqual({
      durationSec: 45,
      wordsPerMinute: 200,
    })
  })
})

describe('stepTargetDuration', () => {
  it.each([
    [32.4, 1, 35],
    [32.4, -1, 30],
    [30, 1, 35],
    [30, -1, 25],
    [29.6, 1, 35],
    [5, -1, 5],
    [600, 1, 600],
  ] as const)('steps %d s in direction %d to %d s', (durationSec, direction, expectedSec) => {
    expect(stepTargetDuration(durationSec, direction)).toBe(expectedSec)
  })
})
