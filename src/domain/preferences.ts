import * as z from 'zod'

import { reminderOffsetSchema } from './cards/card'
import { idSchema, timestampSchema } from './fields'

export const SPEED_RANGE = { min: 1, max: 10 } as const
export const FONT_SIZE_RANGE = { min: 24, max: 72 } as const
export const COUNTDOWN_OPTIONS_SEC = [0, 3, 5, 10] as const
export const SCROLL_MODES = ['fixed', 'voice'] as const

export type ScrollMode = (typeof SCROLL_MODES)[number]

const teleprompterPrefsSchema = z.object({
  speed: z.int().min(SPEED_RANGE.min).max(SPEED_RANGE.max),
  fontSize: z.int().min(FONT_SIZE_RANGE.min).max(FONT_SIZE_RANGE.max),
  /** The camera's overlay is a third of the screen, so it has its own size. */
  cameraFontSize: z.int().min(FONT_SIZE_RANGE.min).max(FONT_SIZE_RANGE.max),
  mirror: z.boolean(),
  /** Absent from format version 1. The Camera always scrolls at a fixed speed. */
  scrollMode: z.enum(SCROLL_MODES).default('fixed'),
  countdownSec: z.literal(COUNTDOWN_OPTIONS_SEC),
})

export const preferencesSchema = z.object({
  activeBrandId: idSchema.nullable(),
  appearance: z.enum(['system', 'light', 'dark']),
  defaultReminderOffsetMin: reminderOffsetSchema,
  isOnboardingComplete: z.boolean(),
  aiConsentAt: timestampSchema.nullable(),
  lastExportedAt: timestampSchema.nullable(),
  teleprompter: teleprompterPrefsSchema,
})

export type TeleprompterPrefs = z.infer<typeof teleprompterPrefsSchema>
export type Preferences = z.infer<typeof preferencesSchema>

export const DEFAULT_PREFERENCES: Preferences = {
  activeBrandId: null,
  appearance: 'system',
  defaultReminderOffsetMin: 60,
  isOnboardingComplete: false,
  aiConsentAt: null,
  lastExportedAt: null,
  teleprompter: {
    speed: 5,
    fontSize: 36,
    cameraFontSize: 26,
    mirror: false,
    scrollMode: 'fixed',
    countdownSec: 3,
  },
}
