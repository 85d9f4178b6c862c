import * as z from 'zod'

import { idSchema } from '@/domain/fields'
import { countCharacters } from '@/domain/text'

import type { Prompt } from './conversation'
import {
  CARD_COUNT_OPTIONS,
  generationOptionsSchema,
  ideaSchema,
  ideasTaskSchema,
  MAX_MESSAGE_LENGTH,
  revisionTaskSchema,
} from './message'
import { extractTypedText } from './typedText'

/** What a brand's chat has not sent yet. */
export const draftSchema = generationOptionsSchema.extend({
  /** The id of the brand. */
  id: idSchema,
  text: z.string(),
  /** The part of `text` that a template or a suggestion inserted. */
  prefilledText: z.string(),
  templateId: z.string().nullable(),
  task: z.discriminatedUnion('type', [ideasTaskSchema, revisionTaskSchema]).optional(),
  /** The ideas that the user chose to write, including those that are written by now. */
  batchIdeas: z.array(ideaSchema),
})

export type Draft = z.infer<typeof draftSchema>

export type Prefill = Pick<Draft, 'text'> & Partial<Pick<Draft, 'templateId' | 'task'>>

export const EMPTY_DRAFT: Omit<Draft, 'id'> = {
  text: '',
  prefilledText: '',
  templateId: null,
  cardCount: 1,
  targetDurationSec: 30,
  batchIdeas: [],
}

/** The theme of a request for ideas is optional. */
export function hasSendableText({ text, task }: Pick<Draft, 'text' | 'task'>): boolean {
  const characterCount = countCharacters(text.trim())
  return (characterCount > 0 || task?.type === 'ideas') && characterCount <= MAX_MESSAGE_LENGTH
}

/** Replaces the previous prefill, template and task. Typed text is appended to the new prefill. */
export function applyPrefill(draft: Draft, { text, templateId = null, task }: Prefill): Draft {
  const typedText = extractTypedText(draft.text, draft.prefilledText)
  return { ...draft, text: `${text}\n${typedText}`.trim(), prefilledText: text, templateId, task }
}

export function createDraftPrompt(draft: Draft, id: string, remainingCount: number): Prompt {
  const { templateId, task, targetDurationSec } = draft
  const text = task?.type === 'ideas' ? formatIdeasPrompt(draft.text.trim()) : draft.text
  const options = { cardCount: clampCardCount(draft.cardCount, remainingCount), targetDurationSec }
  return { id, brandId: draft.id, text, templateId, task, options }
}

function formatIdeasPrompt(theme: string): string {
  if (theme === '') return 'Give me ideas'
  return /\bideas\b/i.test(theme) ? theme : `Ideas: ${theme}`
}

/** A card stays attached for the next instruction. A kept `cardCount` would spend quota unnoticed. */
export function clearSentFields(draft: Draft): Draft {
  const { id, targetDurationSec, batchIdeas } = draft
  const task = draft.task?.type === 'revision' ? draft.task : undefined
  return { ...EMPTY_DRAFT, id, targetDurationSec, batchIdeas, task }
}

/** Gives `draft` the template, options and task of `prompt`, so that its text continues it. */
export function applyPromptSettings(draft: Draft, { templateId, options, task }: Prompt): Draft {
  return { ...draft, ...options, templateId, task: task?.type === 'topics' ? undefined : task }
}

/** Limits `cardCount` to `remainingCount`, with a minimum of 1. */
export function clampCardCount(
  cardCount: Draft['cardCount'],
  remainingCount: number,
): Draft['cardCount'] {
  const maxCount = Math.min(cardCount, remainingCount)
  return CARD_COUNT_OPTIONS.find((count) => count === maxCount) ?? 1
}
