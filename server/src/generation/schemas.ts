import { z } from 'zod'
import { createTextSchema } from '../http/validation.js'
import { quotaParamsSchema, quotaSchema } from '../quota/schemas.js'

export const MAX_CARDS_PER_REQUEST = 3
export const MAX_MESSAGE_LENGTH = 4000
export const MAX_MESSAGE_COUNT = 20

export const CARD_LIMITS = {
  titleLength: 120,
  hookLength: 150,
  stepCount: 12,
  stepLength: 500,
  scriptLength: 2000,
  captionLength: 2200,
  hashtagCount: 30,
  hashtagLength: 100,
}

const hashtagSchema = createTextSchema(2, CARD_LIMITS.hashtagLength).regex(
  /^#\S+$/,
  'Must begin with # and contain no spaces',
)

export const generatedCardSchema = z
  .object({
    title: createTextSchema(1, CARD_LIMITS.titleLength),
    hook: createTextSchema(1, CARD_LIMITS.hookLength),
    steps: z.array(createTextSchema(1, CARD_LIMITS.stepLength)).min(1).max(CARD_LIMITS.stepCount),
    script: createTextSchema(0, CARD_LIMITS.scriptLength),
    caption: createTextSchema(0, CARD_LIMITS.captionLength),
    hashtags: z.array(hashtagSchema).max(CARD_LIMITS.hashtagCount),
  })
  // With additionalProperties stated, requests and responses share one OpenAPI component.
  .meta({ id: 'GeneratedCard', additionalProperties: false })

export const cardListSchema = z.array(generatedCardSchema).max(MAX_CARDS_PER_REQUEST)

/** Also validates the model's reply, which the app sends back as history. */
export const messageTextSchema = createTextSchema(1, MAX_MESSAGE_LENGTH)

const sectorSchema = z
  .enum(['hairdresser', 'coach', 'food_service', 'fitness', 'retail', 'other'])
  .meta({ id: 'Sector' })

const brandSchema = z
  .object({
    name: createTextSchema(1, 80),
    description: createTextSchema(1, 500),
    audience: createTextSchema(0, 300),
    tone: createTextSchema(0, 60),
    sector: sectorSchema,
    outputLanguage: createTextSchema(1, 60).meta({
      description: 'The English name of a language, such as `Italian`.',
    }),
  })
  .meta({ id: 'Brand' })

const messageSchema = z
  .object({
    role: z.enum(['user', 'assistant']),
    text: messageTextSchema,
    cards: cardListSchema.optional().meta({
      description: 'The cards of the latest assistant message, so that the model can revise them.',
    }),
  })
  .meta({ id: 'Message' })

export const generateRequestSchema = z
  .object({
    brand: brandSchema,
    messages: z
      .array(messageSchema)
      .min(1)
      .max(MAX_MESSAGE_COUNT)
      .refine((messages) => messages.at(-1)?.role === 'user', 'Must end with a user message')
      .meta({ description: 'Oldest first. The last message is the prompt and has role `user`.' }),
    templateId: createTextSchema(1, 80).nullish().meta({
      description: 'A descriptive id, such as `hairdresser-before-after`.',
    }),
    requestId: z.uuid().toLowerCase().optional().meta({
      description: 'Idempotency key. A retry with the same id and prompt is not charged again.',
    }),
    cardCount: z.int().min(1).max(MAX_CARDS_PER_REQUEST).optional().meta({
      description: 'Defaults to 1. Reduced to the remaining quota.',
    }),
    targetDurationSec: z.int().min(15).max(90).optional().meta({ description: 'Defaults to 30.' }),
    ...quotaParamsSchema.shape,
  })
  .meta({ id: 'GenerateRequest' })

export const generateResponseSchema = z
  .object({ reply: messageTextSchema, cards: cardListSchema, quota: quotaSchema })
  .meta({ id: 'GenerateResponse' })

export type GeneratedCard = z.infer<typeof generatedCardSchema>
export type Sector = z.infer<typeof sectorSchema>
export type Message = z.infer<typeof messageSchema>
export type GenerateRequest = z.infer<typeof generateRequestSchema>
export type GenerateResponse = z.infer<typeof generateResponseSchema>
