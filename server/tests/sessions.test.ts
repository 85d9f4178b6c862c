import { describe, expect, vi } from 'vitest'
import { createSession } from '../src/auth/sessions.js'
import { expectError } from './helpers/api-client.js'
import { dumpDatabase } from './helpers/database.js'
import { EMAIL } from './helpers/factories.js'
import { it } from './helpers/fixtures.js'

const DAY_MS = 24 * 60 * 60 * 1000

describe.for(['getQuota', 'generateCards', 'reportReply', 'signOut', 'deleteAccount'])(
  '%s',
  (operation) => {
    it('returns 401 without a token', async ({ api }) => {
      expectError(await api[operation](), 401, 'unauthorized')
    })

    it('returns 401 for an unknown token', async ({ api }) => {
      expectError(await api.withToken('unknown')[operation](), 401, 'unauthorized')
    })
  },
)

describe('a session', () => {
  it('is stored without its token', async ({ pool, session }) => {
    const dump = await dumpDatabase(pool)

    expect(dump).toContain(session.userId)
    expect(dump).not.toContain(session.sessionToken)
  })

  it('is valid after 89 days', async ({ signedInApi }) => {
    vi.setSystemTime(Date.now() + 89 * DAY_MS)

    expect((await signedInApi.getQuota()).status).toBe(200)
  })

  it.for(['getQuota', 'generateCards'])(
    'is rejected by %s after 90 days',
    async (operation, { signedInApi }) => {
      vi.setSystemTime(Date.now() + 90 * DAY_MS)

      expectError(await signedInApi[operation](), 401, 'unauthorized')
    },
  )
})

describe('POST /auth/sign-out', () => {
  it('revokes the session', async ({ signedInApi }) => {
    await signedInApi.signOut().expect(204)

    expectError(await signedInApi.getQuota(), 401, 'unauthorized')
  })

  it('keeps the other sessions of the user', async ({ api, signedInApi, pool }) => {
    const { sessionToken } = await createSession(pool, EMAIL)

    await signedInApi.signOut().expect(204)

    expect((await api.withToken(sessionToken).getQuota()).status).toBe(200)
  })
})
