import { useState } from 'react'
import { useAnimatedReaction } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { getProgress } from '@/domain/teleprompter/scrollPosition'

import type { ScriptScroll } from './useScriptScroll'

/** Returns the scroll's remaining time in whole seconds, so its caller renders once a second. */
export function useRemainingSec({ position, blockHeights, durationSec }: ScriptScroll): number {
  const [remainingSec, setRemainingSec] = useState(Math.round(durationSec))

  useAnimatedReaction(
    () => Math.round(durationSec * (1 - getProgress(position.get(), blockHeights))),
    (currentSec, previousSec) => {
      if (currentSec !== previousSec) scheduleOnRN(setRemainingSec, currentSec)
    },
  )

  return remainingSec
}
