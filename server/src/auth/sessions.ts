import { randomBytes } from 'node:crypto'
import type { Request } from 'express'
import { DateTime } from 'luxon'
import { hasAccountDeletion, upsertUser } from '../account/queries.js'
import type { Queryable } from '../database/pool.js'
import { hashSessionToken } from '../hashing.js'
import { ApiError } from '../http/api-error.js'
import { findSessionUserId, insertSession } from './queries.js'
import type { Session } from './schemas.js'

const SESSION_LIFETIME_DAYS = 90

export function throwUnauthorized(): never {
  throw new ApiError('unauthorized', 'Authorization must contain a valid bearer token')
}

/** Confirms the deletion to a client that did not receive the response of `DELETE /account`. */
export function throwAccountDeleted(): never {
  throw new ApiError('unauthorized', 'The account of the bearer token was deleted', {
    isAccountDeleted: true,
  })
}

/** Also creates the user if `email` has none. */
export async function createSession(database: Queryable, email: string): Promise<Session> {
  const userId = await upsertUser(database, email)
  const sessionToken = randomBytes(32).toString('base64url')
  await insertSession(database, {
    tokenHash: hashSessionToken(sessionToken),
    userId,
    expiresAt: DateTime.utc().plus({ days: SESSION_LIFETIME_DAYS }).toJSDate(),
  })
  return { userId, sessionToken }
}

export function getTokenHash(request: Request): string {
  const sessionToken = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1]
  return hashSessionToken(sessionToken ?? throwUnauthorized())
}

/** Returns the id of the signed-in user, or throws `unauthorized`. */
export async function authenticateUser(database: Queryable, request: Request): Promise<string> {
  const tokenHash = getTokenHash(request)
  const userId = await findSessionUserId(database, tokenHash, new Date())
  if (userId) {
    return userId
  }
  const isAccountDeleted = await hasAccountDeletion(database, tokenHash)
  return isAccountDeleted ? throwAccountDeleted() : throwUnauthorized()
}
