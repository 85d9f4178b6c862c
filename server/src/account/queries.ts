import assert from 'node:assert'
import type { Queryable } from '../database/pool.js'

/** Returns the id of the new or existing user. */
export async function upsertUser(database: Queryable, email: string): Promise<string> {
  // DO NOTHING would return no row for an existing user.
  const { rows } = await database.query<{ id: string }>(
    `INSERT INTO users (email) VALUES ($1)
     ON CONFLICT (email) DO UPDATE SET email = excluded.email
     RETURNING id`,
    [email],
  )
  assert(rows[0])
  return rows[0].id
}

/** Sessions and usage are deleted by cascade. */
export async function deleteUser(database: Queryable, userId: string): Promise<void> {
  await database.query(
    'DELETE FROM login_codes WHERE email = (SELECT email FROM users WHERE id = $1)',
    [userId],
  )
  await database.query('DELETE FROM users WHERE id = $1', [userId])
}

export async function insertAccountDeletion(
  database: Queryable,
  tokenHash: string,
  expiresAt: Date,
): Promise<void> {
  await database.query(
    'INSERT INTO account_deletions (token_hash, expires_at) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [tokenHash, expiresAt],
  )
}

export async function hasAccountDeletion(database: Queryable, tokenHash: string): Promise<boolean> {
  const { rowCount } = await database.query('SELECT FROM account_deletions WHERE token_hash = $1', [
    tokenHash,
  ])
  return rowCount === 1
}

export async function deleteExpiredAccountDeletions(database: Queryable, now: Date): Promise<void> {
  await database.query('DELETE FROM account_deletions WHERE expires_at <= $1', [now])
}
