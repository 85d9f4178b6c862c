import { Router, type Express } from 'express'
import type { Logger } from 'pino'
import { createApp } from '../src/app.js'
import type { CardWriter } from '../src/generation/card-writer.js'
import { createFailureSwitch } from './failure-switch.js'
import { malformedCardWriter } from './fake-writer/fake-card-writer.js'

/** The browser preview runs on any port, on localhost or on an address of the local network. */
const ANY_ORIGIN = /^https?:\/\//

export type RouterFactory = (cardWriter: CardWriter) => Router

export function createDevApp(
  createRouter: RouterFactory,
  cardWriter: CardWriter,
  logger: Logger,
): Express {
  const router = Router()
  router.use(createFailureSwitch(createRouter(malformedCardWriter)))
  router.use(createRouter(cardWriter))
  return createApp(router, { logger, corsOrigins: [ANY_ORIGIN], trustProxyHops: 0 })
}
