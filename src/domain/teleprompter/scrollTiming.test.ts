import { buildCard, buildScript } from '@test/factories'

import { splitScriptBlocks } from './scriptBlocks'
import {
  getBlockDurationsSec,
  getScrollTiming,
  getWordsPerMinute,
  setFitDuration,
} from './scrollTiming'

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

describe('getBlockDurationsSec', () => {
  const blocks = splitScriptBlocks(`${buildScript(1)} [Pause 3 s] Rinse it all.`)

  it('gives each block its speaking time', () => {
    expect(getBlockDurationsSec(blocks, 8)).toEqual([4, 3, 1])
  })

  it('keeps the time of a pause when the duration changes', () => {
    expect(getBlockDurationsSec(blocks, 13)).toEqual([8, 3, 2])
  })

  it('shortens a pause that is longer than the duration', () => {
    expect(getBlockDurationsSec(blocks, 2)).toEqual([1, 0.75, 0.25])
  })

  it('gives time to a block without words', () => {
    expect(getBlockDurationsSec(splitScriptBlocks('Hello.\n✨'), 1)[1]).toBeGreaterThan(0)
  })
})

describe('setFitDuration', () => {
  it.each([
    [32.4, 32],
    [0.2, 1],
    [5000, 3600],
    [null, null],
  ])('stores %s as %s', (durationSec, expectedSec) => {
    const card = buildCard({ fitDurationSec: 10 })

    expect(setFitDuration(card, durationSec).fitDurationSec).toBe(expectedSec)
  })

  it('returns the same card when the value is unchanged', () => {
    const card = buildCard()

    expect(setFitDuration(card, null)).toBe(card)
  })
})
