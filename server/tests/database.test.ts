import { describe, expect } from 'vitest'
import { upsertUser } from '../src/account/queries.js'
import { runInTransaction } from '../src/database/pool.js'
import { expectError, getUsedCount } from './helpers/api-client.js'
import { startDatabaseProxy } from './helpers/database-proxy.js'
import { countRows } from './helpers/database.js'
import { EMAIL } from './helpers/factories.js'
import { it as baseIt } from './helpers/fixtures.js'
import { sendRequestedCards } from './helpers/model-server.js'

const it = baseIt
  .extend('proxy', ({ databaseUrl }) => startDatabaseProxy(databaseUrl))
  .extend('proxiedApi', async ({ startApp, proxy, session }) => {
    const api = await startApp({ databaseUrl: proxy.url })
    // Leaves an open connection in the pool, which the outage then drops.
    await api.getHealth().expect(200)
    return api.withToken(session.sessionToken)
  })

describe('GET /health', () => {
  it('returns 200 when the database is reachable', async ({ api }) => {
    expect(await api.getHealth()).toMatchObject({ status: 200, body: { status: 'ok' } })
  })
})

describe('a database outage', () => {
  it.for([
    ['POST /auth/request-code', (client) => client.requestCode(EMAIL)],
    ['POST /auth/verify', (client) => client.verifyCode(EMAIL, '000000')],
    ['POST /auth/sign-out', (client) => client.signOut()],
    ['POST /generate', (client) => client.generateCards()],
    ['GET /quota', (client) => client.getQuota()],
    ['POST /reports', (client) => client.reportReply()],
    ['DELETE /account', (client) => client.deleteAccount()],
    ['GET /health', (client) => client.getHealth()],
  ])('makes %s return 503', async ([, sendRequest], { proxy, proxiedApi }) => {
    proxy.startOutage()

    expectError(await sendRequest(proxiedApi), 503, 'database_unavailable')
  })

  it('charges nothing when it starts during the model call', async ({
    proxy,
    proxiedApi,
    signedInApi,
    modelServer,
  }) => {
    modelServer.handleNextRequest((response) => {
      proxy.startOutage()
      sendRequestedCards(response)
    })

    expectError(await proxiedApi.generateCards(), 503, 'database_unavailable')
    expect(await getUsedCount(signedInApi)).toBe(0)
  })

  it('does not affect requests after it ends', async ({ proxy, proxiedApi }) => {
    proxy.startOutage()
    await proxiedApi.getQuota().expect(503)

    proxy.endOutage()

    expect((await proxiedApi.getQuota()).status).toBe(200)
  })
})

describe('runInTransaction', () => {
  it('rolls back when the callback throws', async ({ pool }) => {
    const transaction = runInTransaction(pool, async (client) => {
      await upsertUser(client, EMAIL)
      throw new Error('Callback failed')
    })

    await expect(transaction).rejects.toThrow('Callback failed')
    expect(await countRows(pool, 'users')).toBe(0)
  })

  it('leaves the pool usable when PostgreSQL terminates the connection', async ({ pool }) => {
    const transaction = runInTransaction(pool, (client) =>
      client.query('SELECT pg_terminate_backend(pg_backend_pid())'),
    )

    await expect(transaction).rejects.toThrow()
    expect(await countRows(pool, 'users')).toBe(0)
  })
})
