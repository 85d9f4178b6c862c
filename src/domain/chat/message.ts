import * as z from 'zod'

import { cardContentSchema } from '@/domain/cards/card'
import { idSchema, timestampSchema } from '@/domain/fields'

/** In code points. The server enforces the same limit. */
export const MAX_MESSAGE_LENGTH = 4000

export const MAX_CARDS_PER_REPLY = 3
export const CARD_COUNT_OPTIONS = [1, 2, 3] as const
export const DURATION_OPTIONS_SEC = [15, 30, 60, 90] as const

export const generationOptionsSchema = z.object({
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
    'replyLimit',
    'requestIdConflict',
    'server',
    'storage',
    'timeout',
    'unauthorized',
  ]),
  /** The end of the rate limit. */
  retryAt: timestampSchema.optional(),
  /** Covers every attempt of the request. Read it with `mayBeCharged`. */
  isChargePossible: z.boolean().optional(),
})

/** A generated card as the chat shows it. Saving it creates a `VideoCard` with the same id. */
const cardPreviewSchema = cardContentSchema.extend({
  id: idSchema,
  spareHooks: z.array(z.string()).optional(),
})

/** The card that is saved or written for an idea has the same id. */
export const ideaSchema = z.object({ id: idSchema, title: z.string(), format: z.string() })

export const ideasTaskSchema = z.object({ type: z.literal('ideas') })
/** `card` is a copy of a library card or a preview, with the id of its source. */
export const revisionTaskSchema = z.object({ type: z.literal('revision'), card: cardPreviewSchema })
const topicsTaskSchema = z.object({ type: z.literal('topics'), ideas: z.array(ideaSchema) })

const taskSchema = z.discriminatedUnion('type', [
  ideasTaskSchema,
  revisionTaskSchema,
  topicsTaskSchema,
])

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
  /** Only on a user message. Without it, the prompt asks for new cards. */
  task: taskSchema.optional(),
  /** Only on a reply: the user message that it answers. Absent in format version 1. */
  promptId: idSchema.optional(),
  /** Only on the reply to an `ideas` task. */
  ideas: z.array(ideaSchema).optional(),
  /** Only while `status` is `failed`. */
  failure: sendFailureSchema.optional(),
  createdAt: timestampSchema,
})

export type SendFailure = z.infer<typeof sendFailureSchema>
export type CardPreview = z.infer<typeof cardPreviewSchema>
export type Idea = z.infer<typeof ideaSchema>
export type ChatMessage = z.infer<typeof messageSchema>

export function markFailed(message: ChatMessage, failure: SendFailure): ChatMessage {
  return { ...message, status: 'failed', failure }
}

/** Applies to a failure without `isChargePossible`: an interruption, or one in format version 1. */
const UNKNOWN_OUTCOME_REASONS: readonly SendFailure['reason'][] = [
  'interrupted',
  'network',
  'server',
  'timeout',
]

/** Whether the server may have charged for a reply that never arrived. Its retry is then free. */
export function mayBeCharged({ task, failure }: Pick<ChatMessage, 'task' | 'failure'>): boolean {
  if (failure === undefined || task?.type === 'ideas') return false
  return failure.isChargePossible ?? UNKNOWN_OUTCOME_REASONS.includes(failure.reason)
}
