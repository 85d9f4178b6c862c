import { describe, expect, onTestFinished } from 'vitest'
import { buildServerEnvironment, startServerProcess } from '../dev/server-process.js'
import { createSmtpMailer } from '../src/mail/mailer.js'
import { createApiClient, expectError } from './helpers/api-client.js'
import { createCertificate } from './helpers/certificate.js'
import { EMAIL } from './helpers/factories.js'
import { it as baseIt } from './helpers/fixtures.js'
import { startSmtpServer } from './helpers/smtp-server.js'

const SENDER = 'login@example.com'
const PASSWORD = 'p@ss/word'

const it = baseIt
  .extend('certificate', { scope: 'file' }, ({}, { onCleanup }) => {
    const certificate = createCertificate()
    onCleanup(certificate.deleteFiles)
    return certificate
  })
  // Accepts mail only after authentication, and authentication only after STARTTLS.
  .extend('secureServer', async ({ certificate }, { onCleanup }) => {
    const server = await startSmtpServer({
      key: certificate.key,
      cert: certificate.cert,
      disabledCommands: [],
      onAuth({ username, password }, _session, callback) {
        callback(null, { user: password === PASSWORD ? username : undefined })
      },
    })
    onCleanup(server.close)
    return server
  })

function buildSmtpUrl(server, password = PASSWORD) {
  return `smtp://hookline:${encodeURIComponent(password)}@${new URL(server.url).host}?requireTLS=true`
}

describe('an SMTP server with STARTTLS and authentication', () => {
  it('receives the login code', async ({ databaseUrl, secureServer, certificate }) => {
    const server = await startServerProcess(['--import', 'tsx', 'src/main.ts'], {
      ...buildServerEnvironment(databaseUrl),
      SMTP_URL: buildSmtpUrl(secureServer),
      NODE_EXTRA_CA_CERTS: certificate.filePath,
    })
    onTestFinished(server.stop)

    await createApiClient(server.url).requestCode(EMAIL).expect(204)

    expect(secureServer.messages).toMatchObject([{ to: { text: EMAIL } }])
  })
})

describe('the log of an SMTP failure', () => {
  it('names a certificate error', async ({ startApp, secureServer, logEntries }) => {
    const api = await startApp({ mailer: createSmtpMailer(buildSmtpUrl(secureServer), SENDER) })

    await api.requestCode(EMAIL).expect(503)

    expect(logEntries[0].err.cause.originalCode).toBe('DEPTH_ZERO_SELF_SIGNED_CERT')
  })

  it('names the response code for a wrong password', async ({
    startApp,
    secureServer,
    logEntries,
  }) => {
    const url = `${buildSmtpUrl(secureServer, 'wrong')}&tls.rejectUnauthorized=false`
    const api = await startApp({ mailer: createSmtpMailer(url, SENDER) })

    await api.requestCode(EMAIL).expect(503)

    expect(logEntries[0].err.cause).toMatchObject({ command: 'AUTH PLAIN', responseCode: 535 })
  })
})

describe('an SMTP session', () => {
  it('returns 503 when it exceeds the total timeout', async ({ startApp }) => {
    const stalledServer = await startSmtpServer({ onMailFrom() {} })
    onTestFinished(stalledServer.close)
    const api = await startApp({ mailer: createSmtpMailer(stalledServer.url, SENDER, 300) })

    expectError(await api.requestCode(EMAIL), 503, 'mail_unavailable')
  })
})
