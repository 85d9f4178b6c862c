import { describe, expect, vi } from 'vitest'
import { expectError, sendConcurrently } from './helpers/api-client.js'
import { countRows } from './helpers/database.js'
import { buildWrongCode, EMAIL, OTHER_EMAIL } from './helpers/factories.js'
import { it as baseIt } from './helpers/fixtures.js'

const it = baseIt.extend('code', async ({ api, smtpServer }) => {
  vi.setSystemTime('2027-03-10T12:00:00Z')
  await api.requestCode(EMAIL).expect(204)
  return smtpServer.getLatestCode()
})

describe('POST /auth/request-code', () => {
  it('emails the code in a text part and an HTML part', ({ smtpServer, code }) => {
    expect(smtpServer.messages).toMatchObject([
      {
        from: { value: [{ name: 'Hookline', address: 'login@example.com' }] },
        to: { text: EMAIL },
        text: expect.stringContaining(code),
        html: expect.stringContaining(code),
      },
    ])
  })

  it('stores an HMAC that is useless without the secret', async ({ startApp, code }) => {
    const apiWithOtherSecret = await startApp({ hmacSecret: 'a-different-secret' })

    expectError(await apiWithOtherSecret.verifyCode(EMAIL, code), 400, 'invalid_code')
  })

  it('creates no user before verification', async ({ api, pool }) => {
    await api.requestCode(EMAIL).expect(204)

    expect(await countRows(pool, 'users')).toBe(0)
  })

  it('responds identically with and without an account', async ({ api, code }) => {
    await api.verifyCode(EMAIL, code).expect(200)

    expect(await api.requestCode(EMAIL)).toMatchObject({ status: 204, text: '' })
    expect(await api.requestCode(OTHER_EMAIL)).toMatchObject({ status: 204, text: '' })
  })

  it('returns 503 when the SMTP server rejects the message', async ({ api, smtpServer }) => {
    smtpServer.rejectMessages()

    expectError(await api.requestCode(EMAIL), 503, 'mail_unavailable')
  })

  it('keeps the previous code valid when sending fails', async ({ api, smtpServer, code }) => {
    smtpServer.rejectMessages()
    await api.requestCode(EMAIL).expect(503)

    expect((await api.verifyCode(EMAIL, code)).status).toBe(200)
  })

  it('keeps one code per email', async ({ api, pool }) => {
    await api.requestCode(EMAIL).expect(204)
    await api.requestCode(EMAIL).expect(204)

    expect(await countRows(pool, 'login_codes')).toBe(1)
  })
})

describe('POST /auth/verify', () => {
  it('returns a session token that authenticates', async ({ api, code }) => {
    const { body } = await api.verifyCode(EMAIL, code)

    expect((await api.withToken(body.sessionToken).getQuota()).status).toBe(200)
  })

  it('returns the existing user of the email', async ({ api, code, session }) => {
    const { body } = await api.verifyCode(EMAIL, code)

    expect(body.userId).toBe(session.userId)
  })

  it.for([
    ['spaces and capitals', ` ${EMAIL.toUpperCase()} `],
    ['a full-width @', EMAIL.replace('@', '＠')],
    ['direction marks', `\u202A${EMAIL}\u202C`],
  ])('accepts an email with %s', async ([, email], { api, code }) => {
    expect((await api.verifyCode(email, code)).status).toBe(200)
  })

  it.for([
    ['a space', (code) => `${code.slice(0, 3)} ${code.slice(3)}`],
    ['a hyphen', (code) => `${code.slice(0, 3)}-${code.slice(3)}`],
    ['a trailing newline', (code) => `${code}\n`],
    ['a zero-width space', (code) => `\u200B${code}`],
    ['full-width digits', (code) => code.replace(/\d/g, (digit) => '０１２３４５６７８９'[digit])],
  ])('accepts a code with %s', async ([, formatCode], { api, code }) => {
    expect((await api.verifyCode(EMAIL, formatCode(code))).status).toBe(200)
  })

  it('rejects a wrong code', async ({ api, code }) => {
    expectError(await api.verifyCode(EMAIL, buildWrongCode(code)), 400, 'invalid_code')
  })

  it('rejects the code of another email', async ({ api, code }) => {
    expectError(await api.verifyCode(OTHER_EMAIL, code), 400, 'code_expired')
  })

  it('fails identically with and without an account', async ({ api, code }) => {
    await api.verifyCode(EMAIL, code).expect(200)

    const withAccount = await api.verifyCode(EMAIL, code)
    const withoutAccount = await api.verifyCode(OTHER_EMAIL, code)

    expect(withAccount.body).toEqual(withoutAccount.body)
  })

  it('accepts a code just before 10 minutes have passed', async ({ api, code }) => {
    vi.setSystemTime('2027-03-10T12:09:59Z')

    expect((await api.verifyCode(EMAIL, code)).status).toBe(200)
  })

  it('rejects a code after 10 minutes', async ({ api, code }) => {
    vi.setSystemTime('2027-03-10T12:10:00Z')

    expectError(await api.verifyCode(EMAIL, code), 400, 'code_expired')
  })

  it('accepts a code once among concurrent requests', async ({ api, code }) => {
    const responses = await sendConcurrently(5, () => api.verifyCode(EMAIL, code))

    expect(responses.filter((response) => response.ok)).toHaveLength(1)
  })

  it('accepts the correct code on the fifth attempt', async ({ api, code }) => {
    await sendConcurrently(4, () => api.verifyCode(EMAIL, buildWrongCode(code)))

    expect((await api.verifyCode(EMAIL, code)).status).toBe(200)
  })

  it('rejects the correct code on the sixth attempt', async ({ api, code }) => {
    await sendConcurrently(5, () => api.verifyCode(EMAIL, buildWrongCode(code)))

    expectError(await api.verifyCode(EMAIL, code), 400, 'too_many_attempts')
  })

  it('compares only 5 of 20 concurrent attempts', async ({ api, code }) => {
    const responses = await sendConcurrently(20, () => api.verifyCode(EMAIL, buildWrongCode(code)))

    expect(responses.filter(({ body }) => body.error.code === 'invalid_code')).toHaveLength(5)
  })

  it('resets the attempt count for a new code', async ({ api, smtpServer, code }) => {
    await sendConcurrently(5, () => api.verifyCode(EMAIL, buildWrongCode(code)))
    await api.requestCode(EMAIL)

    expect((await api.verifyCode(EMAIL, smtpServer.getLatestCode())).status).toBe(200)
  })
})
