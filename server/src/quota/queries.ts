import type { PoolClient } from 'pg'
import type { Queryable } from '../database/pool.js'
import type { Charge, UsageEntry, UsageHistory } from './rules.js'

export interface ChargeKey {
  userId: string
  requestId: string
}

// $2 is the current time. A period started at most 30 days ago, and the dates of two time zones
// differ by at most 2 days.
const SELECT_USAGE_HISTORY = `
  SELECT billing_day AS "billingDay", (
    SELECT coalesce(json_agg(entry), '[]')
    FROM (
      SELECT tier, charged_on AS "chargedOn", card_count AS "cardCount"
      FROM card_usage
      WHERE card_usage.user_id = users.id AND charged_on >= $2::timestamptz::date - 32
    ) AS entry
  ) AS entries
  FROM users`

export async function findUsageHistory(
  database: Queryable,
  userId: string,
  now: Date,
): Promise<UsageHistory | undefined> {
  const { rows } = await database.query<UsageHistory>(`${SELECT_USAGE_HISTORY} WHERE id = $1`, [
    userId,
    now,
  ])
  return rows[0]
}

/** Authenticates and reads in one prepared statement, for `GET /quota`, the most frequent request. */
export async function findUsageHistoryBySession(
  database: Queryable,
  tokenHash: string,
  now: Date,
): Promise<UsageHistory | undefined> {
  const { rows } = await database.query<UsageHistory>({
    name: 'find-usage-history-by-session',
    text: `${SELECT_USAGE_HISTORY}
      JOIN sessions ON sessions.user_id = users.id
      WHERE token_hash = $1 AND expires_at > $2`,
    values: [tokenHash, now],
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
