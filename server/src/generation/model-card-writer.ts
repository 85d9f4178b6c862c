import OpenAI from 'openai'
import type { ChatCompletionCreateParamsNonStreaming } from 'openai/resources'
import { z } from 'zod'
import type { ModelConfig } from '../config.js'
import { ApiError } from '../http/api-error.js'
import { formatIssues } from '../http/validation.js'
import type { CardWriter, CardWriterInput } from './card-writer.js'
import { buildSystemPrompt, buildUserPrompt } from './prompt.js'
import { buildResponseFormat } from './response-format.js'

const MAX_TOKENS_PER_CARD = 1800

/** Truncated and refused completions also arrive with status 200. */
const finishedChoiceSchema = z.object({
  finish_reason: z.literal('stop'),
  message: z.object({ content: z.string().min(1), refusal: z.literal('').nullish() }),
})

const completionSchema = z.object({ choices: z.tuple([finishedChoiceSchema]) })

function buildCompletionRequest(
  model: string,
  input: CardWriterInput,
): ChatCompletionCreateParamsNonStreaming {
  return {
    model,
    messages: [
      { role: 'system', content: buildSystemPrompt(input) },
      { role: 'user', content: buildUserPrompt(input) },
    ],
    response_format: buildResponseFormat(input.cardCount),
    // Ollama ignores the newer max_completion_tokens.
    max_tokens: MAX_TOKENS_PER_CARD * input.cardCount,
  }
}

function extractContent(completion: unknown): string {
  const result = completionSchema.safeParse(completion)
  if (!result.success) {
    const issues = formatIssues(result.error)
    throw new ApiError('invalid_model_output', `The completion is incomplete or refused. ${issues}`)
  }
  return result.data.choices[0].message.content
}

/** Calls any server that implements the OpenAI chat completions protocol. */
export function createModelCardWriter(config: ModelConfig): CardWriter {
  // An option that is left undefined would be read from an OPENAI_* environment variable.
  const client = new OpenAI({
    baseURL: config.MODEL_BASE_URL,
    // The client requires a key. A server without authentication ignores it.
    apiKey: config.MODEL_API_KEY ?? 'unused',
    organization: null,
    project: null,
    logLevel: 'off',
    maxRetries: 0,
    // To follow a redirect, fetch would keep a second copy of each request body.
    fetchOptions: { redirect: 'error' },
  })

  return {
    async writeCards(input, signal) {
      const completion = await client.chat.completions
        .create(buildCompletionRequest(config.MODEL_NAME, input), { signal })
        .catch((error: unknown) => {
          signal.throwIfAborted()
          // The upstream status is not forwarded: the app treats 401 and 429 as the user's own.
          throw new ApiError('model_unavailable', 'The model request failed', { cause: error })
        })
      return extractContent(completion)
    },
  }
}
