import { sortBrands, type BrandProfile } from '@/domain/brands/brand'

import { isProActive, type Entitlement } from './entitlement'

/** A Pro feature, with the values that determine whether the free tier allows the request. */
export type AccessRequest =
  | { feature: 'camera' | 'widget' | 'stats' }
  | { feature: 'template'; proOnly: boolean }
  | { feature: 'addBrand'; brandCount: number }
  | { feature: 'brandGeneration'; brandId: string; brands: readonly BrandProfile[] }

/** Why the Paywall opened: a locked feature, an exhausted quota, or a general upgrade. */
export type PaywallReason = AccessRequest['feature'] | 'quota' | 'upgrade'

export function hasAccess(request: AccessRequest, entitlement: Entitlement, now: Date): boolean {
  if (isProActive(entitlement, now)) return true

  switch (request.feature) {
    case 'template':
      return !request.proOnly
    case 'addBrand':
      return request.brandCount === 0
    case 'brandGeneration':
      return sortBrands(request.brands)[0]?.id === request.brandId
    case 'camera':
    case 'widget':
    case 'stats':
      return false
  }
}
