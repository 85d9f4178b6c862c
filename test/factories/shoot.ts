import { DEFAULT_PREFERENCES, type Preferences, type TeleprompterPrefs } from '@/domain/preferences'

import { buildPreferences } from './records'

/** A state of the fake permission service that allows recording. */
export const GRANTED_PERMISSIONS = {
  camera: 'granted',
  microphone: 'granted',
  photoLibrary: 'granted',
} as const

/** Preferences with the countdown off, unless `overrides` sets it. */
export function buildTeleprompterPreferences(
  overrides: Partial<TeleprompterPrefs> = {},
): Preferences {
  return buildPreferences({
    teleprompter: { ...DEFAULT_PREFERENCES.teleprompter, countdownSec: 0, ...overrides },
  })
}

/** A script of sentences with 10 words and 40 letters. At the default speed, each takes four seconds. */
export function buildScript(sentenceCount: number): string {
  return 'Rinse with cool water and the new shade will last. '.repeat(sentenceCount).trim()
}
