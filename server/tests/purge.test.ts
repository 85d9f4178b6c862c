import { describe, expect, vi } from 'vitest'
import { upsertLoginCode } from '../src/auth/queries.js'
import { createSession } from '../src/auth/sessions.js'
import { purgeExpiredRows, schedulePurge } from '../src/purge.js'
import { countRows } from './helpers/database.js'
import { EMAIL, OTHER_EMAIL } from './helpers/factories.js'
import { it } from './helpers/fixtures.js'

describe.for([
  ['login_codes', '2027-01-01T00:10:00Z'],
  ['rate_limits', '2027-01-01T01:00:00Z'],
  ['account_deletions', '2027-01-08T00:00:00Z'],
  ['sessions', '2027-04-01T00:00:00Z'],
])('purgeExpiredRows in %s', ([tableName, expiresAt]) => {
  it.beforeEach(async ({ api, pool }) => {
    vi.setSystemTime('2027-01-01T00:00:00Z')
    await api.requestCode(EMAIL).expect(204)
    await createSession(pool, EMAIL)
    const { sessionToken } = await createSession(pool, OTHER_EMAIL)
    await api.withToken(sessionToken).deleteAccount().expect(204)
  })

  it('keeps rows until they expire', async ({ pool }) => {
    await purgeExpiredRows(pool, new Date(Date.parse(expiresAt) - 1))

    expect(await countRows(pool, tableName)).toBeGreaterThan(0)
  })

  it('deletes expired rows', async ({ pool }) => {
    await purgeExpiredRows(pool, new Date(expiresAt))

    expect(await countRows(pool, tableName)).toBe(0)
  })
})

describe('schedulePurge', () => {
  it('purges after 15 minutes', async ({ pool, logger }) => {
    await upsertLoginCode(pool, { email: EMAIL, codeHmac: 'hmac', expiresAt: new Date() })
    vi.useFakeTimers({ toFake: ['setInterval'] })
    schedulePurge(pool, logger)

    vi.advanceTimersByTime(15 * 60 * 1000)

    await expect.poll(() => countRows(pool, 'login_codes'), { timeout: 30_000 }).toBe(0)
  })
})
