// In format version 1, templates wrote their blanks in square brackets, like directions.
import { SECTORS } from '@/domain/brands/brand'
import { cardSchema } from '@/domain/cards/card'
import { findBlank, splitMarks } from '@/domain/script/blanks'

import { getSectorTemplates } from './catalog'

const version1CardSchema = cardSchema.pick({
  hook: true,
  script: true,
  caption: true,
  source: true,
  templateId: true,
})

const OUTLINES = SECTORS.flatMap(getSectorTemplates).map((template) => template.outline)
const TEMPLATE_LINES = OUTLINES.flatMap(({ hook, script, caption }) =>
  [hook, script, caption].flatMap((text) => text.split('\n')),
).filter((line) => findBlank(line) !== null)
const TEMPLATE_TEXT = TEMPLATE_LINES.join('\n')
/** A line without words, such as "1. {Move}", does not identify a template. */
const TEMPLATE_WORDINGS = new Set(
  TEMPLATE_LINES.map(getWording).filter((wording) => /[a-z]/i.test(wording)),
)

/**
 * Converts the [blanks] of a version 1 card that came from a template, directly or as a duplicate,
 * to {blanks}. Returns any other value unchanged.
 */
export function migrateBlanks(record: unknown): unknown {
  // Every card of version 2 has `fitDurationSec`.
  if (typeof record !== 'object' || record === null || 'fitDurationSec' in record) return record
  const card = version1CardSchema.safeParse(record).data
  if (!card) return record

  const isFromTemplate = card.source === 'manual' && card.templateId !== null
  if (!isFromTemplate && card.source !== 'duplicate') return record
  return {
    ...record,
    hook: convertBlanks(card.hook),
    script: convertBlanks(card.script),
    caption: convertBlanks(card.caption),
  }
}

function convertBlanks(text: string): string {
  return text.split('\n').map(convertLine).join('\n')
}

/** Brackets are a blank when they hold a template's hint, or stand where its line has a blank. */
function convertLine(line: string): string {
  const isTemplateLine = TEMPLATE_WORDINGS.has(getWording(line))
  return splitMarks(line)
    .map(({ text, kind }) => {
      if (kind !== 'direction') return text
      const blank = `{${text.slice(1, -1)}}`
      return isTemplateLine || TEMPLATE_TEXT.includes(blank) ? blank : text
    })
    .join('')
}

/** Returns `line` with "_" for each blank and direction. */
function getWording(line: string): string {
  return splitMarks(line)
    .map(({ text, kind }) => (kind === 'speech' ? text : '_'))
    .join('')
}
