import * as z from 'zod'

import { idSchema, timestampSchema } from '@/domain/fields'

export const clipSchema = z.object({
  id: idSchema,
  cardId: idSchema,
  /** The photo library's id, or `null` while only the app's own file holds the video. */
  assetId: z.string().nullable(),
  durationSec: z.number().nonnegative(),
  recordedAt: timestampSchema,
})

export type Clip = z.infer<typeof clipSchema>
