import type { VideoCard } from '@/domain/cards/card'
import { getSpokenText } from '@/domain/script/spokenText'
import {
  getScrollTiming,
  setFitDuration,
  type ScrollTiming,
} from '@/domain/teleprompter/scrollTiming'
import { updateCard } from '@/store/state/cardStore'
import { updateTeleprompterPrefs, usePreferencesStore } from '@/store/state/preferencesStore'

export interface ScriptTiming extends ScrollTiming {
  speed: number
  /** The choice in Fit to time, which is stored on the card. */
  targetDurationSec: number | null
  /** Stores the level and turns Fit to time off. */
  setSpeed: (speed: number) => void
  setTargetDurationSec: (durationSec: number | null) => void
}

export function useScriptTiming(card: VideoCard): ScriptTiming {
  const speed = usePreferencesStore((state) => state.teleprompter.speed)

  function setTargetDurationSec(durationSec: number | null): void {
    updateCard(card.id, (storedCard) => setFitDuration(storedCard, durationSec))
  }

  function setSpeed(nextSpeed: number): void {
    setTargetDurationSec(null)
    updateTeleprompterPrefs({ speed: nextSpeed })
  }

  return {
    ...getScrollTiming(getSpokenText(card), speed, card.fitDurationSec),
    speed,
    targetDurationSec: card.fitDurationSec,
    setSpeed,
    setTargetDurationSec,
  }
}
