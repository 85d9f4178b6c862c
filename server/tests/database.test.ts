import { describe, expect, onTestFinished } from 'vitest'
import { upsertUser } from '../src/account/queries.js'
import { createPool } from '../src/database/pool.js'
import { expectError, getUsedCount } from './helpers/api-client.js'
import { startDatabaseProxy } from './helpers/database-proxy.js'
import { countRows } from './helpers/database.js'
import { EMAIL } from './helpers/factories.js'
import { it as baseIt } from './helpers/fixtures.js'
import { sendValidOutput } from './helpers/model-server.js'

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
      sendValidOutput(response)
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

describe('a database restart', () => {
  it('returns 503 for a query that loses its connection', async ({ proxy, proxiedApi }) => {
    proxy.dropNextQuery()

    expectError(await proxiedApi.getQuota(), 503, 'database_unavailable')
  })
})

describe('an unresponsive database returns 503 within 10 s', () => {
  it('on an open connection', async ({ proxy, proxiedApi }) => {
    proxy.freezeConnections()

    expectError(await proxiedApi.getQuota().timeout(10_000), 503, 'database_unavailable')
  })

  it('on a new connection', async ({ proxy, startApp }) => {
    const api = await startApp({ databaseUrl: proxy.url })
    proxy.freezeConnections()

    expectError(await api.requestCode(EMAIL).timeout(10_000), 503, 'database_unavailable')
  })

  it('in the transaction of a charge', async ({ proxy, proxiedApi, modelServer }) => {
    modelServer.handleNextRequest((response) => {
      proxy.freezeConnections()
      sendValidOutput(response)
    })

    expectError(await proxiedApi.generateCards().timeout(10_000), 503, 'database_unavailable')
  })
})

describe('a failed statement', () => {
  it('is not reported as an outage', async ({ pool }) => {
    await expect(pool.query('SELECT FROM missing_table')).rejects.toMatchObject({ code: '42P01' })
  })
})

describe('runInTransaction', () => {
  it('rolls back when the callback throws', async ({ pool }) => {
    const transaction = pool.runInTransaction(async (client) => {
      await upsertUser(client, EMAIL)
      throw new Error('Callback failed')
    })

    await expect(transaction).rejects.toThrow('Callback failed')
    expect(await countRows(pool, 'users')).toBe(0)
  })

  it('rejects with the original error when it cannot roll back', async ({ proxy, logger }) => {
    const pool = createPool(proxy.url, logger)
    onTestFinished(() => pool.end())

    const transaction = pool.runInTransaction(async () => {
      proxy.startOutage()
      throw new Error('Callback failed')
    })

    await expect(transaction).rejects.toThrow('Callback failed')
  })

  it('leaves the pool usable when PostgreSQL terminates the connection', async ({ pool }) => {
    const transaction = pool.runInTransaction((client) =>
      client.query('SELECT pg_terminate_backend(pg_backend_pid())'),
    )

    await expect(transaction).rejects.toThrow()
    expect(await countRows(pool, 'users')).toBe(0)
  })
})
