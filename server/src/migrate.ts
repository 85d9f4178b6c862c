import { databaseConfigSchema, loadConfigOrExit } from './config.js'
import { checkConnectionOrExit } from './database/connection-check.js'
import { runMigrations } from './database/migrations.js'
import { createLogger } from './logger.js'

const config = loadConfigOrExit(databaseConfigSchema)

await checkConnectionOrExit(config.DATABASE_URL)
await runMigrations(config.DATABASE_URL, createLogger())
