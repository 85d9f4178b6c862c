import { Client } from 'pg'
import { CONNECTION_TIMEOUT_MS } from './pool.js'

export async function checkConnectionOrExit(databaseUrl: string): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  })
  try {
    await client.connect()
  } catch (error) {
    // A refused connection to a host with several addresses has a code and an empty message.
    const { message, code } = error as NodeJS.ErrnoException
    const { host } = new URL(databaseUrl)
    console.error(
      `Cannot connect to PostgreSQL at ${host} (${message || code}). Start it or set DATABASE_URL.`,
    )
    process.exit(1)
  }
  await client.end()
}
