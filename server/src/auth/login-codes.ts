import { randomInt } from 'node:crypto'
import { DateTime } from 'luxon'
import type { Dependencies } from '../dependencies.js'
import { computeHmac } from '../hashing.js'
import { ApiError } from '../http/api-error.js'
import { buildLoginEmail } from './login-email.js'
import { consumeLoginCode, incrementAttemptCount, upsertLoginCode } from './queries.js'
import type { Session, VerifyRequest } from './schemas.js'
import { createSession } from './sessions.js'

const CODE_LIFETIME_MIN = 10
const MAX_VERIFY_ATTEMPTS = 5

/** Includes `email`, so that equal codes of two users have different HMACs. */
function computeCodeHmac(hmacSecret: string, email: string, code: string): string {
  return computeHmac(hmacSecret, `${email}:${code}`)
}

export async function sendLoginCode(
  { pool, mailer, hmacSecret }: Dependencies,
  email: string,
): Promise<void> {
  const code = String(randomInt(1_000_000)).padStart(6, '0')
  // Sending comes first, so that an SMTP failure leaves the previous code valid.
  await mailer.sendMail(buildLoginEmail(email, code, CODE_LIFETIME_MIN))
  await upsertLoginCode(pool, {
    email,
    codeHmac: computeCodeHmac(hmacSecret, email, code),
    expiresAt: DateTime.utc().plus({ minutes: CODE_LIFETIME_MIN }).toJSDate(),
  })
}

export async function verifyLoginCode(
  { pool, hmacSecret }: Dependencies,
  { email, code }: VerifyRequest,
): Promise<Session> {
  // Outside the transaction, because a wrong code must not roll the count back.
  const status = await incrementAttemptCount(pool, email)
  if (!status || status.expiresAt <= new Date()) {
    throw new ApiError('code_expired', 'code has expired, was used or was never requested')
  }
  if (status.attemptCount > MAX_VERIFY_ATTEMPTS) {
    throw new ApiError('too_many_attempts', `code allows ${MAX_VERIFY_ATTEMPTS} attempts`)
  }

  return pool.runInTransaction(async (transaction) => {
    const isMatch = await consumeLoginCode(
      transaction,
      email,
      computeCodeHmac(hmacSecret, email, code),
    )
    if (!isMatch) {
      throw new ApiError('invalid_code', 'code does not match the latest code sent to email')
    }
    return createSession(transaction, email)
  })
}
