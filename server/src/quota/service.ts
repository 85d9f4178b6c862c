import { throwUnauthorized } from '../auth/sessions.js'
import type { DatabasePool, Queryable } from '../database/pool.js'
import {
  findCharge,
  findUsageHistory,
  insertCharge,
  lockUser,
  recordRedelivery,
  updateBillingState,
  type ChargeKey,
} from './queries.js'
import {
  computeCardAllowance,
  computeQuotaStatus,
  type CardAllowance,
  type QuotaStatus,
  type RequestHmacs,
} from './rules.js'
import type { Quota, QuotaParams } from './schemas.js'

export interface ChargeRequest extends ChargeKey, RequestHmacs {
  quotaParams: QuotaParams
}

export interface ChargeResult {
  deliveredCardCount: number
  quota: Quota
}

export interface QuotaService {
  getQuota(userId: string, params: QuotaParams): Promise<Quota>
  /** Reserves nothing, so `chargeCards` checks the allowance again. */
  getCardAllowance(request: ChargeRequest): Promise<CardAllowance>
  /**
   * Charges for as many of `writtenCardCount` cards as the allowance permits, unless `signal` has
   * aborted. A redelivery replaces the earlier charge, and never exceeds it.
   */
  chargeCards(
    request: ChargeRequest,
    writtenCardCount: number,
    signal: AbortSignal,
  ): Promise<ChargeResult>
}

async function getQuotaStatus(
  database: Queryable,
  userId: string,
  params: QuotaParams,
): Promise<QuotaStatus> {
  const now = new Date()
  // The account can be deleted while one of its requests is in flight.
  const history = (await findUsageHistory(database, userId, now)) ?? throwUnauthorized()
  return computeQuotaStatus(history, params, now)
}

async function storeCharge(
  transaction: Queryable,
  request: ChargeRequest,
  writtenCardCount: number,
): Promise<ChargeResult> {
  const { userId, quotaParams } = request
  await lockUser(transaction, userId)
  const { quota, billingState, ...entry } = await getQuotaStatus(transaction, userId, quotaParams)
  const allowance = computeCardAllowance(quota, await findCharge(transaction, request), request)
  const cardCount = Math.min(writtenCardCount, allowance.maxCardCount)

  if (allowance.isRedelivery) {
    await recordRedelivery(transaction, request, cardCount)
  } else {
    await insertCharge(transaction, request, { ...entry, cardCount })
    if (entry.tier === 'pro') {
      await updateBillingState(transaction, userId, billingState)
    }
  }
  // Read again, because the charge of a redelivery can belong to another period or tier.
  const statusAfterCharge = await getQuotaStatus(transaction, userId, quotaParams)
  return { deliveredCardCount: cardCount, quota: statusAfterCharge.quota }
}

export function createQuotaService(pool: DatabasePool): QuotaService {
  async function getQuota(userId: string, params: QuotaParams): Promise<Quota> {
    const { quota } = await getQuotaStatus(pool, userId, params)
    return quota
  }

  return {
    getQuota,

    async getCardAllowance(request) {
      const quota = await getQuota(request.userId, request.quotaParams)
      return computeCardAllowance(quota, await findCharge(pool, request), request)
    },

    chargeCards(request, writtenCardCount, signal) {
      return pool.runInTransaction(async (transaction) => {
        const result = await storeCharge(transaction, request, writtenCardCount)
        // The last step before COMMIT, because any statement above can wait.
        signal.throwIfAborted()
        return result
      })
    },
  }
}
