import { test, vi } from 'vitest'
import { DEV_SETTINGS } from '../../dev/config.js'
import { createTemporaryDatabase } from '../../dev/databases.js'
import { devLogger } from '../../dev/logger.js'
import { createApiRouter } from '../../src/api-router.js'
import { createApp } from '../../src/app.js'
import { createSession } from '../../src/auth/sessions.js'
import { runMigrations } from '../../src/database/migrations.js'
import { createPool } from '../../src/database/pool.js'
import { startHttpServer } from '../../src/http/http-server.js'
import { createLogger } from '../../src/logger.js'
import { createSmtpMailer } from '../../src/mail/mailer.js'
import { createModelCardWriter } from '../../src/model/model-card-writer.js'
import { createRateLimiter } from '../../src/rate-limits/rate-limiter.js'
import { createApiClient } from './api-client.js'
import { EMAIL } from './factories.js'
import { startModelServer } from './model-server.js'
import { startSmtpServer } from './smtp-server.js'

/** `it` with the production app on PostgreSQL, a loopback SMTP server and a loopback model. */
export const it = test
  .extend('databaseUrl', { scope: 'file' }, async ({}, { onCleanup }) => {
    const database = await createTemporaryDatabase()
    onCleanup(database.drop)
    await runMigrations(database.url, devLogger)
    return database.url
  })
  .extend('logEntries', () => [])
  .extend('logger', ({ logEntries }) =>
    createLogger({ write: (line) => logEntries.push(JSON.parse(line)) }),
  )
  .extend('pool', { auto: true }, ({ databaseUrl, logger }, { onCleanup }) => {
    const pool = createPool(databaseUrl, logger)
    onCleanup(async () => {
      vi.useRealTimers()
      await pool.query(
        'DELETE FROM users; DELETE FROM login_codes; DELETE FROM rate_limits; DELETE FROM account_deletions',
      )
      await pool.end()
    })
    return pool
  })
  .extend('smtpServer', async ({}, { onCleanup }) => {
    const server = await startSmtpServer()
    onCleanup(server.close)
    return server
  })
  .extend('modelServer', async ({}, { onCleanup }) => {
    const server = await startModelServer()
    onCleanup(server.close)
    return server
  })
  // Starts an app instance with its own pool, and returns a client without a session.
  .extend('startApp', ({ databaseUrl, logger, smtpServer, modelServer }, { onCleanup }) => {
    const instances = []
    onCleanup(async () => {
      for (const { server, pool } of instances) {
        await server.close()
        await pool.end()
      }
    })

    return async (overrides = {}) => {
      const pool = createPool(overrides.databaseUrl ?? databaseUrl, logger)
      const router = createApiRouter({
        ...DEV_SETTINGS,
        pool,
        logger,
        mailer: createSmtpMailer(smtpServer.url, 'Hookline <login@example.com>'),
        cardWriter: createModelCardWriter({
          MODEL_BASE_URL: modelServer.baseUrl,
          MODEL_NAME: 'test-model',
          ...overrides.modelConfig,
        }),
        rateLimiter: createRateLimiter(pool, DEV_SETTINGS.hmacSecret),
        ...overrides,
      })
      const app = createApp(router, { logger, corsOrigins: [], trustProxyHops: 0, ...overrides })
      const server = await startHttpServer(app, 0)
      instances.push({ server, pool })
      return createApiClient(`http://127.0.0.1:${server.port}`)
    }
  })
  .extend('api', ({ startApp }) => startApp())
  .extend('session', ({ pool }) => createSession(pool, EMAIL))
  .extend('signedInApi', ({ api, session }) => api.withToken(session.sessionToken))
