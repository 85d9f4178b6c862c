import { buildAccount, buildQuota, USER_ID } from '@test/factories'

import { cacheQuota, useQuotaStore } from './quotaStore'
import { useSessionStore } from './sessionStore'

describe('cacheQuota', () => {
  it.each([
    ['another user', buildQuota({ userId: 'other-user' })],
    ['another plan', buildQuota({ plan: 'monthly' })],
  ])('ignores the quota of %s', (_description, quota) => {
    useSessionStore.setState({ account: buildAccount({ userId: USER_ID }) })

    cacheQuota(quota)

    expect(useQuotaStore.getState().quota).toBeNull()
  })
})
