import { useState } from 'react'
import { useAnimatedReaction } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { getRemainingSec } from '@/domain/teleprompter/scrollMotion'

import type { ScriptScroll } from './useScriptScroll'

/** Returns the scroll's remaining time in whole seconds, so its caller renders once a second. */
export function useRemainingSec(scroll: ScriptScroll): number {
  const { position, blockHeights, blockDurationsSec, durationSec } = scroll
  const [remainingSec, setRemainingSec] = useState(Math.round(durationSec))

  useAnimatedReaction(
    () => Math.round(getRemainingSec(position.get(), { blockHeights, blockDurationsSec })),
    (currentSec, previousSec) => {
      if (currentSec !== previousSec) scheduleOnRN(setRemainingSec, currentSec)
    },
  )

  return remainingSec
}
