import type { Logger } from 'pino'
import { ApiError } from '../http/api-error.js'
import { ResponseClosedError } from '../http/error-handlers.js'
import type { CardAllowance } from '../quota/rules.js'
import { buildCardInputs } from './card-inputs.js'
import type { AttachedCard } from './card-schemas.js'
import type { CardInput, CardWriter, IdeasInput } from './card-writer.js'
import { isDuplicateCard, isUnchangedCard, removeDuplicates } from './duplicates.js'
import { parseCardOutput, parseIdeasOutput, type CardOutput } from './model-output.js'
import type { GenerateRequest, GenerateResponse } from './schemas.js'

/** Replaces an empty `reply`, which a client could not send back as history. */
const DEFAULT_REPLY = 'Here you go.'

export interface WriterContext {
  cardWriter: CardWriter
  modelSignal: AbortSignal
  logger: Logger
}

export type Reply = Omit<GenerateResponse, 'quota'>

/** Returns the cards that the request can ask to revise. */
function listOriginalCards({ source, messages }: CardInput): AttachedCard[] {
  return source.kind === 'attachment'
    ? [source.attachedCard]
    : messages.flatMap((message) => message.cards ?? [])
}

/** Makes one model call, and throws `invalid_model_output` unless its output can be delivered. */
export async function writeCard(
  { cardWriter, modelSignal }: Omit<WriterContext, 'logger'>,
  input: CardInput,
): Promise<CardOutput> {
  const { source, isCardRequired } = input
  const { reply, card } = parseCardOutput(await cardWriter.writeCard(input, modelSignal))
  if (!card && isCardRequired) {
    throw new ApiError('invalid_model_output', 'The model wrote no card, although one is required')
  }
  if (card && listOriginalCards(input).some((original) => isUnchangedCard(original, card))) {
    throw new ApiError('invalid_model_output', 'The model returned a card of the request unchanged')
  }
  const topicIndex = source.kind === 'topic' ? source.topicIndex : undefined
  return { reply, card: card && { ...card, topicIndex } }
}

/** Returns the distinct cards of `outputs`, or else their first question. */
function mergeOutputs(outputs: CardOutput[]): Reply | undefined {
  const cards = removeDuplicates(
    outputs.flatMap(({ card }) => card ?? []),
    isDuplicateCard,
  )
  if (cards.length > 0) {
    const reply = outputs.find((output) => output.card && output.reply)?.reply
    return { reply: reply ?? DEFAULT_REPLY, cards }
  }
  const question = outputs.find((output) => output.reply)?.reply
  return question ? { reply: question, cards } : undefined
}

async function writeCards(context: WriterContext, inputs: CardInput[]): Promise<Reply> {
  const results = await Promise.allSettled(inputs.map((input) => writeCard(context, input)))
  const outputs = results
    .filter((result) => result.status === 'fulfilled')
    .map(({ value }) => value)
  const errors = results
    .filter((result) => result.status === 'rejected')
    .map(({ reason }): unknown => reason)

  const reply = mergeOutputs(outputs)
  if (!reply) {
    throw errors.length > 0
      ? errors[0]
      : new ApiError('invalid_model_output', 'The model wrote neither a card nor a question')
  }
  for (const error of errors.filter((error) => !(error instanceof ResponseClosedError))) {
    context.logger.warn({ err: error }, 'model call failed')
  }
  return reply
}

async function writeIdeas(
  { cardWriter, modelSignal }: WriterContext,
  input: IdeasInput,
): Promise<Reply> {
  const { reply, ideas } = parseIdeasOutput(await cardWriter.writeIdeas(input, modelSignal))
  return { reply: reply ?? DEFAULT_REPLY, cards: [], ideas: ideas.slice(0, input.ideaCount) }
}

/** Returns validated ideas, cards within `allowance`, or a question. */
export function writeReply(
  context: WriterContext,
  request: GenerateRequest,
  allowance: CardAllowance,
): Promise<Reply> {
  const { brand, messages, templateId, ideaCount } = request
  return ideaCount
    ? writeIdeas(context, { brand, messages, templateId, ideaCount })
    : writeCards(context, buildCardInputs(request, allowance))
}
