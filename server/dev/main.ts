import { createPool } from '../src/database/pool.js'
import { devConfig } from './config.js'
import { checkPostgresOrExit, prepareDevDatabase } from './databases.js'
import { startDevServer } from './dev-server.js'
import { devLogger } from './logger.js'
import { createPostgresRouter } from './postgres-router.js'

await checkPostgresOrExit()
await prepareDevDatabase()

const pool = createPool(devConfig.DATABASE_URL, devLogger)

await startDevServer((cardWriter) => createPostgresRouter(pool, cardWriter))
