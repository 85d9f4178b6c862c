import { z } from 'zod'
import { isValidTimeZone } from './time-zone.js'

const planSchema = z.enum(['none', 'monthly', 'annual']).meta({ id: 'Plan' })

/** The query of `GET /quota`, and part of the body of `POST /generate`. */
export const quotaParamsSchema = z.object({
  plan: planSchema.optional().meta({ description: 'Defaults to `none`.' }),
  purchasedAt: z.iso.datetime({ offset: true }).max(40).optional().meta({
    description:
      'Start of the subscription, or of its trial. Its day of the month starts each paid period.',
  }),
  timeZone: z
    .string()
    .max(64)
    .refine(isValidTimeZone, 'Must be an IANA time zone')
    .optional()
    .meta({ description: 'An IANA time zone. Defaults to `UTC`.' }),
})

export const quotaSchema = z
  .object({
    periodStart: z.iso.date().meta({ description: 'First day of the period, in `timeZone`.' }),
    periodEnd: z.iso.date().meta({
      description: 'Exclusive: the first day of the next period, on which the quota renews.',
    }),
    limit: z.int().positive(),
    used: z.int().nonnegative().meta({ description: 'Never greater than `limit`.' }),
    syncedAt: z.iso.datetime(),
  })
  .meta({ id: 'Quota' })

export type Plan = z.infer<typeof planSchema>
export type QuotaParams = z.infer<typeof quotaParamsSchema>
export type Quota = z.infer<typeof quotaSchema>
