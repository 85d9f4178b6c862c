import { z } from 'zod'
import { ApiError } from '../http/api-error.js'
import { formatIssues } from '../http/validation.js'
import { generatedCardSchema } from './card-schemas.js'
import { MAX_CARDS_PER_REQUEST, messageTextSchema } from './schemas.js'

/** Example: `['hair care', '#curls, #salon']` becomes `['#haircare', '#curls', '#salon']`. */
function normalizeHashtags(hashtags: string[]): string[] {
  const names = hashtags
    .flatMap((hashtag) => hashtag.replace(/\s/g, '').split(/[#＃,]/))
    .filter((name) => name !== '')
  return [...new Set(names)].map((name) => `#${name}`)
}

function removeCodeFence(text: string): string {
  return text.trim().match(/^```(?:json)?(.*)```$/is)?.[1] ?? text
}

const modelCardSchema = generatedCardSchema.extend({
  hashtags: z
    .array(z.string())
    .transform(normalizeHashtags)
    .pipe(generatedCardSchema.shape.hashtags),
})

const modelOutputSchema = z.object({
  reply: messageTextSchema,
  cards: z.array(modelCardSchema).max(MAX_CARDS_PER_REQUEST),
})

/** Truncated and refused completions also arrive with status 200. */
const finishedChoiceSchema = z.object({
  finish_reason: z.literal('stop'),
  message: z.object({ content: z.string().min(1), refusal: z.literal('').nullish() }),
})

const completionSchema = z.object({ choices: z.tuple([finishedChoiceSchema]) })

export type ModelOutput = z.infer<typeof modelOutputSchema>

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch (error) {
    throw new ApiError('invalid_model_output', 'The model output is not JSON', { cause: error })
  }
}

function parseModelJson<Output>(schema: z.ZodType<Output>, text: string): Output {
  const result = schema.safeParse(parseJson(text))
  if (!result.success) {
    const issues = formatIssues(result.error)
    throw new ApiError('invalid_model_output', `The model output is invalid. ${issues}`)
  }
  return result.data
}

/** Returns the text that the model wrote, from the body of a chat completions response. */
export function extractCompletionContent(responseBody: string): string {
  return parseModelJson(completionSchema, responseBody).choices[0].message.content
}

/** Corrects formatting only. Output that breaks a limit throws `invalid_model_output`. */
export function parseModelOutput(text: string): ModelOutput {
  return parseModelJson(modelOutputSchema, removeCodeFence(text))
}
