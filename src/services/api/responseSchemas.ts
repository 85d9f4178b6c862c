import * as z from 'zod'

import { CARD_LIMITS } from '@/domain/cards/card'
import { quotaSchema } from '@/domain/chat/quota'

import type { ApiSchemas } from './apiTypes'
import { errorCodeValues } from './schema.generated'

export const MAX_CARDS_PER_REPLY = 3

const MAX_TITLE_LENGTH = 120
const MAX_STEP_LENGTH = 500
const MAX_HASHTAG_LENGTH = 100

const requiredTextSchema = z.string().trim().min(1)
const hashtagSchema = z
  .string()
  .max(MAX_HASHTAG_LENGTH)
  .regex(/^#\S+$/)

export const generatedCardSchema: z.ZodType<ApiSchemas['GeneratedCard']> = z.object({
  title: requiredTextSchema.max(MAX_TITLE_LENGTH),
  hook: requiredTextSchema.max(CARD_LIMITS.hook),
  steps: z.array(requiredTextSchema.max(MAX_STEP_LENGTH)).min(1).max(CARD_LIMITS.stepCount),
  script: z.string().max(CARD_LIMITS.script),
  caption: z.string().max(CARD_LIMITS.caption),
  hashtags: z.array(hashtagSchema).max(CARD_LIMITS.hashtagCount),
})

export const sessionResponseSchema: z.ZodType<ApiSchemas['Session']> = z.object({
  userId: z.string().min(1),
  sessionToken: z.string().min(1),
})

export const quotaResponseSchema: z.ZodType<ApiSchemas['Quota']> = quotaSchema.omit({
  userId: true,
  plan: true,
})

export const generateResponseSchema: z.ZodType<ApiSchemas['GenerateResponse']> = z.object({
  reply: requiredTextSchema,
  cards: z.array(generatedCardSchema).max(MAX_CARDS_PER_REPLY),
  quota: quotaResponseSchema,
})

/** Rejects the HTML page with which a captive portal answers any request. */
export const emptyResponseSchema = z.literal('')

export const errorResponseSchema: z.ZodType<ApiSchemas['ErrorResponse']> = z.object({
  error: z.object({ code: z.enum(errorCodeValues), message: z.string() }),
})
