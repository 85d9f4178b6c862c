import { databaseConfigSchema, loadConfigOrExit } from './config.js'
import { runMigrations } from './database/migrations.js'
import { createLogger } from './logger.js'

const config = loadConfigOrExit(databaseConfigSchema)

await runMigrations(config.DATABASE_URL, createLogger())
