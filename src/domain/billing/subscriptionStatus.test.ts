import { NOW } from '@test/clock'
import { britishFormatter } from '@test/dateFormatter'
import { buildProEntitlement } from '@test/factories'

import { FREE_ENTITLEMENT, type Entitlement } from './entitlement'
import { formatSubscriptionStatus } from './subscriptionStatus'

const { formatLongDate } = britishFormatter
const YESTERDAY = '2027-01-08T09:00:00.000Z'

describe('formatSubscriptionStatus', () => {
  it.each<[string, Partial<Entitlement>]>([
    ['3 AI cards a month', FREE_ENTITLEMENT],
    ['Monthly · renews on 16 January', {}],
    ['Annual · ends on 16 January', { plan: 'annual', willRenew: false }],
    ['Annual', { plan: 'annual', expiresAt: null }],
    ['Free trial · first payment on 16 January', { inTrial: true }],
    ['Free trial · ends on 16 January', { inTrial: true, willRenew: false }],
    ['Monthly · waiting for the store to confirm renewal', { expiresAt: YESTERDAY }],
    ['Pro ended on 8 January', { expiresAt: YESTERDAY, willRenew: false }],
  ])('returns "%s"', (expected, overrides) => {
    const entitlement = buildProEntitlement(overrides)

    expect(formatSubscriptionStatus(entitlement, NOW, formatLongDate)).toBe(expected)
  })
})
