import { z } from 'zod'

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email())
  .meta({ description: 'Surrounding spaces and letter case are ignored.' })

const loginCodeSchema = z
  .string()
  .max(32)
  // NFKC converts the full-width digits of Japanese and Chinese keyboards.
  .transform((code) => code.normalize('NFKC').replace(/[\s-]/g, ''))
  .pipe(z.string().regex(/^\d{6}$/, 'Must be 6 digits'))
  .meta({ description: 'Six digits. Spaces and hyphens are ignored.' })

export const requestCodeRequestSchema = z
  .object({ email: emailSchema })
  .meta({ id: 'RequestCodeRequest' })

export const verifyRequestSchema = z
  .object({ email: emailSchema, code: loginCodeSchema })
  .meta({ id: 'VerifyRequest' })

export const sessionSchema = z
  .object({ userId: z.uuid(), sessionToken: z.string() })
  .meta({ id: 'Session' })

export type VerifyRequest = z.infer<typeof verifyRequestSchema>
export type Session = z.infer<typeof sessionSchema>
