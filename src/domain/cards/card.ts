import * as z from 'zod'

import { idSchema, timestampSchema } from '@/domain/fields'
import { getFirstSentence } from '@/domain/script/firstSentence'

/** The statuses that a card goes through, in order. */
export const CARD_STAGES = ['idea', 'scripted', 'scheduled', 'shot', 'published'] as const

export const CARD_STATUSES = [...CARD_STAGES, 'archived'] as const

export type CardStage = (typeof CARD_STAGES)[number]
export type CardStatus = (typeof CARD_STATUSES)[number]

export const CARD_STATUS_LABELS: Record<CardStatus, string> = {
  idea: 'Idea',
  scripted: 'Scripted',
  scheduled: 'Scheduled',
  shot: 'Shot',
  published: 'Published',
  archived: 'Archived',
}

/** Limits on AI output. The editor warns past the text limits, so stored cards may exceed them. */
export const CARD_LIMITS = {
  title: 120,
  hook: 150,
  step: 500,
  hashtag: 100,
  script: 2000,
  caption: 2200,
  stepCount: 12,
  hashtagCount: 30,
} as const

const MAX_REMINDER_OFFSET_MIN = 366 * 24 * 60

/** Minutes before `scheduledAt`. `null` means no reminder. */
export const reminderOffsetSchema = z.int().nonnegative().max(MAX_REMINDER_OFFSET_MIN).nullable()

const stepSchema = z.object({
  id: idSchema,
  text: z.string(),
  done: z.boolean(),
  /** Equals the step's index in `steps`. */
  order: z.int(),
})

/** A field with a default is absent from records of format version 1. */
export const cardSchema = z.object({
  id: idSchema,
  brandId: idSchema,
  title: z.string(),
  hook: z.string(),
  /** Alternatives that the user can swap with `hook`. */
  spareHooks: z.array(z.string()).default([]),
  steps: z.array(stepSchema),
  script: z.string(),
  caption: z.string(),
  hashtags: z.array(z.string()),
  /** Never spoken and never sent to the server. */
  notes: z.string().default(''),
  /** The Teleprompter's Fit to time. `null` means the speed in the preferences. */
  fitDurationSec: z.int().positive().nullable().default(null),
  status: z.enum(CARD_STATUSES),
  /** The status before archiving. Only an archived card has it. */
  archivedStage: z.enum(CARD_STAGES).optional(),
  favourite: z.boolean(),
  scheduledAt: timestampSchema.nullable(),
  /** The user's choice. The effective offset is shorter when this one was already in the past. */
  reminderOffsetMin: reminderOffsetSchema,
  /** When the shoot date was saved, which fixes the effective offset. */
  reminderSetAt: timestampSchema.nullable().default(null),
  /** Sorts the cards that have the same brand and `scheduledAt`. */
  shootOrder: z.int().nonnegative().default(0),
  /** Like `publishedAt`, it stays when the card is set back to an earlier status. */
  shotAt: timestampSchema.nullable(),
  /** The planned posting time. It does not affect `status`. */
  postAt: timestampSchema.nullable().default(null),
  publishedAt: timestampSchema.nullable(),
  templateId: z.string().nullable(),
  source: z.enum(['ai', 'manual', 'duplicate']),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  /** The last change to the text, by which a restore orders versions. Absent until the first. */
  textEditedAt: timestampSchema.optional(),
})

/** The text fields of a card, as a generated reply, a template or a duplicate supplies them. */
export const cardContentSchema = z.object({
  title: z.string(),
  hook: z.string(),
  steps: z.array(z.string()),
  script: z.string(),
  caption: z.string(),
  hashtags: z.array(z.string()),
})

export type Step = z.infer<typeof stepSchema>
export type VideoCard = z.infer<typeof cardSchema>
export type CardContent = z.infer<typeof cardContentSchema>

export function getCardTitle(card: Pick<VideoCard, 'title' | 'hook' | 'script'>): string {
  return card.title.trim() || card.hook.trim() || getFirstSentence(card.script) || 'Untitled card'
}

/** Whether the card's video is still to be shot. */
export function isUnshot({ status }: Pick<VideoCard, 'status'>): boolean {
  return status === 'idea' || status === 'scripted' || status === 'scheduled'
}
