import { describe, expect } from 'vitest'
import { createSession } from '../src/auth/sessions.js'
import { expectError } from './helpers/api-client.js'
import { dumpDatabase } from './helpers/database.js'
import { EMAIL, OTHER_EMAIL } from './helpers/factories.js'
import { it } from './helpers/fixtures.js'
import { sendValidOutput } from './helpers/model-server.js'

describe('DELETE /account', () => {
  it('leaves no row with the email or the user id', async ({ signedInApi, session, pool }) => {
    await signedInApi.generateCards().expect(200)
    await signedInApi.requestCode(EMAIL).expect(204)

    await signedInApi.deleteAccount().expect(204)

    const dump = await dumpDatabase(pool)
    expect(dump).not.toContain(EMAIL)
    expect(dump).not.toContain(session.userId)
  })

  it('revokes every session of the user', async ({ api, signedInApi, pool }) => {
    const { sessionToken } = await createSession(pool, EMAIL)

    await signedInApi.deleteAccount().expect(204)

    expectError(await api.withToken(sessionToken).getQuota(), 401, 'unauthorized')
  })

  it('returns 204 when it is repeated with the same token', async ({ signedInApi }) => {
    await signedInApi.deleteAccount().expect(204)

    expect((await signedInApi.deleteAccount()).status).toBe(204)
  })

  it('is named in the 401 of a later request with the same token', async ({ signedInApi }) => {
    await signedInApi.deleteAccount().expect(204)

    const { body } = await signedInApi.getQuota()

    expect(body.error).toMatchObject({ code: 'unauthorized', isAccountDeleted: true })
  })

  it('keeps a new account of the same email when it is repeated', async ({
    api,
    signedInApi,
    pool,
  }) => {
    await signedInApi.deleteAccount().expect(204)
    const { sessionToken } = await createSession(pool, EMAIL)

    await signedInApi.deleteAccount()

    expect((await api.withToken(sessionToken).getQuota()).status).toBe(200)
  })

  it('returns 401 after a sign-out', async ({ signedInApi }) => {
    await signedInApi.signOut().expect(204)

    expectError(await signedInApi.deleteAccount(), 401, 'unauthorized')
  })

  it('keeps other users', async ({ api, signedInApi, pool }) => {
    const { sessionToken } = await createSession(pool, OTHER_EMAIL)

    await signedInApi.deleteAccount().expect(204)

    expect((await api.withToken(sessionToken).getQuota()).status).toBe(200)
  })

  it('makes a generation in flight return 401', async ({ signedInApi, modelServer }) => {
    modelServer.handleNextRequest(async (response) => {
      await signedInApi.deleteAccount()
      sendValidOutput(response)
    })

    expectError(await signedInApi.generateCards(), 401, 'unauthorized')
  })
})
