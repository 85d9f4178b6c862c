import { z } from 'zod'
import { ApiError } from './api-error.js'

const MAX_REPORTED_ISSUES = 10

/** A trimmed string whose length is counted in code points. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine((text) => !text.includes('\0'), 'Must not contain a NUL character')
    .refine((text) => text.isWellFormed(), 'Must not contain a lone surrogate')
}

/** Example: `brand.name: Too big: expected string to have <=80 characters`. */
export function formatIssues(error: z.ZodError): string {
  return error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map((issue) => `${issue.path.join('.') || 'body'}: ${issue.message}`)
    .join('; ')
}

export function parseRequest<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input)
  if (!result.success) {
    throw new ApiError('invalid_request', formatIssues(result.error))
  }
  return result.data
}
