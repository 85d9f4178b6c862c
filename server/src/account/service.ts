import { DateTime } from 'luxon'
import { findSessionUserId } from '../auth/queries.js'
import { throwUnauthorized } from '../auth/sessions.js'
import type { DatabasePool } from '../database/pool.js'
import { deleteUser, hasAccountDeletion, insertAccountDeletion } from './queries.js'

const DELETION_RECORD_LIFETIME_DAYS = 7

/** Also succeeds for the token of an earlier deletion, whose response may have been lost. */
export async function deleteAccount(pool: DatabasePool, tokenHash: string): Promise<void> {
  const now = DateTime.utc()
  const userId = await findSessionUserId(pool, tokenHash, now.toJSDate())

  if (userId) {
    const expiresAt = now.plus({ days: DELETION_RECORD_LIFETIME_DAYS }).toJSDate()
    await pool.runInTransaction(async (transaction) => {
      await deleteUser(transaction, userId)
      await insertAccountDeletion(transaction, tokenHash, expiresAt)
    })
  } else if (!(await hasAccountDeletion(pool, tokenHash))) {
    throwUnauthorized()
  }
}
