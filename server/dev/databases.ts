import { randomBytes } from 'node:crypto'
import { Client, escapeIdentifier, type QueryResult } from 'pg'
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

async function runAdminQuery(text: string, values: unknown[] = []): Promise<QueryResult> {
  const client = new Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  })
  await client.connect()
  try {
    return await client.query(text, values)
  } finally {
    await client.end()
  }
}

export async function checkPostgresOrExit(): Promise<void> {
  try {
    await runAdminQuery('SELECT 1')
  } catch (error) {
    // A refused connection to a host with several addresses has a code and an empty message.
    const { message, code } = error as NodeJS.ErrnoException
    const { host } = new URL(devConfig.DATABASE_URL)
    console.error(
      `Cannot connect to PostgreSQL at ${host} (${message || code}). Start it or set DATABASE_URL.`,
    )
    process.exit(1)
  }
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
