import { createApiRouter } from './api-router.js'
import { createApp } from './app.js'
import { loadConfigOrExit, serverConfigSchema } from './config.js'
import { createPool } from './database/pool.js'
import { MODEL_TIMEOUT_MS } from './generation/abort-signal.js'
import { startHttpServer } from './http/http-server.js'
import { createLogger } from './logger.js'
import { createSmtpMailer } from './mail/mailer.js'
import { createModelCardWriter } from './model/model-card-writer.js'
import { schedulePurge } from './purge.js'
import { createRateLimiter } from './rate-limits/rate-limiter.js'

/** The listeners stay registered, so a repeated signal does not interrupt the shutdown. */
function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGTERM', resolve)
    process.on('SIGINT', resolve)
  })
}

const config = loadConfigOrExit(serverConfigSchema)
const logger = createLogger()
const pool = createPool(config.DATABASE_URL, logger)

const router = createApiRouter({
  pool,
  logger,
  mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
  cardWriter: createModelCardWriter(config),
  rateLimiter: createRateLimiter(pool, config.LOGIN_CODE_SECRET),
  hmacSecret: config.LOGIN_CODE_SECRET,
  supportEmail: config.SUPPORT_EMAIL,
  trustClientPlan: config.TRUST_CLIENT_PLAN,
  modelTimeoutMs: MODEL_TIMEOUT_MS,
})
const app = createApp(router, {
  logger,
  corsOrigins: config.CORS_ORIGINS,
  trustProxyHops: config.TRUST_PROXY_HOPS,
})

const server = await startHttpServer(app, config.PORT)
const purgeTimer = schedulePurge(pool, logger)
const shutdownSignal = waitForShutdownSignal()
logger.info({ port: server.port }, 'server listening')

logger.info({ signal: await shutdownSignal }, 'shutdown started')
clearInterval(purgeTimer)
await server.close()
await pool.end()
