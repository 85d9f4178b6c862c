import type { Queryable } from '../database/pool.js'

interface LoginCode {
  email: string
  codeHmac: string
  expiresAt: Date
}

interface LoginCodeStatus {
  attemptCount: number
  expiresAt: Date
}

interface StoredSession {
  tokenHash: string
  userId: string
  expiresAt: Date
}

export async function upsertLoginCode(database: Queryable, loginCode: LoginCode): Promise<void> {
  await database.query(
    `INSERT INTO login_codes (email, code_hmac, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (email) DO UPDATE SET code_hmac = $2, expires_at = $3, attempt_count = 0`,
    [loginCode.email, loginCode.codeHmac, loginCode.expiresAt],
  )
}

/** One statement counts and reads, so concurrent attempts each get their own `attemptCount`. */
export async function incrementAttemptCount(
  database: Queryable,
  email: string,
): Promise<LoginCodeStatus | undefined> {
  const { rows } = await database.query<LoginCodeStatus>(
    `UPDATE login_codes SET attempt_count = attempt_count + 1 WHERE email = $1
     RETURNING attempt_count AS "attemptCount", expires_at AS "expiresAt"`,
    [email],
  )
  return rows[0]
}

/** Deletes the code if `codeHmac` matches. Of concurrent callers, only one receives true. */
export async function consumeLoginCode(
  database: Queryable,
  email: string,
  codeHmac: string,
): Promise<boolean> {
  const { rowCount } = await database.query(
    'DELETE FROM login_codes WHERE email = $1 AND code_hmac = $2',
    [email, codeHmac],
  )
  return rowCount === 1
}

export async function deleteExpiredLoginCodes(database: Queryable, now: Date): Promise<void> {
  await database.query('DELETE FROM login_codes WHERE expires_at <= $1', [now])
}

export async function insertSession(database: Queryable, session: StoredSession): Promise<void> {
  await database.query(
    'INSERT INTO sessions (token_hash, user_id, expires_at) VALUES ($1, $2, $3)',
    [session.tokenHash, session.userId, session.expiresAt],
  )
}

export async function findSessionUserId(
  database: Queryable,
  tokenHash: string,
  now: Date,
): Promise<string | undefined> {
  const { rows } = await database.query<{ userId: string }>(
    'SELECT user_id AS "userId" FROM sessions WHERE token_hash = $1 AND expires_at > $2',
    [tokenHash, now],
  )
  return rows[0]?.userId
}

export async function deleteSession(database: Queryable, tokenHash: string): Promise<void> {
  await database.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash])
}

export async function deleteExpiredSessions(database: Queryable, now: Date): Promise<void> {
  await database.query('DELETE FROM sessions WHERE expires_at <= $1', [now])
}
