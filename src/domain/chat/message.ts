import * as z from 'zod'

import { cardContentSchema } from '@/domain/cards/card'
import { idSchema, timestampSchema } from '@/domain/fields'

/** In code points. The server enforces the same limit. */
export const MAX_MESSAGE_LENGTH = 4000

export const CARD_COUNT_OPTIONS = [1, 2, 3] as const
export const DURATION_OPTIONS_SEC = [15, 30, 60, 90] as const

const generationOptionsSchema = z.object({
  cardCount: z.literal(CARD_COUNT_OPTIONS),
  targetDurationSec: z.literal(DURATION_OPTIONS_SEC),
})

const sendFailureSchema = z.object({
  reason: z.enum([
    'interrupted',
    'invalidOutput',
    'network',
    'quotaExhausted',
    'rateLimited',
    'requestIdConflict',
    'server',
    'storage',
    'timeout',
    'unauthorized',
  ]),
  /** The end of the rate limit. */
  retryAt: timestampSchema.optional(),
})

/** A generated card as the chat shows it. Saving it creates a `VideoCard` with the same id. */
const cardPreviewSchema = cardContentSchema.extend({ id: idSchema })

export const messageSchema = z.object({
  /** A user message's id is also its `requestId`, so the server charges a retry only once. */
  id: idSchema,
  brandId: idSchema,
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  templateId: z.string().nullable(),
  /** The ids of the previews that the user saved to the library. */
  cardIds: z.array(idSchema),
  cards: z.array(cardPreviewSchema),
  status: z.enum(['sending', 'sent', 'failed']),
  /** Only on a user message. */
  options: generationOptionsSchema.optional(),
  /** Only while `status` is `failed`. */
  failure: sendFailureSchema.optional(),
  createdAt: timestampSchema,
})

export type GenerationOptions = z.infer<typeof generationOptionsSchema>
export type SendFailure = z.infer<typeof sendFailureSchema>
export type CardPreview = z.infer<typeof cardPreviewSchema>
export type ChatMessage = z.infer<typeof messageSchema>

export function markFailed(message: ChatMessage, failure: SendFailure): ChatMessage {
  return { ...message, status: 'failed', failure }
}
