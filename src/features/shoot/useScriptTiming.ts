import { useState } from 'react'

import { getScrollTiming, type ScrollTiming } from '@/domain/teleprompter/scrollTiming'
import { updateTeleprompterPrefs, usePreferencesStore } from '@/store/state/preferencesStore'

export interface ScriptTiming extends ScrollTiming {
  speed: number
  /** The choice in Fit to time. It applies to this script only and is not stored. */
  targetDurationSec: number | null
  /** Stores the level and turns Fit to time off. */
  setSpeed: (speed: number) => void
  setTargetDurationSec: (durationSec: number | null) => void
}

export function useScriptTiming(spokenText: string): ScriptTiming {
  const speed = usePreferencesStore((state) => state.teleprompter.speed)
  const [targetDurationSec, setTargetDurationSec] = useState<number | null>(null)

  function setSpeed(nextSpeed: number): void {
    setTargetDurationSec(null)
    updateTeleprompterPrefs({ speed: nextSpeed })
  }

  return {
    ...getScrollTiming(spokenText, speed, targetDurationSec),
    speed,
    targetDurationSec,
    setSpeed,
    setTargetDurationSec,
  }
}
