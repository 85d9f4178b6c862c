import { urlToHttpOptions } from 'node:url'
import pRetry from 'p-retry'
import { z } from 'zod'
import type { ModelConfig } from '../config.js'
import { ApiError } from '../http/api-error.js'
import { formatIssues } from '../http/validation.js'
import { jsonTextSchema } from '../json-text.js'
import { assertSuccessfulResponse, identifierSchema, ProviderError } from './provider-error.js'

const MAX_OUTPUT_TOKENS = 1800
const MAX_RESPONSE_BYTES = 1_000_000
const RETRY_DELAY_MS = 1_000

const choiceSchema = z.object({
  finish_reason: identifierSchema,
  message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }).optional(),
})

const completionSchema = jsonTextSchema.pipe(z.object({ choices: z.tuple([choiceSchema]) }))

interface CompletionRequest {
  systemPrompt: string
  userPrompt: string
  responseFormat: object
}

/** Keeps the query, such as Azure's `api-version`, and omits credentials, which `fetch` rejects. */
function buildCompletionUrl(baseUrl: string): string {
  const { origin, pathname, search } = new URL(baseUrl)
  return `${origin}${pathname.replace(/\/$/, '')}/chat/completions${search}`
}

function buildRequestHeaders(config: ModelConfig): Headers {
  const headers = new Headers({ 'Content-Type': 'application/json' })
  const credentials = urlToHttpOptions(new URL(config.MODEL_BASE_URL)).auth
  if (config.MODEL_API_KEY) {
    headers.set('Authorization', `Bearer ${config.MODEL_API_KEY}`)
  } else if (credentials) {
    headers.set('Authorization', `Basic ${Buffer.from(credentials).toString('base64')}`)
  }
  return headers
}

function buildRequestBody(config: ModelConfig, request: CompletionRequest): string {
  const parameters: Record<string, unknown> = {
    model: config.MODEL_NAME,
    messages: [
      { role: 'system', content: request.systemPrompt },
      { role: 'user', content: request.userPrompt },
    ],
    response_format: request.responseFormat,
    // Ollama ignores the newer max_completion_tokens.
    max_tokens: MAX_OUTPUT_TOKENS,
    ...config.MODEL_EXTRA_BODY,
  }
  const entries = Object.entries(parameters).filter(([, value]) => value !== null)
  return JSON.stringify(Object.fromEntries(entries))
}

async function readResponseBody(stream: AsyncIterable<Uint8Array> | null): Promise<string> {
  const chunks: Uint8Array[] = []
  let byteCount = 0
  for await (const chunk of stream ?? []) {
    byteCount += chunk.length
    if (byteCount > MAX_RESPONSE_BYTES) {
      throw new ApiError('invalid_model_output', `The response exceeds ${MAX_RESPONSE_BYTES} bytes`)
    }
    chunks.push(chunk)
  }
  return Buffer.concat(chunks).toString()
}

async function fetchResponseBody(
  config: ModelConfig,
  request: CompletionRequest,
  signal: AbortSignal,
): Promise<string> {
  const response = await fetch(buildCompletionUrl(config.MODEL_BASE_URL), {
    method: 'POST',
    headers: buildRequestHeaders(config),
    body: buildRequestBody(config, request),
    redirect: 'manual',
    signal,
  })
  const body = await readResponseBody(response.body)
  assertSuccessfulResponse(response.status, body)
  return body
}

/** `fetch` reports a refused or reset connection as a `TypeError`. */
function isTransientError(error: Error): boolean {
  return error instanceof TypeError || (error instanceof ProviderError && error.isTransient)
}

/** Truncated and refused completions also arrive with status 200. */
function extractContent(responseBody: string): string {
  const result = completionSchema.safeParse(responseBody)
  if (!result.success) {
    const issues = formatIssues(result.error)
    throw new ApiError('invalid_model_output', `The response is not a completion. ${issues}`)
  }
  const [{ finish_reason: finishReason, message }] = result.data.choices
  // Together reports a normal end as `eos`.
  if (finishReason !== 'stop' && finishReason !== 'eos') {
    throw new ApiError('invalid_model_output', `The completion has finish_reason ${finishReason}`)
  }
  if (message?.refusal) {
    throw new ApiError('invalid_model_output', 'The completion is a refusal')
  }
  return message?.content ?? ''
}

/** Returns the text that the model wrote. Retries a transient failure once. */
export async function requestCompletion(
  config: ModelConfig,
  request: CompletionRequest,
  signal: AbortSignal,
): Promise<string> {
  try {
    const responseBody = await pRetry(() => fetchResponseBody(config, request, signal), {
      retries: 1,
      minTimeout: RETRY_DELAY_MS,
      shouldRetry: ({ error }) => isTransientError(error),
      signal,
    })
    return extractContent(responseBody)
  } catch (error) {
    signal.throwIfAborted()
    // The upstream status is not forwarded: the app treats 401 and 429 as the user's own.
    throw error instanceof ApiError
      ? error
      : new ApiError('model_unavailable', 'The model request failed', { cause: error })
  }
}
