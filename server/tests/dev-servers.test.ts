import { randomUUID } from 'node:crypto'
import { describe, expect } from 'vitest'
import { createDevApp } from '../dev/dev-app.js'
import { fakeCardWriter } from '../dev/fake-writer/fake-card-writer.js'
import { createMemoryRouter } from '../dev/memory-router.js'
import { MemoryStore } from '../dev/memory-store.js'
import { createPostgresRouter } from '../dev/postgres-router.js'
import { startHttpServer } from '../src/http/http-server.js'
import { createApiClient, expectError, getUsedCount } from './helpers/api-client.js'
import { EMAIL } from './helpers/factories.js'
import { it as baseIt } from './helpers/fixtures.js'

describe.for([
  ['the dev server on PostgreSQL', createPostgresRouter, (pool) => pool],
  ['the in-memory stand-in', createMemoryRouter, () => new MemoryStore()],
])('%s', ([, createRouter, createStorage]) => {
  const it = baseIt.extend('devApi', async ({ pool, logger }, { onCleanup }) => {
    const storage = createStorage(pool)
    const app = createDevApp(
      (cardWriter) => createRouter(storage, cardWriter),
      fakeCardWriter,
      logger,
    )
    const server = await startHttpServer(app, 0)
    onCleanup(server.close)

    const api = createApiClient(`http://127.0.0.1:${server.port}`)
    const { body } = await api.verifyCode(EMAIL, '123456').expect(200)
    return api.withToken(body.sessionToken)
  })

  it('rejects a code other than the test code', async ({ devApi }) => {
    expect((await devApi.verifyCode(EMAIL, '654321')).status).toBe(400)
  })

  it('keeps the usage of an email across sign-ins', async ({ devApi }) => {
    await devApi.generateCards({ cardCount: 2 })

    const { body } = await devApi.verifyCode(EMAIL, '123456')

    expect(await getUsedCount(devApi.withToken(body.sessionToken))).toBe(2)
  })

  it('returns 402 when used equals limit', async ({ devApi }) => {
    await devApi.generateCards({ cardCount: 3 })

    expectError(await devApi.generateCards(), 402, 'quota_exhausted')
  })

  it('trusts the plan in the request', async ({ devApi }) => {
    const { body } = await devApi.generateCards({ plan: 'annual' })

    expect(body.quota).toMatchObject({ limit: 100, used: 1 })
  })

  it('charges a repeated requestId once', async ({ devApi }) => {
    const requestId = randomUUID()

    await devApi.generateCards({ requestId }).expect(200)
    await devApi.generateCards({ requestId }).expect(200)

    expect(await getUsedCount(devApi)).toBe(1)
  })

  it.for(['signOut', 'deleteAccount'])(
    'revokes the session on %s',
    async (operation, { devApi }) => {
      await devApi[operation]().expect(204)

      expectError(await devApi.getQuota(), 401, 'unauthorized')
    },
  )

  it('allows a browser preview on any port', async ({ devApi }) => {
    const { headers } = await devApi.getHealth().set('Origin', 'http://localhost:49152')

    expect(headers['access-control-allow-origin']).toBe('http://localhost:49152')
  })

  it.for([
    ['malformed_json', 502, 'invalid_model_output'],
    ['server_error', 500, 'internal_error'],
    ['timeout', 504, 'model_timeout'],
    ['unauthorized', 401, 'unauthorized'],
    ['quota_exhausted', 402, 'quota_exhausted'],
    ['rate_limited', 429, 'rate_limited'],
    ['unknown', 400, 'invalid_request'],
  ])(
    'answers X-Failure-Mode %s with %i and charges nothing',
    async ([mode, status, code], { devApi }) => {
      expectError(await devApi.generateCards().set('X-Failure-Mode', mode), status, code)
      expect(await getUsedCount(devApi)).toBe(0)
    },
  )
})
