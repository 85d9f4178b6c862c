import * as z from 'zod'

import { cardContentSchema } from '@/domain/cards/card'
import { idSchema, timestampSchema } from '@/domain/fields'

/** A generated card as the chat shows it. Saving it creates a `VideoCard` with the same id. */
const cardPreviewSchema = cardContentSchema.extend({ id: idSchema })

export const messageSchema = z.object({
  id: idSchema,
  brandId: idSchema,
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  templateId: z.string().nullable(),
  /** The ids of the previews that the user saved to the library. */
  cardIds: z.array(idSchema),
  cards: z.array(cardPreviewSchema),
  status: z.enum(['sending', 'sent', 'failed']),
  createdAt: timestampSchema,
})

export type CardPreview = z.infer<typeof cardPreviewSchema>
export type ChatMessage = z.infer<typeof messageSchema>
