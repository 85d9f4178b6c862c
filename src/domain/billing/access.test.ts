import { NOW } from '@test/clock'
import { buildBrand, buildProEntitlement, buildSecondBrand } from '@test/factories'

import { hasAccess, type AccessRequest } from './access'
import { FREE_ENTITLEMENT } from './entitlement'

const oldestBrand = buildBrand()
const newerBrand = buildSecondBrand()
const brands = [newerBrand, oldestBrand]

const PRO_REQUESTS: [string, AccessRequest][] = [
  ['the camera', { feature: 'camera' }],
  ['the widget', { feature: 'widget' }],
  ['the charts', { feature: 'stats' }],
  ['a Pro template', { feature: 'template', proOnly: true }],
  ['a second brand', { feature: 'addBrand', brandCount: 1 }],
  ['generation for a newer brand', { feature: 'brandGeneration', brandId: newerBrand.id, brands }],
]

const FREE_REQUESTS: [string, AccessRequest][] = [
  ['a free template', { feature: 'template', proOnly: false }],
  ['the first brand', { feature: 'addBrand', brandCount: 0 }],
  [
    'generation for the oldest brand',
    { feature: 'brandGeneration', brandId: oldestBrand.id, brands },
  ],
]

describe('hasAccess', () => {
  it.each(FREE_REQUESTS)('allows %s on the free tier', (_description, request) => {
    expect(hasAccess(request, FREE_ENTITLEMENT, NOW)).toBe(true)
  })

  it.each(PRO_REQUESTS)('denies %s on the free tier', (_description, request) => {
    expect(hasAccess(request, FREE_ENTITLEMENT, NOW)).toBe(false)
  })

  it.each(PRO_REQUESTS)('allows %s with Pro', (_description, request) => {
    expect(hasAccess(request, buildProEntitlement(), NOW)).toBe(true)
  })

  it.each(PRO_REQUESTS)('denies %s after Pro has expired', (_description, request) => {
    const entitlement = buildProEntitlement({ expiresAt: NOW.toISOString(), willRenew: false })

    expect(hasAccess(request, entitlement, NOW)).toBe(false)
  })
})
