import { addDays } from 'date-fns/addDays'

import { buildProEntitlement } from '@test/factories'

/** A subscription that is active by the real clock, which the server uses. */
export const PRO_ENTITLEMENT = buildProEntitlement({
  purchasedAt: addDays(new Date(), -10).toISOString(),
  expiresAt: addDays(new Date(), 20).toISOString(),
})
