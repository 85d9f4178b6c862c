import type { ModelConfig } from '../config.js'
import { ApiError } from '../http/api-error.js'
import type { CardWriter, CardWriterInput } from './card-writer.js'
import { extractCompletionContent } from './model-output.js'
import { postJson } from './post-json.js'
import { buildSystemPrompt, buildUserPrompt } from './prompt.js'
import { buildResponseFormat } from './response-format.js'

const MAX_TOKENS_PER_CARD = 1800

function buildCompletionRequest(model: string, input: CardWriterInput): object {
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

/** Calls any server that implements the OpenAI chat completions protocol. */
export function createModelCardWriter(config: ModelConfig): CardWriter {
  const url = new URL(`${config.MODEL_BASE_URL.replace(/\/$/, '')}/chat/completions`)
  const headers = config.MODEL_API_KEY ? { Authorization: `Bearer ${config.MODEL_API_KEY}` } : {}

  return {
    // Not async: a suspended async function would retain the prompt during the model call.
    writeCards(input, signal) {
      return postJson(url, buildCompletionRequest(config.MODEL_NAME, input), { headers, signal })
        .catch((error: unknown) => {
          signal.throwIfAborted()
          // The upstream status is not forwarded: the app treats 401 and 429 as the user's own.
          throw new ApiError('model_unavailable', 'The model request failed', { cause: error })
        })
        .then(extractCompletionContent)
    },
  }
}
