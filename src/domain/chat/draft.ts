import { countCharacters } from '@/domain/text'

import { CARD_COUNT_OPTIONS, MAX_MESSAGE_LENGTH, type GenerationOptions } from './message'

/** A prompt that is not sent yet. */
export interface Draft extends GenerationOptions {
  text: string
  /** The part of `text` that a template or a suggestion inserted. */
  prefilledText: string
  templateId: string | null
}

export interface Prefill {
  text: string
  templateId: string | null
}

export const EMPTY_DRAFT: Draft = {
  text: '',
  prefilledText: '',
  templateId: null,
  cardCount: 1,
  targetDurationSec: 30,
}

export function isValidPromptText(text: string): boolean {
  const characterCount = countCharacters(text.trim())
  return characterCount > 0 && characterCount <= MAX_MESSAGE_LENGTH
}

/** Replaces the previous prefill. The text that the user typed is appended to the new one. */
export function applyPrefill(draft: Draft, { text, templateId }: Prefill): Draft {
  const typedText = draft.text.replace(draft.prefilledText, '').trim()
  return { ...draft, text: `${text}\n${typedText}`.trim(), prefilledText: text, templateId }
}

/** Limits `cardCount` to `remainingCount`, with a minimum of 1. */
export function clampCardCount(
  cardCount: Draft['cardCount'],
  remainingCount: number,
): Draft['cardCount'] {
  const maxCount = Math.min(cardCount, remainingCount)
  return CARD_COUNT_OPTIONS.find((count) => count === maxCount) ?? 1
}
