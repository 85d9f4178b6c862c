import { cleanPastedText } from '@/domain/pastedText'
import { migrateBlanks } from '@/domain/templates/migrateBlanks'

import { cardSchema } from './card'

const textFieldsSchema = cardSchema.pick({
  title: true,
  hook: true,
  script: true,
  caption: true,
  steps: true,
})

/** Converts the text of a card of format version 1. Returns any other value unchanged. */
export function migrateCard(record: unknown): unknown {
  // Every card of version 2 has `fitDurationSec`.
  if (typeof record !== 'object' || record === null || 'fitDurationSec' in record) return record
  return migrateBlanks(cleanTextFields(record))
}

/** Version 1 stored the control characters and bullets of word processors as they were pasted. */
function cleanTextFields(record: object): object {
  const card = textFieldsSchema.safeParse(record).data
  if (!card) return record
  return {
    ...record,
    title: cleanPastedText(card.title),
    hook: cleanPastedText(card.hook),
    script: cleanPastedText(card.script),
    caption: cleanPastedText(card.caption),
    steps: card.steps.map((step) => ({ ...step, text: cleanPastedText(step.text) })),
  }
}
