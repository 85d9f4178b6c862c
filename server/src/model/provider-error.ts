import { z } from 'zod'
import { jsonTextSchema } from '../json-text.js'

/** Anything else is dropped, because free text from a provider can quote the prompt. */
export const identifierSchema = z
  .union([z.int(), z.string().regex(/^[\w.[\]-]{1,80}$/)])
  .optional()
  .catch(undefined)

const errorBodySchema = jsonTextSchema.pipe(
  z.object({
    error: z.object({ code: identifierSchema, type: identifierSchema, param: identifierSchema }),
  }),
)

type Identifier = z.infer<typeof identifierSchema>

interface ProviderErrorFields {
  status: number
  code?: Identifier
  type?: Identifier
  param?: Identifier
}

/** The cause of a failed model call, in fields that can be logged. */
export class ProviderError extends Error {
  readonly status: number
  readonly code: Identifier
  readonly providerType: Identifier
  readonly param: Identifier

  constructor({ status, code, type, param }: ProviderErrorFields) {
    super(`The model server responded with status ${status}`)
    this.status = status
    this.code = code
    this.providerType = type
    this.param = param
  }

  /** OpenRouter reports some failures inside a 200, with the actual status as `code`. */
  get isTransient(): boolean {
    const status = this.status === 200 ? Number(this.code) : this.status
    return status === 429 || status >= 500
  }
}

export function assertSuccessfulResponse(status: number, body: string): void {
  const error = errorBodySchema.safeParse(body).data?.error
  if (status !== 200 || error) {
    throw new ProviderError({ status, ...error })
  }
}
