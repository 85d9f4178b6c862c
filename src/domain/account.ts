import * as z from 'zod'

import { timestampSchema } from './fields'

/** The session token is not part of this record: it is kept in the phone's secure storage. */
export const accountSchema = z.object({
  userId: z.string(),
  email: z.string(),
  signedInAt: timestampSchema,
})

export type Account = z.infer<typeof accountSchema>
