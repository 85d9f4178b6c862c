import type { Pool } from 'pg'
import { throwUnauthorized } from '../auth/sessions.js'
import { runInTransaction, type Queryable } from '../database/pool.js'
import {
  findCharge,
  findUsageHistory,
  incrementDeliveryCount,
  insertCharge,
  lockUser,
  updateBillingDay,
  type ChargeKey,
} from './queries.js'
import { computeCardAllowance, computeQuotaStatus, type QuotaStatus } from './rules.js'
import type { Quota, QuotaParams } from './schemas.js'

export interface ChargeRequest extends ChargeKey {
  promptHmac: string
  quotaParams: QuotaParams
}

interface ChargeResult {
  deliveredCardCount: number
  quota: Quota
}

export async function getQuotaStatus(
  database: Queryable,
  userId: string,
  params: QuotaParams,
): Promise<QuotaStatus> {
  const now = new Date()
  // The account can be deleted while one of its requests is in flight.
  const history = (await findUsageHistory(database, userId, now)) ?? throwUnauthorized()
  return computeQuotaStatus(history, params, now)
}

/** Reserves nothing, so `chargeCards` checks the allowance again. */
export async function getCardAllowance(pool: Pool, request: ChargeRequest): Promise<number> {
  const { quota } = await getQuotaStatus(pool, request.userId, request.quotaParams)
  const existingCharge = await findCharge(pool, request)
  return computeCardAllowance(quota, existingCharge, request.promptHmac)
}

/** Charges for as many of `cardCount` cards as the quota allows. A repeated request is free. */
export function chargeCards(
  pool: Pool,
  request: ChargeRequest,
  cardCount: number,
): Promise<ChargeResult> {
  const { userId, promptHmac, quotaParams } = request

  return runInTransaction(pool, async (client) => {
    await lockUser(client, userId)
    const status = await getQuotaStatus(client, userId, quotaParams)
    const { quota, tier } = status
    const existingCharge = await findCharge(client, request)
    const allowance = computeCardAllowance(quota, existingCharge, promptHmac)
    const deliveredCardCount = Math.min(cardCount, allowance)

    if (existingCharge) {
      await incrementDeliveryCount(client, request)
      return { deliveredCardCount, quota }
    }

    const entry = { tier, chargedOn: status.localDate, cardCount: deliveredCardCount }
    await insertCharge(client, request, entry)
    if (tier === 'pro') {
      await updateBillingDay(client, userId, status.periodStartDay)
    }
    return { deliveredCardCount, quota: { ...quota, used: quota.used + deliveredCardCount } }
  })
}
