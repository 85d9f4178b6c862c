import * as z from 'zod'

import { timestampSchema } from '@/domain/fields'

export const quotaSchema = z.object({
  periodStart: z.iso.date(),
  periodEnd: z.iso.date(),
  limit: z.int(),
  used: z.int(),
  syncedAt: timestampSchema,
})

export type QuotaState = z.infer<typeof quotaSchema>
