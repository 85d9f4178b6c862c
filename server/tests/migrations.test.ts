import { randomUUID } from 'node:crypto'
import { describe, expect, vi } from 'vitest'
import { DEV_SETTINGS } from '../dev/config.js'
import { createTemporaryDatabase } from '../dev/databases.js'
import { devLogger } from '../dev/logger.js'
import { createSession } from '../src/auth/sessions.js'
import { runMigrations } from '../src/database/migrations.js'
import { createPool } from '../src/database/pool.js'
import { computeHmac } from '../src/hashing.js'
import { getUsedCount } from './helpers/api-client.js'
import { buildUserMessage, EMAIL } from './helpers/factories.js'
import { it as baseIt } from './helpers/fixtures.js'

const REQUEST_ID = randomUUID()
const MONTHLY = { plan: 'monthly', purchasedAt: '2025-03-05T20:00:00Z' }

/** Stores what version 1.0 did for 2 free cards, and for 3 paid cards on the day of purchase. */
async function insertVersion1Rows(pool) {
  const { userId, sessionToken } = await createSession(pool, EMAIL)
  const promptHmac = computeHmac(
    DEV_SETTINGS.hmacSecret,
    `${REQUEST_ID}:${buildUserMessage().text}`,
  )
  await pool.query('UPDATE users SET billing_day = 5')
  await pool.query(
    `INSERT INTO card_usage (user_id, request_id, prompt_hmac, tier, card_count, charged_on)
     VALUES ($1, gen_random_uuid(), 'hmac', 'free', 2, '2025-03-02'),
            ($1, $2, $3, 'pro', 3, '2025-03-05')`,
    [userId, REQUEST_ID, promptHmac],
  )
  return sessionToken
}

const it = baseIt.extend('upgradedApi', async ({ startApp }, { onCleanup }) => {
  vi.setSystemTime('2025-03-20T12:00:00Z')
  const database = await createTemporaryDatabase()
  onCleanup(database.drop)
  await runMigrations(database.url, devLogger, 1)
  const pool = createPool(database.url, devLogger)
  const sessionToken = await insertVersion1Rows(pool)
  await pool.end()

  await runMigrations(database.url, devLogger)

  const api = await startApp({ databaseUrl: database.url })
  return api.withToken(sessionToken)
})

describe('a database that was used with only the first migration', () => {
  it('keeps its free usage', async ({ upgradedApi }) => {
    expect(await getUsedCount(upgradedApi)).toBe(2)
  })

  it('keeps its paid usage and period', async ({ upgradedApi }) => {
    const { body } = await upgradedApi.generateCards(MONTHLY)

    expect(body.quota).toMatchObject({ periodStart: '2025-03-05', used: 4 })
  })

  it('redelivers an earlier request without a charge', async ({ upgradedApi }) => {
    const { body } = await upgradedApi.generateCards({
      ...MONTHLY,
      requestId: REQUEST_ID,
      cardCount: 3,
    })

    expect(body).toMatchObject({ cards: { length: 3 }, quota: { used: 3 } })
  })

  it('restarts the period for a later subscription', async ({ upgradedApi }) => {
    const { body } = await upgradedApi.getQuota({ ...MONTHLY, purchasedAt: '2025-03-16T09:00:00Z' })

    expect(body).toMatchObject({ periodStart: '2025-03-16', used: 0 })
  })
})
