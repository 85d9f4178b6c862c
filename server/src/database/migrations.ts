import { fileURLToPath } from 'node:url'
import { runner } from 'node-pg-migrate'
import type { Logger } from 'pino'

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url))

/** Applies the first `count` pending migrations. */
export async function runMigrations(
  databaseUrl: string,
  logger: Logger,
  count = Infinity,
): Promise<void> {
  await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    migrationsTable: 'schema_migrations',
    direction: 'up',
    count,
    advisoryLockMode: 'wait',
    logger,
  })
}
