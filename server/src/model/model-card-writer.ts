import type { ModelConfig } from '../config.js'
import type { CardWriter } from '../generation/card-writer.js'
import { buildCardPrompt } from './card-prompt.js'
import { requestCompletion } from './completion-client.js'
import { buildIdeasPrompt } from './ideas-prompt.js'
import { buildCardResponseFormat, IDEAS_RESPONSE_FORMAT } from './response-format.js'
import { buildUserPrompt } from './user-prompt.js'

/** Calls any server that implements the OpenAI chat completions protocol. */
export function createModelCardWriter(config: ModelConfig): CardWriter {
  return {
    writeCard(input, signal) {
      const request = {
        systemPrompt: buildCardPrompt(input),
        userPrompt: buildUserPrompt(input, input.source),
        responseFormat: buildCardResponseFormat(input.isCardRequired),
      }
      return requestCompletion(config, request, signal)
    },

    writeIdeas(input, signal) {
      const request = {
        systemPrompt: buildIdeasPrompt(input.ideaCount),
        userPrompt: buildUserPrompt(input),
        responseFormat: IDEAS_RESPONSE_FORMAT,
      }
      return requestCompletion(config, request, signal)
    },
  }
}
