import { describe, expect } from 'vitest'
import { upsertUser } from '../src/account/queries.js'
import { runInTransaction } from '../src/database/pool.js'
import { expectError } from './helpers/api-client.js'
import { startDatabaseProxy } from './helpers/database-proxy.js'
import { countRows } from './helpers/database.js'
import { EMAIL } from './helpers/factories.js'
import { it } from './helpers/fixtures.js'

describe('GET /health', () => {
  it('returns 200 when the database is reachable', async ({ api }) => {
    expect(await api.getHealth()).toMatchObject({ status: 200, body: { status: 'ok' } })
  })

  it('returns 503 during a database outage', async ({ startApp, databaseUrl }) => {
    const proxy = await startDatabaseProxy(databaseUrl)
    const api = await startApp({ databaseUrl: proxy.url })

    proxy.startOutage()

    expectError(await api.getHealth(), 503, 'database_unavailable')
  })

  it('returns 200 again after a database restart', async ({ startApp, databaseUrl }) => {
    const proxy = await startDatabaseProxy(databaseUrl)
    const api = await startApp({ databaseUrl: proxy.url })
    await api.getHealth().expect(200)

    proxy.startOutage()
    await api.getHealth().expect(503)
    proxy.endOutage()

    expect((await api.getHealth()).status).toBe(200)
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
