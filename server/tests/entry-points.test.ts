import { execFile, spawnSync } from 'node:child_process'
import { once } from 'node:events'
import { createServer } from 'node:net'
import { promisify } from 'node:util'
import { describe, expect, onTestFinished } from 'vitest'
import { createTemporaryDatabase } from '../dev/databases.js'
import { buildServerEnvironment, startServerProcess } from '../dev/server-process.js'
import { createApiClient } from './helpers/api-client.js'
import { EMAIL } from './helpers/factories.js'
import { it as baseIt } from './helpers/fixtures.js'
import { sendValidOutput } from './helpers/model-server.js'

const it = baseIt.extend(
  'server',
  async ({ databaseUrl, smtpServer, modelServer }, { onCleanup }) => {
    const server = await startServerProcess(['--import', 'tsx', 'src/main.ts'], {
      ...buildServerEnvironment(databaseUrl),
      SMTP_URL: smtpServer.url,
      MODEL_BASE_URL: modelServer.baseUrl,
    })
    onCleanup(server.stop)
    return server
  },
)

function runEntryPoint(file, env) {
  return spawnSync(process.execPath, ['--import', 'tsx', file], { env, encoding: 'utf8' })
}

async function findUnusedPort() {
  const server = createServer()
  await once(server.listen(0, '127.0.0.1'), 'listening')
  const { port } = server.address()
  await once(server.close(), 'close')
  return port
}

describe('src/main.ts', () => {
  it('serves a generation for a user who signs in by email', async ({ server, smtpServer }) => {
    const api = createApiClient(server.url)
    await api.requestCode(EMAIL)
    const { body: session } = await api.verifyCode(EMAIL, smtpServer.getLatestCode())

    const { body } = await api.withToken(session.sessionToken).generateCards()

    expect(body.cards).toHaveLength(1)
  })

  it('finishes a generation in flight before it exits on SIGTERM', async ({
    server,
    session,
    modelServer,
  }) => {
    let exitCode
    modelServer.handleNextRequest(async (modelResponse) => {
      exitCode = server.stop()
      await once(server.logLines, 'line')
      sendValidOutput(modelResponse)
    })

    const response = await createApiClient(server.url, session.sessionToken).generateCards()

    expect(response.status).toBe(200)
    expect(await exitCode).toBe(0)
  })

  it('exits and names a variable that is blank', ({ databaseUrl }) => {
    const result = runEntryPoint('src/main.ts', {
      ...buildServerEnvironment(databaseUrl),
      MODEL_BASE_URL: '',
    })

    expect(result).toMatchObject({
      status: 1,
      stderr: 'Environment variable MODEL_BASE_URL: Must be an http:// or https:// URL\n',
    })
  })
})

describe('src/migrate.ts', () => {
  it('prepares an empty database', async ({ startApp }) => {
    const database = await createTemporaryDatabase()
    onTestFinished(database.drop)

    runEntryPoint('src/migrate.ts', { DATABASE_URL: database.url })

    const api = await startApp({ databaseUrl: database.url })
    expect((await api.requestCode(EMAIL)).status).toBe(204)
  })
})

describe('scripts/check-model.ts', () => {
  function checkModel({ baseUrl }) {
    return promisify(execFile)(process.execPath, ['--import', 'tsx', 'scripts/check-model.ts'], {
      env: { MODEL_BASE_URL: baseUrl, MODEL_NAME: 'test-model' },
    })
  }

  it('prints each card with its validity and latency', async ({ modelServer }) => {
    const { stdout } = await checkModel(modelServer)

    expect(stdout).toMatch(/VALID in \d+\.\d s\nReply: Here is your video.\nCard: Card 1\n/)
  })

  it('fails and names the cause when a call is rejected', async ({ modelServer }) => {
    modelServer.handleNextRequest((response) =>
      response.status(400).json({ error: { param: 'max_tokens' } }),
    )

    await expect(checkModel(modelServer)).rejects.toMatchObject({
      code: 1,
      stdout: expect.stringMatching(/FAILED in .*\n.*"param":"max_tokens"/),
    })
  })
})

describe('when PostgreSQL is unreachable', () => {
  it.for(['src/migrate.ts', 'dev/check-postgres.ts'])(
    '%s exits and names the host and the variable',
    async (file) => {
      const host = `127.0.0.1:${await findUnusedPort()}`

      const result = runEntryPoint(file, { DATABASE_URL: `postgres://${host}/hookline` })

      expect(result).toMatchObject({
        status: 1,
        stderr: `Cannot connect to PostgreSQL at ${host} (connect ECONNREFUSED ${host}). Start it or set DATABASE_URL.\n`,
      })
    },
  )
})
