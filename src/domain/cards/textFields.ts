import type { VideoCard } from './card'
import { isBlankStep } from './steps'

/** Everything that the user or the model wrote in a record, by the label of its field. */
export type TextFields = Record<string, string>

export function getCardTextFields(card: VideoCard): TextFields {
  return {
    Title: card.title,
    Hook: card.hook,
    'Other hooks': card.spareHooks.join('\n'),
    Script: card.script,
    Steps: card.steps
      .filter((step) => !isBlankStep(step))
      .map((step) => step.text)
      .join('\n'),
    Caption: card.caption,
    Hashtags: card.hashtags.join(' '),
    Notes: card.notes,
  }
}

export function areTextFieldsEqual(fields: TextFields, otherFields: TextFields): boolean {
  return Object.entries(fields).every(([label, text]) => text === otherFields[label])
}

export function hasSameText(card: VideoCard, otherCard: VideoCard): boolean {
  return areTextFieldsEqual(getCardTextFields(card), getCardTextFields(otherCard))
}

/** Returns `card` with the text of `source`. */
export function replaceCardText(card: VideoCard, source: VideoCard): VideoCard {
  const { title, hook, spareHooks, script, caption, hashtags, notes, textEditedAt } = source
  // Steps with the same text keep their `done` state.
  const hasSameSteps = getCardTextFields(card).Steps === getCardTextFields(source).Steps
  const steps = hasSameSteps ? card.steps : source.steps
  return { ...card, title, hook, spareHooks, script, steps, caption, hashtags, notes, textEditedAt }
}
