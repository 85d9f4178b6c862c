import type { ReactElement } from 'react'

import { Banner, Button } from '@/components/ui'
import type { BrandProfile } from '@/domain/brands/brand'
import { usePurchase } from '@/features/paywall'
import { useAccess } from '@/hooks/useAccess'

interface LockedBrandsNoticeProps {
  /** All the brands that the phone will have after the restore. */
  brands: BrandProfile[]
}

/** On a new phone a subscriber can be on the free tier until they restore their purchases. */
export function LockedBrandsNotice({ brands }: LockedBrandsNoticeProps): ReactElement | null {
  const { isAllowed } = useAccess()
  const { restorePurchases, pendingRequest, hasUnlockedPro, notice } = usePurchase()
  const unlockedNames = brands
    .filter(({ id }) => isAllowed({ feature: 'brandGeneration', brandId: id, brands }))
    .map(({ name }) => name)

  if (hasUnlockedPro)
    return <Banner icon="check-circle" message="Pro is restored for every brand." />
  if (unlockedNames.length === brands.length) return null

  return (
    <>
      <Banner
        icon="lock"
        message={`On the free plan, AI writes only for ${unlockedNames.join(', ')}. You can edit every brand’s cards.`}
      />
      {notice && <Banner {...notice} />}
      <Button
        label="Have Pro? Restore purchases"
        variant="secondary"
        size="small"
        loading={pendingRequest !== null}
        onPress={restorePurchases}
      />
    </>
  )
}
