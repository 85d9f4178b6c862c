import { randomBytes } from 'node:crypto'
import { Client, escapeIdentifier, type QueryResult } from 'pg'
import { checkConnectionOrExit } from '../src/database/connection-check.js'
import { runMigrations } from '../src/database/migrations.js'
import { devConfig } from './config.js'
import { devLogger } from './logger.js'

export interface TemporaryDatabase {
  url: string
  drop(): Promise<void>
}

/** Returns the URL of a database on the server that `DATABASE_URL` names. */
function getDatabaseUrl(databaseName: string): string {
  const url = new URL(devConfig.DATABASE_URL)
  url.pathname = databaseName
  return url.href
}

/** Every server has this database, whereas the one in `DATABASE_URL` may not exist yet. */
const ADMIN_DATABASE_URL = getDatabaseUrl('postgres')

async function runAdminQuery(text: string, values: unknown[] = []): Promise<QueryResult> {
  const client = new Client(ADMIN_DATABASE_URL)
  await client.connect()
  try {
    return await client.query(text, values)
  } finally {
    await client.end()
  }
}

export function checkPostgresOrExit(): Promise<void> {
  return checkConnectionOrExit(ADMIN_DATABASE_URL)
}

/** Creates the database that `DATABASE_URL` names if it is missing, and migrates it. */
export async function prepareDevDatabase(): Promise<void> {
  const name = decodeURIComponent(new URL(devConfig.DATABASE_URL).pathname.slice(1))
  const { rowCount } = await runAdminQuery('SELECT FROM pg_database WHERE datname = $1', [name])
  if (rowCount === 0) {
    await runAdminQuery(`CREATE DATABASE ${escapeIdentifier(name)}`)
  }
  await runMigrations(devConfig.DATABASE_URL, devLogger)
}

/** Creates an empty database for a test file or a benchmark. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `hookline_temporary_${randomBytes(8).toString('hex')}`
  await runAdminQuery(`CREATE DATABASE ${name}`)
  return {
    url: getDatabaseUrl(name),
    async drop() {
      await runAdminQuery(`DROP DATABASE ${name} WITH (FORCE)`)
    },
  }
}
