import { useCallback, useEffect, useMemo, useState } from 'react'
import {
  cancelAnimation,
  useAnimatedReaction,
  useFrameCallback,
  useSharedValue,
  type FrameInfo,
  type SharedValue,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { splitScriptBlocks, type ScriptBlock } from '@/domain/teleprompter/scriptBlocks'
import { advancePosition, convertToPosition } from '@/domain/teleprompter/scrollPosition'

/** A longer gap between frames means that the app was suspended, which is not reading time. */
const MAX_FRAME_GAP_MS = 1000
/** Used until a block has been measured. */
const ESTIMATED_BLOCK_HEIGHT = 100

interface ScriptScrollOptions {
  spokenText: string
  durationSec: number
  isPlaying: boolean
}

export interface ScriptScroll {
  blocks: ScriptBlock[]
  blockHeights: number[]
  durationSec: number
  isScrolling: boolean
  isAtEnd: boolean
  /** See `scrollPosition.ts` for the difference between a position and an offset. */
  position: SharedValue<number>
  /** The offset of a drag and of its momentum. `position` follows each change. */
  dragOffset: SharedValue<number>
  isDragging: SharedValue<boolean>
  setBlockHeight: (index: number, height: number) => void
  scrollToBlock: (index: number) => void
}

/** Moves a `ScrollingScript` through its text in `durationSec`, on the UI thread. */
export function useScriptScroll({
  spokenText,
  durationSec,
  isPlaying,
}: ScriptScrollOptions): ScriptScroll {
  const [measuredHeights, setMeasuredHeights] = useState<Record<number, number>>({})
  const [isAtEnd, setIsAtEnd] = useState(false)
  const position = useSharedValue(0)
  const dragOffset = useSharedValue(0)
  const isDragging = useSharedValue(false)
  const isScrolling = isPlaying && !isAtEnd && durationSec > 0

  // `useFrameCallback` drops a frame's time whenever its callback changes, so these are memoised.
  const blocks = useMemo(() => splitScriptBlocks(spokenText), [spokenText])
  const blockHeights = useMemo(
    () => blocks.map((_block, index) => measuredHeights[index] ?? ESTIMATED_BLOCK_HEIGHT),
    [blocks, measuredHeights],
  )
  const advanceFrame = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet'
      if (timeSincePreviousFrame === null || isDragging.get()) return
      const elapsedMs = Math.min(timeSincePreviousFrame, MAX_FRAME_GAP_MS)
      position.set(advancePosition(position.get(), blockHeights, elapsedMs, durationSec))
    },
    [blockHeights, durationSec, isDragging, position],
  )

  // Unlike `withTiming`, a frame callback also runs under Reduce Motion.
  const frameCallback = useFrameCallback(advanceFrame, false)

  useEffect(() => {
    if (isScrolling) cancelAnimation(dragOffset)
    frameCallback.setActive(isScrolling)
  }, [dragOffset, frameCallback, isScrolling])

  useAnimatedReaction(
    () => dragOffset.get(),
    (offset, previousOffset) => {
      if (offset !== previousOffset) position.set(convertToPosition(offset, blockHeights))
    },
  )

  const blockCount = blocks.length
  useAnimatedReaction(
    () => blockCount > 0 && position.get() >= blockCount,
    (hasEnded, hadEnded) => {
      if (hasEnded !== (hadEnded ?? false)) scheduleOnRN(setIsAtEnd, hasEnded)
    },
  )

  function setBlockHeight(index: number, height: number): void {
    // The stack hides a covered screen, whose views then measure 0.
    if (height > 0) setMeasuredHeights((heights) => ({ ...heights, [index]: height }))
  }

  function scrollToBlock(index: number): void {
    cancelAnimation(dragOffset)
    position.set(index)
  }

  return {
    blocks,
    blockHeights,
    durationSec,
    isScrolling,
    isAtEnd,
    position,
    dragOffset,
    isDragging,
    setBlockHeight,
    scrollToBlock,
  }
}
