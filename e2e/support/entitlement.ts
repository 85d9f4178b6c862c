import { addDays } from 'date-fns/addDays'
import { addMonths } from 'date-fns/addMonths'

import { buildProEntitlement } from '@test/factories'

const purchasedAt = addDays(new Date(), -10)

/** A subscription that is active by the real clock, which the server uses. */
export const PRO_ENTITLEMENT = buildProEntitlement({
  purchasedAt: purchasedAt.toISOString(),
  expiresAt: addMonths(purchasedAt, 1).toISOString(),
})
