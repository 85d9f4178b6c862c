import { once } from 'node:events'
import { Client } from 'pg'
import { describe, expect, vi } from 'vitest'
import { lockUser } from '../src/quota/queries.js'
import { fetchGeneration, getUsedCount } from './helpers/api-client.js'
import { buildModelOutput } from './helpers/factories.js'
import { it as baseIt } from './helpers/fixtures.js'

const POLL_OPTIONS = { timeout: 30_000 }

// Holds the lock that a charge needs.
const it = baseIt.extend('userLock', async ({ databaseUrl, pool, session }, { onCleanup }) => {
  const client = new Client(databaseUrl)
  await client.connect()
  onCleanup(() => client.end())
  await client.query('BEGIN')
  await lockUser(client, session.userId)

  async function countBlockedQueries() {
    const { rowCount } = await pool.query(
      `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    )
    return rowCount
  }

  return {
    waitForBlockedQuery: () => expect.poll(countBlockedQueries, POLL_OPTIONS).toBe(1),
    /** Resolves when the blocked transaction has ended, because the table lock waits for it. */
    release: () => client.query('COMMIT; BEGIN; LOCK TABLE users IN EXCLUSIVE MODE; COMMIT'),
  }
})

describe('a client disconnect', () => {
  it('aborts the model call and charges nothing', async ({ signedInApi, session, modelServer }) => {
    const controller = new AbortController()
    const modelResponses = modelServer.waitForRequests(1)
    const response = fetchGeneration(signedInApi, session, controller.signal)
    const [modelResponse] = await modelResponses
    const modelConnectionClosed = once(modelResponse, 'close')

    controller.abort()

    await expect(response).rejects.toThrow('aborted')
    await modelConnectionClosed
    expect(await getUsedCount(signedInApi)).toBe(0)
  })
})

describe('a charge that waits for a lock', () => {
  it('is rolled back when the client has disconnected', async ({
    signedInApi,
    session,
    userLock,
    logEntries,
  }) => {
    const controller = new AbortController()
    const response = fetchGeneration(signedInApi, session, controller.signal)
    await userLock.waitForBlockedQuery()

    controller.abort()
    await expect(response).rejects.toThrow('aborted')
    await expect.poll(() => logEntries.at(-1)?.msg, POLL_OPTIONS).toBe('request aborted')
    await userLock.release()

    expect(await getUsedCount(signedInApi)).toBe(0)
  })

  it('is rolled back after 28 s, although a proxy keeps the connection open', async ({
    startApp,
    session,
    userLock,
  }) => {
    const writeCard = async () => {
      vi.advanceTimersByTime(24_900)
      return buildModelOutput()
    }
    const api = await startApp({ cardWriter: { writeCard } })
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] })
    const response = fetchGeneration(api, session)
    await userLock.waitForBlockedQuery()

    vi.advanceTimersByTime(3_100)
    await userLock.release()

    expect((await response).ok).toBe(false)
    expect(await getUsedCount(api.withToken(session.sessionToken))).toBe(0)
  })
})
