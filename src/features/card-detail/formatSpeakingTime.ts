import { formatDuration } from '@/domain/dates'
import {
  countSpokenWords,
  estimateCardDurationSec,
  estimateSpeechDurationSec,
} from '@/domain/script/speechDuration'
import { getSpokenText } from '@/domain/script/spokenText'
import { formatCount } from '@/domain/text'

/** Returns "0:32 · 80 words · hook takes 2 s". */
export function formatSpeakingTime(hook: string, script: string): string {
  const hookDurationSec = estimateSpeechDurationSec(hook)
  const parts = [
    formatDuration(estimateCardDurationSec({ hook, script })),
    formatCount(countSpokenWords(getSpokenText({ hook, script })), 'word'),
  ]
  if (hookDurationSec > 0) parts.push(`hook takes ${Math.max(1, Math.round(hookDurationSec))} s`)
  return parts.join(' · ')
}
