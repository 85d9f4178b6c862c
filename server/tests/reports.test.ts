import { describe, expect } from 'vitest'
import { expectError } from './helpers/api-client.js'
import { buildCard, buildIdeas } from './helpers/factories.js'
import { it } from './helpers/fixtures.js'

describe('POST /reports', () => {
  it('emails the reply and the user id to support', async ({
    signedInApi,
    session,
    smtpServer,
  }) => {
    await signedInApi.reportReply({ reply: 'A rude reply' }).expect(204)

    const [message] = smtpServer.messages
    expect(message.to.text).toBe('support@example.com')
    expect(message.text).toBe(`User: ${session.userId}\n\nReply: A rude reply\n`)
  })

  it('includes every field of the cards', async ({ signedInApi, smtpServer }) => {
    const card = buildCard()

    await signedInApi.reportReply({ reply: 'A rude reply', cards: [card] }).expect(204)

    for (const value of Object.values(card).flat()) {
      expect(smtpServer.messages[0].text).toContain(value)
    }
  })

  it('includes the ideas', async ({ signedInApi, smtpServer }) => {
    await signedInApi.reportReply({ reply: 'A rude reply', ideas: buildIdeas(1) }).expect(204)

    expect(smtpServer.messages[0].text).toContain('Idea: Idea 1\nFormat: Quick tip')
  })

  it('sends markup as plain text', async ({ signedInApi, smtpServer }) => {
    await signedInApi.reportReply({ reply: '<b>Bold</b>' }).expect(204)

    expect(smtpServer.messages).toMatchObject([
      { html: false, text: expect.stringContaining('<b>Bold</b>') },
    ])
  })

  it('keeps a header line in the body', async ({ signedInApi, smtpServer }) => {
    await signedInApi.reportReply({ reply: 'Text\r\nCc: copy@example.com' }).expect(204)

    const [message] = smtpServer.messages
    expect(message.cc).toBeUndefined()
    expect(message.text).toContain('Cc: copy@example.com')
  })

  it('returns 503 when the SMTP server rejects the message', async ({
    signedInApi,
    smtpServer,
  }) => {
    smtpServer.rejectMessages()

    expectError(await signedInApi.reportReply(), 503, 'mail_unavailable')
  })
})
