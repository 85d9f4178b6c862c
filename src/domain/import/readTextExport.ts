import { getCardTitle } from '@/domain/cards/card'
import { parseHashtags } from '@/domain/cards/hashtags'

import type { PastedCard } from './entry'

const SECTION_HEADINGS = [
  'HOOK',
  'OTHER HOOKS',
  'STEPS',
  'STARRED TAKES',
  'SCRIPT',
  'CAPTION',
  'HASHTAGS',
  'NOTES',
]
const SECTIONS = SECTION_HEADINGS.map((heading) => `(?:\\n\\n${heading}\\n([^]*?))?`).join('')
const DETAIL = '\\n(?:Shoot on|Post on|Published on|Speaking time): .+'

// The first two lines of a card are its title and its brand, which earlier exports did not label.
const CARD_PATTERN = new RegExp(`^(.+)\\n(Brand: )?.+((?:${DETAIL})*)${SECTIONS}$`)
const CARD_SEPARATOR_PATTERN = new RegExp(`\\n\\n---\\n\\n(?=.+\\n.+(?:${DETAIL})*(?:\\n\\n|$))`)
const CONTENT_PLAN_PATTERN = /^CONTENT PLAN(?:\n\d+\. .+)+$/
const STEP_START_PATTERN = /^[☐☑] /m
const SPARE_HOOK_START_PATTERN = /^• /m

/**
 * Reads the output of `buildPlainText` or `buildContentPlanText`, whose fields are taken verbatim.
 * Like a duplicate, the result has no dates, ticks or takes. Returns null for any other text.
 */
export function readTextExport(text: string): PastedCard[] | null {
  const parts = text.trim().split(CARD_SEPARATOR_PATTERN)
  const isContentPlan = parts.length > 1 && CONTENT_PLAN_PATTERN.test(parts[0] ?? '')
  const cards = parts.slice(isContentPlan ? 1 : 0).map((part) => readCard(part, isContentPlan))
  return cards.every((card) => card !== null) ? cards : null
}

function readCard(text: string, isInContentPlan: boolean): PastedCard | null {
  const match = CARD_PATTERN.exec(text)
  if (match === null) return null

  const [, title = '', brandLabel, details, ...sections] = match
  // In the order of SECTION_HEADINGS, without the starred takes.
  const [
    hook = '',
    spareHooks,
    steps = '',
    ,
    script = '',
    caption = '',
    hashtags = '',
    notes = '',
  ] = sections
  // Other documents have the same headings, and their second line is not a brand.
  const isCardWithoutSpeech = brandLabel !== undefined && hook === '' && script === ''
  const isExport =
    isInContentPlan || details !== '' || STEP_START_PATTERN.test(steps) || isCardWithoutSpeech
  if (!isExport) return null

  return {
    // A card without a title is exported under its hook or its first sentence.
    title: title === getCardTitle({ title: '', hook, script }) ? '' : title,
    hook,
    ...(spareHooks && { spareHooks: readSpareHooks(spareHooks) }),
    steps: splitItems(steps, STEP_START_PATTERN),
    script,
    caption,
    hashtags: parseHashtags(hashtags),
    notes,
  }
}

function readSpareHooks(text: string): string[] {
  const hooks = splitItems(text, SPARE_HOOK_START_PATTERN)
  return [...new Set(hooks.map((hook) => hook.replaceAll('\n  ', '\n')))]
}

function splitItems(text: string, itemStartPattern: RegExp): string[] {
  return text
    .split(itemStartPattern)
    .map((item) => item.trim())
    .filter((item) => item !== '')
}
