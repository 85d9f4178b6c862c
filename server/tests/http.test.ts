import supertest from 'supertest'
import { describe, expect } from 'vitest'
import { expectError } from './helpers/api-client.js'
import { it } from './helpers/fixtures.js'

const ORIGIN = 'https://app.example.com'

describe('the app', () => {
  it('returns a JSON 404 for an unknown route', async ({ api }) => {
    expectError(await supertest(api.url).get('/unknown/%zz'), 404, 'not_found')
  })

  it('sets security headers', async ({ api }) => {
    const { headers } = await api.getHealth()

    expect(headers).toHaveProperty('strict-transport-security')
    expect(headers).toHaveProperty('x-content-type-options', 'nosniff')
    expect(headers).not.toHaveProperty('x-powered-by')
  })

  it('forbids caching of the quota', async ({ signedInApi }) => {
    expect((await signedInApi.getQuota()).headers['cache-control']).toBe('no-store')
  })

  it('hides the message of an unexpected error', async ({ startApp, session }) => {
    const cardWriter = { writeCard: () => Promise.reject(new Error('Internal detail')) }
    const api = await startApp({ cardWriter })

    const { body } = await api.withToken(session.sessionToken).generateCards()

    expect(body).toEqual({ error: { code: 'internal_error', message: 'Internal server error' } })
  })

  it('ignores the failure switch of the dev entries', async ({ signedInApi }) => {
    const response = await signedInApi.generateCards().set('X-Failure-Mode', 'server_error')

    expect(response.status).toBe(200)
  })

  it('rejects the test login of the dev entries', async ({ api }) => {
    expectError(await api.verifyCode('tester@example.com', '123456'), 400, 'code_expired')
  })
})

describe('CORS', () => {
  it('allows no origin by default', async ({ api }) => {
    const { headers } = await api.getHealth().set('Origin', ORIGIN)

    expect(headers).not.toHaveProperty('access-control-allow-origin')
  })

  it('lets a configured origin read Retry-After', async ({ startApp }) => {
    const api = await startApp({ corsOrigins: [ORIGIN] })

    const { headers } = await api.getHealth().set('Origin', ORIGIN)

    expect(headers['access-control-allow-origin']).toBe(ORIGIN)
    expect(headers['access-control-expose-headers']).toContain('Retry-After')
  })
})
