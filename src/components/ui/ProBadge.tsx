import type { ReactElement } from 'react'

import { Badge } from './Badge'

/** Marks a row whose feature is locked on the free plan. */
export function ProBadge(): ReactElement {
  return <Badge icon="lock" label="Pro" />
}
