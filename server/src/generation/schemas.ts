import { z } from 'zod'
import { createTextSchema } from '../http/validation.js'
import { quotaParamsSchema, quotaSchema } from '../quota/schemas.js'
import { attachedCardSchema, generatedCardSchema, ideaSchema } from './card-schemas.js'

export const DEFAULT_CARD_COUNT = 1
export const DEFAULT_DURATION_SEC = 30
export const MAX_CARDS_PER_REQUEST = 3
export const MAX_IDEA_COUNT = 12
export const MAX_MESSAGE_LENGTH = 4000
export const MAX_MESSAGE_COUNT = 20

export const cardListSchema = z.array(generatedCardSchema).max(MAX_CARDS_PER_REQUEST)
export const ideaListSchema = z.array(ideaSchema).max(MAX_IDEA_COUNT)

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
    businessDetails: createTextSchema(0, 1500).optional().meta({
      description: 'Prices, hours and links, which the model may quote.',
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
    titles: z.array(ideaSchema.shape.title).max(MAX_IDEA_COUNT).optional().meta({
      description: 'The titles of the cards or ideas of a message, so that they are not repeated.',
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
      description: 'Idempotency key. A retry of the same request is not charged again.',
    }),
    cardCount: z.int().min(1).max(MAX_CARDS_PER_REQUEST).optional().meta({
      description:
        'Defaults to 1. Reduced to the remaining quota. Ignored with `attachedCard`, `topics` or `ideaCount`.',
    }),
    targetDurationSec: z.int().min(15).max(90).optional().meta({ description: 'Defaults to 30.' }),
    attachedCard: attachedCardSchema.optional(),
    topics: z.array(ideaSchema).min(1).max(MAX_CARDS_PER_REQUEST).optional().meta({
      description: 'Requests one card per topic. Reduced to the remaining quota.',
    }),
    ideaCount: z.int().min(1).max(MAX_IDEA_COUNT).optional().meta({
      description: 'Requests up to this many ideas instead of cards. The prompt is their theme.',
    }),
    ...quotaParamsSchema.shape,
  })
  .refine(
    ({ attachedCard, topics, ideaCount }) =>
      [attachedCard, topics, ideaCount].filter(Boolean).length <= 1,
    'Must have at most one of attachedCard, topics and ideaCount',
  )
  .meta({ id: 'GenerateRequest' })

export const generateResponseSchema = z
  .object({
    reply: messageTextSchema,
    cards: cardListSchema,
    ideas: ideaListSchema.optional().meta({ description: 'Only for a request with `ideaCount`.' }),
    quota: quotaSchema,
  })
  .meta({ id: 'GenerateResponse' })

export type Sector = z.infer<typeof sectorSchema>
export type Brand = z.infer<typeof brandSchema>
export type Message = z.infer<typeof messageSchema>
export type GenerateRequest = z.infer<typeof generateRequestSchema>
export type GenerateResponse = z.infer<typeof generateResponseSchema>
