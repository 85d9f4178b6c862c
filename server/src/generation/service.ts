import { randomUUID } from 'node:crypto'
import type { Dependencies, Settings } from '../dependencies.js'
import { computeHmac } from '../hashing.js'
import { applyPlanPolicy } from '../quota/rules.js'
import {
  chargeCards,
  getCardAllowance,
  getQuotaStatus,
  type ChargeRequest,
} from '../quota/service.js'
import type { CardWriter } from './card-writer.js'
import { parseModelOutput, type ModelOutput } from './model-output.js'
import type { GenerateRequest, GenerateResponse } from './schemas.js'

const DEFAULT_CARD_COUNT = 1

export function buildChargeRequest(
  { hmacSecret, trustClientPlan }: Settings,
  userId: string,
  request: GenerateRequest,
): ChargeRequest {
  const { requestId = randomUUID(), messages } = request
  return {
    userId,
    requestId,
    // Includes requestId, so that the table does not reveal which prompts are equal.
    promptHmac: computeHmac(hmacSecret, `${requestId}:${messages.at(-1)?.text}`),
    quotaParams: applyPlanPolicy(request, trustClientPlan),
  }
}

/** Returns validated output with no more cards than `request` and `allowance` permit. */
export async function writeValidatedCards(
  cardWriter: CardWriter,
  request: GenerateRequest,
  allowance: number,
  signal: AbortSignal,
): Promise<ModelOutput> {
  const cardCount = Math.min(request.cardCount ?? DEFAULT_CARD_COUNT, allowance)
  const outputText = await cardWriter.writeCards({ ...request, cardCount }, signal)
  const { reply, cards } = parseModelOutput(outputText)
  return { reply, cards: cards.slice(0, cardCount) }
}

/** Charges only after validation, and holds no database connection during the model call. */
export async function generateCards(
  dependencies: Dependencies,
  userId: string,
  request: GenerateRequest,
  signal: AbortSignal,
): Promise<GenerateResponse> {
  const { pool, cardWriter } = dependencies
  const chargeRequest = buildChargeRequest(dependencies, userId, request)

  const allowance = await getCardAllowance(pool, chargeRequest)
  const { reply, cards } = await writeValidatedCards(cardWriter, request, allowance, signal)
  if (cards.length === 0) {
    const { quota } = await getQuotaStatus(pool, userId, chargeRequest.quotaParams)
    return { reply, cards, quota }
  }

  const { deliveredCardCount, quota } = await chargeCards(pool, chargeRequest, cards.length)
  return { reply, cards: cards.slice(0, deliveredCardCount), quota }
}
