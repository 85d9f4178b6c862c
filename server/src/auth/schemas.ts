import { z } from 'zod'

/**
 * Converts the full-width characters of Japanese and Chinese keyboards, and removes the invisible
 * format characters, such as direction marks, that pasted text can contain.
 */
function normalizeTypedText(text: string): string {
  return text.normalize('NFKC').replace(/\p{Format}/gu, '')
}

const emailSchema = z
  .string()
  .overwrite(normalizeTypedText)
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email())
  .meta({ description: 'Surrounding spaces and letter case are ignored.' })

const loginCodeSchema = z
  .string()
  .max(32)
  .transform((code) => normalizeTypedText(code).replace(/[\s-]/g, ''))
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
