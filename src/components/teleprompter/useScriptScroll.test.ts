import { act, renderHook } from '@testing-library/react-native'
import { useFrameCallback } from 'react-native-reanimated'

import { buildScript } from '@test/factories'

import { SUSPENSION_GAP_MS, useScriptScroll } from './useScriptScroll'

const mockFrameCallback = { setActive: jest.fn() }

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useFrameCallback: jest.fn(() => mockFrameCallback),
}))

/** One block in ten seconds, so the position advances by 0.1 a second. */
const OPTIONS = { spokenText: buildScript(1), durationSec: 10, isPlaying: true }

function renderScroll() {
  return renderHook(useScriptScroll, { initialProps: OPTIONS })
}

function runFrames(timestamps: number[]) {
  const advanceFrame = jest.mocked(useFrameCallback).mock.lastCall?.[0]
  for (const timestamp of timestamps) {
    advanceFrame?.({ timestamp, timeSincePreviousFrame: null, timeSinceFirstFrame: 0 })
  }
}

describe('useScriptScroll', () => {
  it('counts the whole time of dropped frames', () => {
    const { result } = renderScroll()

    runFrames([0, 16, 3000])

    expect(result.current.position.get()).toBeCloseTo(0.3)
  })

  it('keeps its frame callback across a render, so the frame loop does not restart', () => {
    const { rerender } = renderScroll()
    const [firstCallback] = jest.mocked(useFrameCallback).mock.lastCall

    rerender({ ...OPTIONS })

    expect(jest.mocked(useFrameCallback).mock.lastCall[0]).toBe(firstCallback)
  })

  it('loses no time when the text height changes', () => {
    const { result } = renderScroll()
    runFrames([0, 1000])

    act(() => result.current.setBlockHeight(0, 300))
    runFrames([2000])

    expect(result.current.position.get()).toBeCloseTo(0.2)
  })

  it('does not count a pause', () => {
    const { result, rerender } = renderScroll()
    runFrames([0, 1000])

    rerender({ ...OPTIONS, isPlaying: false })
    rerender(OPTIONS)
    runFrames([3000])

    expect(result.current.position.get()).toBeCloseTo(0.1)
  })

  it('does not count a drag', () => {
    const { result } = renderScroll()
    result.current.isDragging.set(true)
    runFrames([0, 2000])

    result.current.isDragging.set(false)
    runFrames([3000])

    expect(result.current.position.get()).toBeCloseTo(0.1)
  })

  it('does not count a suspension of the process', () => {
    const { result } = renderScroll()

    runFrames([0, 1000, 1000 + SUSPENSION_GAP_MS])

    expect(result.current.position.get()).toBeCloseTo(0.1)
  })
})
