import { z } from 'zod'

/** Parses JSON text. The issue omits the message of `JSON.parse`, which quotes its input. */
export const jsonTextSchema = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text)
  } catch {
    context.addIssue('Must be JSON')
    return z.NEVER
  }
})
