import type { PoolClient } from 'pg'
import type { Queryable } from '../database/pool.js'
import type { Charge, UsageEntry, UsageHistory } from './rules.js'

export interface ChargeKey {
  userId: string
  requestId: string
}

/** Reads 32 days: the longest period, plus one for the difference between time zones. */
export async function findUsageHistory(
  database: Queryable,
  userId: string,
  now: Date,
): Promise<UsageHistory | undefined> {
  const { rows } = await database.query<UsageHistory>({
    name: 'find-usage-history',
    text: `
      SELECT billing_day AS "billingDay", (
        SELECT coalesce(json_agg(entry), '[]')
        FROM (
          SELECT charged_on AS "chargedOn", tier, sum(card_count) AS "cardCount"
          FROM card_usage
          WHERE user_id = users.id AND charged_on >= $2::date - 32
          GROUP BY charged_on, tier
        ) AS entry
      ) AS entries
      FROM users WHERE id = $1`,
    values: [userId, now],
  })
  return rows[0]
}

/**
 * Must be a statement of its own. A statement reads the snapshot taken before it waited for the
 * lock, so a sum in the same statement would miss the charge of the previous lock holder.
 */
export async function lockUser(client: PoolClient, userId: string): Promise<void> {
  await client.query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId])
}

export async function updateBillingDay(
  client: PoolClient,
  userId: string,
  billingDay: number,
): Promise<void> {
  await client.query('UPDATE users SET billing_day = $2 WHERE id = $1', [userId, billingDay])
}

export async function findCharge(database: Queryable, key: ChargeKey): Promise<Charge | undefined> {
  const { rows } = await database.query<Charge>(
    `SELECT prompt_hmac AS "promptHmac", card_count AS "cardCount",
            delivery_count AS "deliveryCount"
     FROM card_usage WHERE user_id = $1 AND request_id = $2`,
    [key.userId, key.requestId],
  )
  return rows[0]
}

export async function insertCharge(
  client: PoolClient,
  { userId, requestId, promptHmac }: ChargeKey & { promptHmac: string },
  { tier, chargedOn, cardCount }: UsageEntry,
): Promise<void> {
  await client.query(
    `INSERT INTO card_usage (user_id, request_id, prompt_hmac, tier, charged_on, card_count)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [userId, requestId, promptHmac, tier, chargedOn, cardCount],
  )
}

export async function incrementDeliveryCount(client: PoolClient, key: ChargeKey): Promise<void> {
  await client.query(
    `UPDATE card_usage SET delivery_count = delivery_count + 1
     WHERE user_id = $1 AND request_id = $2`,
    [key.userId, key.requestId],
  )
}
