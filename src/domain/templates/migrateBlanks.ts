// In format version 1, templates wrote their blanks in square brackets, like directions. Only a
// blank that is still as its template wrote it is converted, so the user's own brackets never are.
import type { z } from 'zod'

import { SECTORS } from '@/domain/brands/brand'
import { cardSchema } from '@/domain/cards/card'
import { splitMarks } from '@/domain/script/blanks'

import { findTemplate, getSectorTemplates } from './catalog'
import type { Template } from './template'

const version1CardSchema = cardSchema.pick({
  hook: true,
  script: true,
  caption: true,
  source: true,
  templateId: true,
})

type Version1Card = z.infer<typeof version1CardSchema>

/** A shorter line, such as "[Show it]", does not identify a template. */
const MIN_IDENTIFYING_LINE_LENGTH = 30

const TEMPLATES_BY_VERSION_1_LINE = new Map(
  SECTORS.flatMap(getSectorTemplates).flatMap((template) =>
    listLines(template.outline)
      .filter((line) => line.length >= MIN_IDENTIFYING_LINE_LENGTH)
      .map((line) => [convertToVersion1(line), template]),
  ),
)

/**
 * Converts the [blanks] of a version 1 card that came from a template, directly or as a duplicate,
 * to {blanks}. Returns any other record unchanged.
 */
export function migrateBlanks(record: object): object {
  const card = version1CardSchema.safeParse(record).data
  const outline = card && findSourceTemplate(card)?.outline
  if (!card || !outline) return record

  return {
    ...record,
    hook: convertBlanks(card.hook, outline.hook),
    script: convertBlanks(card.script, outline.script),
    caption: convertBlanks(card.caption, outline.caption),
  }
}

function findSourceTemplate(card: Version1Card): Template | undefined {
  if (card.source === 'manual') return findTemplate(card.templateId)
  if (card.source !== 'duplicate') return undefined
  // A duplicate has no `templateId`.
  return listLines(card)
    .map((line) => TEMPLATES_BY_VERSION_1_LINE.get(line))
    .find((template) => template !== undefined)
}

function convertBlanks(text: string, templateText: string): string {
  const templateLines = templateText.split('\n')
  let convertedText = text
    .split('\n')
    .map((line) => templateLines.find((candidate) => convertToVersion1(candidate) === line) ?? line)
    .join('\n')
  // These match in the lines that the user has partly filled in.
  for (const phrase of templateLines.flatMap(listBlankPhrases)) {
    convertedText = convertedText.replaceAll(convertToVersion1(phrase), () => phrase)
  }
  return convertedText
}

/** Returns each blank of `line` joined to the words before it, and to the words after it. */
function listBlankPhrases(line: string): string[] {
  const segments = splitMarks(line)
  return segments
    .map((_segment, index) => segments.slice(index, index + 2))
    .filter((pair) => pair.some(({ kind }) => kind === 'blank'))
    .filter((pair) => pair.some(({ kind, text }) => kind === 'speech' && /\w/.test(text)))
    .map((pair) => pair.map(({ text }) => text).join(''))
}

function listLines({
  hook,
  script,
  caption,
}: Pick<Version1Card, 'hook' | 'script' | 'caption'>): string[] {
  return [hook, script, caption].flatMap((text) => text.split('\n'))
}

function convertToVersion1(templateText: string): string {
  return templateText.replaceAll('{', '[').replaceAll('}', ']')
}
