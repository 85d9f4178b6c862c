import { useCallback, useEffect, useMemo, useState } from 'react'
import {
  cancelAnimation,
  ReduceMotion,
  useAnimatedReaction,
  useFrameCallback,
  useSharedValue,
  withSpring,
  type FrameInfo,
  type SharedValue,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { splitScriptBlocks, type ScriptBlock } from '@/domain/teleprompter/scriptBlocks'
import { advancePosition } from '@/domain/teleprompter/scrollMotion'
import { alignWithLine, convertToPosition } from '@/domain/teleprompter/scrollPosition'
import { getBlockDurationsSec } from '@/domain/teleprompter/scrollTiming'

import { getLineHeight } from './ScriptBlockText'

/** A gap this long is a suspension of the process. Any shorter gap counts in full as reading time. */
export const SUSPENSION_GAP_MS = 5000
/** Used until a block has been measured. */
const ESTIMATED_BLOCK_HEIGHT = 100
/** Text that jumps is harder to read than text that scrolls, also under Reduce Motion. */
const TARGET_SPRING = {
  duration: 450,
  dampingRatio: 1,
  overshootClamping: true,
  reduceMotion: ReduceMotion.Never,
}

interface ScriptScrollOptions {
  spokenText: string
  durationSec: number
  isPlaying: boolean
  /** The script animates to each new value. For use while `isPlaying` is false. */
  targetPosition?: number
  /** Needed to put the line that holds `targetPosition` on the reading line. */
  fontSize?: number
  /** Called by `scrollToBlock`, and when a drag comes to rest. */
  onSeek?: (position: number) => void
}

export interface ScriptScroll {
  blocks: ScriptBlock[]
  blockHeights: number[]
  blockDurationsSec: number[]
  durationSec: number
  /** Whether the script moves by itself, at a fixed speed or towards `targetPosition`. */
  isScrolling: boolean
  isAtEnd: boolean
  /** See `scrollPosition.ts` for the difference between a position and an offset. */
  position: SharedValue<number>
  /** The offset of a drag and of its momentum. `position` follows each change. */
  dragOffset: SharedValue<number>
  isDragging: SharedValue<boolean>
  setBlockHeight: (index: number, height: number) => void
  scrollToBlock: (index: number) => void
  reportSeek: (position: number) => void
}

/** Moves a `ScrollingScript` on the UI thread, each block in its share of `durationSec`. */
export function useScriptScroll({
  spokenText,
  durationSec,
  isPlaying,
  targetPosition,
  fontSize = 0,
  onSeek,
}: ScriptScrollOptions): ScriptScroll {
  // The React Compiler would remove the `useCallback` below, so each render would restart the loop.
  'use no memo'
  const [measuredHeights, setMeasuredHeights] = useState<Record<number, number>>({})
  const [isAtEnd, setIsAtEnd] = useState(false)
  const position = useSharedValue(0)
  const dragOffset = useSharedValue(0)
  const isDragging = useSharedValue(false)
  // `timeSincePreviousFrame` omits a frame whenever the callback changes, as with the font size.
  const previousTimestamp = useSharedValue<number | null>(null)
  const isScrolling = isPlaying && !isAtEnd && durationSec > 0

  // `useFrameCallback` restarts its loop whenever its callback changes, so these are memoised.
  const blocks = useMemo(() => splitScriptBlocks(spokenText), [spokenText])
  const blockHeights = useMemo(
    () => blocks.map((_block, index) => measuredHeights[index] ?? ESTIMATED_BLOCK_HEIGHT),
    [blocks, measuredHeights],
  )
  const blockDurationsSec = useMemo(
    () => getBlockDurationsSec(blocks, durationSec),
    [blocks, durationSec],
  )
  const advanceFrame = useCallback(
    ({ timestamp }: FrameInfo) => {
      'worklet'
      const elapsedMs = timestamp - (previousTimestamp.get() ?? timestamp)
      previousTimestamp.set(timestamp)
      if (isDragging.get() || elapsedMs >= SUSPENSION_GAP_MS) return
      position.set(advancePosition(position.get(), { blockHeights, blockDurationsSec }, elapsedMs))
    },
    [blockDurationsSec, blockHeights, isDragging, position, previousTimestamp],
  )

  // Unlike `withTiming`, a frame callback also runs under Reduce Motion.
  const frameCallback = useFrameCallback(advanceFrame, false)

  useEffect(() => {
    if (isScrolling) {
      cancelAnimation(dragOffset)
      previousTimestamp.set(null)
    }
    frameCallback.setActive(isScrolling)
  }, [dragOffset, frameCallback, isScrolling, previousTimestamp])

  useEffect(() => {
    if (targetPosition === undefined || isDragging.get()) return
    cancelAnimation(dragOffset)
    const linePosition = alignWithLine(targetPosition, blockHeights, getLineHeight(fontSize))
    position.set(withSpring(linePosition, TARGET_SPRING))
  }, [blockHeights, dragOffset, fontSize, isDragging, position, targetPosition])

  useAnimatedReaction(
    () => dragOffset.get(),
    (offset, previousOffset) => {
      if (offset !== (previousOffset ?? offset))
        position.set(convertToPosition(offset, blockHeights))
    },
  )

  const blockCount = blocks.length
  useAnimatedReaction(
    () => blockCount > 0 && position.get() >= blockCount,
    (hasEnded, hadEnded) => {
      if (hasEnded !== (hadEnded ?? false)) scheduleOnRN(setIsAtEnd, hasEnded)
    },
  )

  // Memoised, so that a recognised word renders only the block that holds it.
  const setBlockHeight = useCallback((index: number, height: number) => {
    // The stack hides a covered screen, whose views then measure 0.
    if (height > 0) setMeasuredHeights((heights) => ({ ...heights, [index]: height }))
  }, [])

  function reportSeek(seekPosition: number): void {
    onSeek?.(seekPosition)
  }

  function scrollToBlock(index: number): void {
    cancelAnimation(dragOffset)
    position.set(index)
    reportSeek(index)
  }

  return {
    blocks,
    blockHeights,
    blockDurationsSec,
    durationSec,
    isScrolling: isScrolling || targetPosition !== undefined,
    isAtEnd,
    position,
    dragOffset,
    isDragging,
    setBlockHeight,
    scrollToBlock,
    reportSeek,
  }
}
