import { randomUUID } from 'node:crypto'
import type { Settings } from '../dependencies.js'
import { computeHmac } from '../hashing.js'
import { ApiError } from '../http/api-error.js'
import { applyPlanPolicy, getTier } from '../quota/rules.js'
import type { Quota } from '../quota/schemas.js'
import type { ChargeRequest, QuotaService } from '../quota/service.js'
import type { RateLimiter, RateLimitName } from '../rate-limits/rate-limiter.js'
import type { GenerationSignals } from './abort-signal.js'
import { requiresCards } from './card-inputs.js'
import { DEFAULT_CARD_COUNT, type GenerateRequest, type GenerateResponse } from './schemas.js'
import { writeReply, type WriterContext } from './write-reply.js'

interface GenerationContext extends Settings, GenerationSignals, WriterContext {
  quotaService: QuotaService
  rateLimiter: RateLimiter
}

function buildChargeRequest(
  { hmacSecret, trustClientPlan }: Settings,
  userId: string,
  request: GenerateRequest,
): ChargeRequest {
  const { requestId = randomUUID(), messages, cardCount, topics, attachedCard, ideaCount } = request
  // A redelivery lowers the charge, so a replay must not be able to ask for fewer cards.
  const options = JSON.stringify({
    cardCount: cardCount ?? DEFAULT_CARD_COUNT,
    topics,
    attachedCard,
    ideaCount,
  })
  return {
    userId,
    requestId,
    // Both include requestId, so that the table does not reveal which requests are equal.
    promptHmac: computeHmac(hmacSecret, `${requestId}:${messages.at(-1)?.text}`),
    optionsHmac: computeHmac(hmacSecret, `${requestId}:${options}`),
    quotaParams: applyPlanPolicy(request, trustClientPlan),
  }
}

function getReplyLimitName({ quotaParams }: ChargeRequest): RateLimitName {
  return getTier(quotaParams) === 'free'
    ? 'replyWithoutCardsPerFreeUser'
    : 'replyWithoutCardsPerPaidUser'
}

async function countReplyWithoutCards(
  { quotaService, rateLimiter }: GenerationContext,
  request: ChargeRequest,
): Promise<Quota> {
  // An earlier attempt can be charged while this one waits for the model.
  const { isRedelivery } = await quotaService.getCardAllowance(request)
  if (isRedelivery) {
    throw new ApiError('invalid_model_output', 'The model wrote no card for a charged requestId')
  }
  const quota = await quotaService.getQuota(request.userId, request.quotaParams)
  await rateLimiter.enforceLimit(getReplyLimitName(request), request.userId)
  return quota
}

/** Charges only after validation, and holds no database connection during the model calls. */
export async function generateReply(
  context: GenerationContext,
  userId: string,
  request: GenerateRequest,
): Promise<GenerateResponse> {
  const { quotaService, rateLimiter, chargeSignal } = context
  const chargeRequest = buildChargeRequest(context, userId, request)

  const allowance = await quotaService.getCardAllowance(chargeRequest)
  if (!requiresCards(request, allowance)) {
    await rateLimiter.assertBelowLimit(getReplyLimitName(chargeRequest), userId)
  }

  const { reply, cards, ideas } = await writeReply(context, request, allowance)
  if (cards.length === 0) {
    return { reply, cards, ideas, quota: await countReplyWithoutCards(context, chargeRequest) }
  }

  const charge = await quotaService.chargeCards(chargeRequest, cards.length, chargeSignal)
  return { reply, cards: cards.slice(0, charge.deliveredCardCount), quota: charge.quota }
}
