import { countCharacters } from '@/domain/text'

import type { VideoCard } from './card'
import { isBlankStep } from './steps'

/**
 * The editor rejects input past these limits. Lengths are in code points. They keep a card's JSON
 * below the 2 MB that Android can read from one storage row.
 */
export const EDITOR_LIMITS = {
  fieldLength: 20_000,
  stepLength: 2000,
  stepCount: 50,
  hashtagLength: 100,
  spareHookCount: 10,
} as const

/** A restored backup may hold text past `maxLength`, so an edit that shortens it is accepted. */
export function isEditAccepted(currentText: string, nextText: string, maxLength: number): boolean {
  return nextText.length < currentText.length || countCharacters(nextText) <= maxLength
}

export function isCardEmpty(card: VideoCard): boolean {
  return (
    [card.title, card.hook, card.script, card.caption, card.notes].every(
      (text) => text.trim() === '',
    ) &&
    card.steps.every(isBlankStep) &&
    card.hashtags.length === 0
  )
}

export function toggleFavourite(card: VideoCard): VideoCard {
  return { ...card, favourite: !card.favourite }
}
