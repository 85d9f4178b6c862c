// Sends fixed briefs to the configured model, and prints the output and latency of each call.
import { loadConfigOrExit, modelConfigSchema } from '../src/config.js'
import { MODEL_TIMEOUT_MS } from '../src/generation/abort-signal.js'
import { buildCardInputs } from '../src/generation/card-inputs.js'
import type { CardInput, IdeasInput } from '../src/generation/card-writer.js'
import { parseIdeasOutput } from '../src/generation/model-output.js'
import { formatCard, formatIdea } from '../src/generation/plain-text.js'
import { MAX_CARDS_PER_REQUEST, type GenerateRequest } from '../src/generation/schemas.js'
import { writeCard } from '../src/generation/write-reply.js'
import { ApiError } from '../src/http/api-error.js'
import { serializeError } from '../src/logger.js'
import { createModelCardWriter } from '../src/model/model-card-writer.js'
import { MODEL_BRIEFS } from './model-briefs.js'

interface CallResult {
  isValid: boolean
  latencySec: number
  text: string
}

const cardWriter = createModelCardWriter(loadConfigOrExit(modelConfigSchema))

async function writeCardText(input: CardInput, signal: AbortSignal): Promise<string> {
  const { reply = '', card } = await writeCard({ cardWriter, modelSignal: signal }, input)
  if (!card) {
    throw new ApiError('invalid_model_output', 'The model wrote no card for a clear brief')
  }
  const characterCount = [...card.hook, ...card.script].length
  return `Reply: ${reply}\n${formatCard(card)}\nHook and script: ${characterCount} characters`
}

async function writeIdeasText(input: IdeasInput, signal: AbortSignal): Promise<string> {
  const { reply = '', ideas } = parseIdeasOutput(await cardWriter.writeIdeas(input, signal))
  return [`Reply: ${reply}`, ...ideas.map(formatIdea)].join('\n')
}

function formatError(error: unknown): string {
  return JSON.stringify(serializeError(error), (key, value: unknown) =>
    key === 'stack' ? undefined : value,
  )
}

async function measureCall(
  writeText: (signal: AbortSignal) => Promise<string>,
): Promise<CallResult> {
  const signal = AbortSignal.timeout(MODEL_TIMEOUT_MS)
  const startTime = performance.now()
  const getLatencySec = (): number => (performance.now() - startTime) / 1000
  try {
    const text = await writeText(signal)
    return { isValid: true, text, latencySec: getLatencySec() }
  } catch (error) {
    const text = signal.aborted ? `No output within ${MODEL_TIMEOUT_MS} ms` : formatError(error)
    return { isValid: false, text, latencySec: getLatencySec() }
  }
}

/** Makes the calls of one request concurrently, as the server does. */
function runBrief(request: GenerateRequest): Promise<CallResult>[] {
  const { ideaCount } = request
  if (ideaCount) {
    return [measureCall((signal) => writeIdeasText({ ...request, ideaCount }, signal))]
  }
  const inputs = buildCardInputs(request, {
    maxCardCount: MAX_CARDS_PER_REQUEST,
    isRedelivery: false,
  })
  return inputs.map((input) => measureCall((signal) => writeCardText(input, signal)))
}

const results: CallResult[] = []
for (const [description, request] of Object.entries(MODEL_BRIEFS)) {
  console.log(`# ${description}\n`)
  for (const result of await Promise.all(runBrief(request))) {
    const status = result.isValid ? 'VALID' : 'FAILED'
    console.log(`${status} in ${result.latencySec.toFixed(1)} s\n${result.text}\n`)
    results.push(result)
  }
}

const validCount = results.filter((result) => result.isValid).length
const maxLatencySec = Math.max(...results.map((result) => result.latencySec))
console.log(
  `${validCount} of ${results.length} calls valid. Slowest: ${maxLatencySec.toFixed(1)} s.`,
)
process.exitCode = validCount === results.length ? 0 : 1
