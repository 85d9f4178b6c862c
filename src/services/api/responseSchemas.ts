import * as z from 'zod'

import { CARD_LIMITS } from '@/domain/cards/card'
import { MAX_CARDS_PER_REPLY } from '@/domain/chat/message'
import { usageSchema } from '@/domain/chat/quota'

import type { ApiSchemas } from './apiTypes'
import { errorCodeValues } from './schema.generated'

export const MAX_IDEA_COUNT = 12
export const MAX_FORMAT_LENGTH = 40

const requiredTextSchema = z.string().trim().min(1)

export const hashtagSchema = z
  .string()
  .max(CARD_LIMITS.hashtag)
  .regex(/^#\S+$/)

export const cardTextSchema = z.object({
  title: requiredTextSchema.max(CARD_LIMITS.title),
  hook: requiredTextSchema.max(CARD_LIMITS.hook),
  steps: z.array(requiredTextSchema.max(CARD_LIMITS.step)).min(1).max(CARD_LIMITS.stepCount),
  script: z.string().max(CARD_LIMITS.script),
  caption: z.string().max(CARD_LIMITS.caption),
  hashtags: z.array(hashtagSchema).max(CARD_LIMITS.hashtagCount),
})

const generatedCardSchema = cardTextSchema.extend({
  spareHooks: z.array(z.string()).optional(),
  topicIndex: z.int().optional(),
})

export const sessionResponseSchema: z.ZodType<ApiSchemas['Session']> = z.object({
  userId: z.string().min(1),
  sessionToken: z.string().min(1),
})

export const quotaResponseSchema: z.ZodType<ApiSchemas['Quota']> = usageSchema

export const generateResponseSchema: z.ZodType<ApiSchemas['GenerateResponse']> = z.object({
  reply: requiredTextSchema,
  cards: z.array(generatedCardSchema).max(MAX_CARDS_PER_REPLY),
  ideas: z
    .array(z.object({ title: requiredTextSchema, format: z.string() }))
    .min(1)
    .max(MAX_IDEA_COUNT)
    .optional(),
  quota: quotaResponseSchema,
})

/** Rejects the HTML page with which a captive portal answers any request. */
export const emptyResponseSchema = z.literal('')

export const errorResponseSchema: z.ZodType<ApiSchemas['ErrorResponse']> = z.object({
  error: z.object({
    code: z.enum(errorCodeValues),
    message: z.string(),
    isAccountDeleted: z.boolean().optional(),
  }),
})
