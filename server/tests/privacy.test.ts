import supertest from 'supertest'
import { describe, expect } from 'vitest'
import { dumpDatabase } from './helpers/database.js'
import { buildBrand, buildModelOutput, buildUserMessage, EMAIL } from './helpers/factories.js'
import { it } from './helpers/fixtures.js'

const PRIVATE_TEXT = 'PRIVATE'

function expectLogWithout(logEntries, text) {
  expect(logEntries).not.toHaveLength(0)
  expect(JSON.stringify(logEntries)).not.toContain(text)
}

describe('the log', () => {
  it('has one entry of fixed fields per request', async ({ signedInApi, logEntries }) => {
    const { headers } = await signedInApi.generateCards()

    expect(logEntries).toEqual([
      {
        level: 30,
        time: expect.any(Number),
        pid: process.pid,
        hostname: expect.any(String),
        correlationId: headers['x-request-id'],
        method: 'POST',
        route: '/generate',
        status: 200,
        durationMs: expect.any(Number),
        msg: 'request completed',
      },
    ])
  })

  it('omits the text of an upstream error', async ({ signedInApi, modelServer, logEntries }) => {
    const error = {
      message: `${PRIVATE_TEXT}\n    at ${PRIVATE_TEXT}`,
      param: `${PRIVATE_TEXT} text`,
    }
    modelServer.handleNextRequest((response) => response.status(400).json({ error }))

    await signedInApi.generateCards().expect(503)

    expectLogWithout(logEntries, PRIVATE_TEXT)
  })

  it('omits invalid model output', async ({ signedInApi, modelServer, logEntries }) => {
    modelServer.setNextOutput(PRIVATE_TEXT)

    await signedInApi.generateCards().expect(502)

    expectLogWithout(logEntries, PRIVATE_TEXT)
  })

  it('omits the email and the session token of a sign-in', async ({
    api,
    smtpServer,
    logEntries,
  }) => {
    await api.requestCode(EMAIL).expect(204)
    const { body } = await api.verifyCode(EMAIL, smtpServer.getLatestCode()).expect(200)
    await api.withToken(body.sessionToken).getQuota().expect(200)

    expectLogWithout(logEntries, EMAIL)
    expectLogWithout(logEntries, body.sessionToken)
  })

  it('omits the address in an SMTP error', async ({ api, smtpServer, logEntries }) => {
    smtpServer.rejectMessages()

    await api.requestCode(EMAIL).expect(503)

    expectLogWithout(logEntries, EMAIL)
  })

  it('omits a malformed request body', async ({ api, logEntries }) => {
    await api.sendRequest('post', '/generate').type('json').send(`{${PRIVATE_TEXT}`).expect(400)

    expectLogWithout(logEntries, PRIVATE_TEXT)
  })

  it('omits the URL of an unknown route', async ({ api, logEntries }) => {
    await supertest(api.url).get(`/${PRIVATE_TEXT}?token=${PRIVATE_TEXT}`).expect(404)

    expectLogWithout(logEntries, PRIVATE_TEXT)
  })
})

describe('the database', () => {
  it('stores no brand, chat or model text', async ({ signedInApi, modelServer, pool }) => {
    modelServer.setNextOutput(buildModelOutput({ reply: PRIVATE_TEXT }))
    const brand = buildBrand({ name: PRIVATE_TEXT })

    await signedInApi
      .generateCards({ brand, messages: [buildUserMessage(PRIVATE_TEXT)] })
      .expect(200)

    expect(await dumpDatabase(pool)).not.toContain(PRIVATE_TEXT)
  })

  it('stores no report', async ({ signedInApi, pool }) => {
    await signedInApi.reportReply({ reply: PRIVATE_TEXT }).expect(204)

    expect(await dumpDatabase(pool)).not.toContain(PRIVATE_TEXT)
  })

  it('stores no IP address', async ({ api, pool }) => {
    await api.requestCode(EMAIL).expect(204)

    expect(await dumpDatabase(pool)).not.toContain('127.0.0.1')
  })
})
