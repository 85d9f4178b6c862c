import { z } from 'zod'
import { cardListSchema, ideaListSchema, messageTextSchema } from '../generation/schemas.js'

export const reportRequestSchema = z
  .object({
    reply: messageTextSchema,
    cards: cardListSchema.optional(),
    ideas: ideaListSchema.optional(),
  })
  .meta({ id: 'ReportRequest' })

export type ReportRequest = z.infer<typeof reportRequestSchema>
