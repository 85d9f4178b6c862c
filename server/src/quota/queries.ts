import type { Queryable } from '../database/pool.js'
import type { Charge, RequestHmacs } from './rules.js'
import type { BillingState, UsageEntry, UsageHistory } from './usage.js'

export interface ChargeKey {
  userId: string
  requestId: string
}

export async function findUsageHistory(
  database: Queryable,
  userId: string,
  now: Date,
): Promise<UsageHistory | undefined> {
  // A period started at most 30 days ago, and the dates of two time zones differ by at most 2 days.
  const { rows } = await database.query<UsageHistory>(
    `SELECT billing_day AS "billingDay", purchased_at AS "purchasedAt",
            period_restarted_at AS "periodRestartedAt", (
       SELECT coalesce(json_agg(entry), '[]')
       FROM (
         SELECT tier, charged_on AS "chargedOn", charged_at AS "chargedAt", card_count AS "cardCount"
         FROM card_usage
         WHERE user_id = $1 AND charged_on >= $2::timestamptz::date - 32
       ) AS entry
     ) AS entries
     FROM users WHERE id = $1`,
    [userId, now],
  )
  return rows[0]
}

/**
 * Must be a statement of its own. A statement reads the snapshot taken before it waited for the
 * lock, so a sum in the same statement would miss the charge of the previous lock holder.
 */
export async function lockUser(transaction: Queryable, userId: string): Promise<void> {
  await transaction.query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId])
}

export async function updateBillingState(
  transaction: Queryable,
  userId: string,
  { billingDay, purchasedAt, periodRestartedAt }: BillingState,
): Promise<void> {
  await transaction.query(
    'UPDATE users SET billing_day = $2, purchased_at = $3, period_restarted_at = $4 WHERE id = $1',
    [userId, billingDay, purchasedAt, periodRestartedAt],
  )
}

export async function findCharge(database: Queryable, key: ChargeKey): Promise<Charge | undefined> {
  const { rows } = await database.query<Charge>(
    `SELECT prompt_hmac AS "promptHmac", options_hmac AS "optionsHmac", card_count AS "cardCount",
            delivery_count AS "deliveryCount"
     FROM card_usage WHERE user_id = $1 AND request_id = $2`,
    [key.userId, key.requestId],
  )
  return rows[0]
}

export async function insertCharge(
  transaction: Queryable,
  { userId, requestId, promptHmac, optionsHmac }: ChargeKey & RequestHmacs,
  { tier, chargedOn, chargedAt, cardCount }: UsageEntry,
): Promise<void> {
  await transaction.query(
    `INSERT INTO card_usage
       (user_id, request_id, prompt_hmac, options_hmac, tier, charged_on, charged_at, card_count)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
    [userId, requestId, promptHmac, optionsHmac, tier, chargedOn, chargedAt, cardCount],
  )
}

/** Counts the delivery, and replaces the charge with its `cardCount`. */
export async function recordRedelivery(
  transaction: Queryable,
  key: ChargeKey,
  cardCount: number,
): Promise<void> {
  await transaction.query(
    `UPDATE card_usage SET delivery_count = delivery_count + 1, card_count = $3
     WHERE user_id = $1 AND request_id = $2`,
    [key.userId, key.requestId, cardCount],
  )
}
