import { z } from 'zod'
import { ApiError } from '../http/api-error.js'
import { formatIssues } from '../http/validation.js'
import { jsonTextSchema } from '../json-text.js'
import {
  CARD_LIMITS,
  cardTextSchema,
  ideaSchema,
  type GeneratedCard,
  type Idea,
} from './card-schemas.js'
import { isSameText, removeDuplicates } from './duplicates.js'
import { messageTextSchema } from './schemas.js'

/** Bounds the search for duplicates, which is quadratic. */
const MAX_LIST_LENGTH = 50

export interface CardOutput {
  reply?: string
  card: GeneratedCard | null
}

interface IdeasOutput {
  reply?: string
  ideas: Idea[]
}

/** Example: `['hair care', '#curls, #salon']` becomes `['#haircare', '#curls', '#salon']`. */
function normalizeHashtags(hashtags: string[]): string[] {
  const names = hashtags
    .flatMap((hashtag) => hashtag.replace(/\s/g, '').split(/[#＃,]/))
    .filter((name) => name !== '')
  return [...new Set(names)].map((name) => `#${name}`)
}

function selectSpareHooks(hook: string, candidates: string[]): string[] {
  return removeDuplicates(candidates, isSameText)
    .filter((candidate) => !isSameText(candidate, hook))
    .slice(0, CARD_LIMITS.spareHookCount)
}

/** Parses a list, and drops its invalid items instead of rejecting it. */
function createValidItemsSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .array(z.unknown())
    .transform((items) =>
      items.slice(0, MAX_LIST_LENGTH).flatMap((item) => itemSchema.safeParse(item).data ?? []),
    )
}

/** An invalid reply does not reject the card or the ideas beside it. */
const replySchema = messageTextSchema.optional().catch(undefined)

const modelCardSchema = cardTextSchema
  .extend({
    spareHooks: createValidItemsSchema(cardTextSchema.shape.hook).catch([]),
    hashtags: z.array(z.string()).transform(normalizeHashtags).pipe(cardTextSchema.shape.hashtags),
  })
  .transform((card) => ({ ...card, spareHooks: selectSpareHooks(card.hook, card.spareHooks) }))

const modelIdeaSchema = z.object({
  title: ideaSchema.shape.title.overwrite((title) => title.replace(/\s+/g, ' ')),
  format: ideaSchema.shape.format.catch(''),
})

const cardOutputSchema = z.object({ reply: replySchema, card: modelCardSchema.nullable() })

const ideasOutputSchema = z.object({
  reply: replySchema,
  ideas: createValidItemsSchema(modelIdeaSchema)
    .refine((ideas) => ideas.length > 0, 'Must contain a valid idea')
    .transform((ideas) => removeDuplicates(ideas, (a, b) => isSameText(a.title, b.title))),
})

/** Removes the reasoning that some models put first, and a code fence. */
function extractJsonText(text: string): string {
  const answer = text.replace(/^\s*<think>.*?<\/think>/s, '').trim()
  return answer.match(/^```(?:json)?(.*)```$/is)?.[1] ?? answer
}

function parseOutput<Output>(schema: z.ZodType<Output>, text: string): Output {
  const result = jsonTextSchema.pipe(schema).safeParse(extractJsonText(text))
  if (!result.success) {
    const issues = formatIssues(result.error)
    throw new ApiError('invalid_model_output', `The model output is invalid. ${issues}`)
  }
  return result.data
}

/** Corrects formatting only. A card that breaks a limit throws `invalid_model_output`. */
export function parseCardOutput(text: string): CardOutput {
  return parseOutput(cardOutputSchema, text)
}

/** Drops invalid and repeated ideas, and throws `invalid_model_output` if none is left. */
export function parseIdeasOutput(text: string): IdeasOutput {
  return parseOutput(ideasOutputSchema, text)
}
