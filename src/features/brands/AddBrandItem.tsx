import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { ListItem, ProBadge } from '@/components/ui'
import type { AccessRequest } from '@/domain/billing/access'
import { useAccess } from '@/hooks/useAccess'
import { useBrandStore } from '@/store/state/brandStore'

/** The "Add brand" row. It opens the Brand editor, after the Paywall on the free tier. */
export function AddBrandItem({ onNavigate }: { onNavigate?: () => void }): ReactElement {
  const navigation = useNavigation()
  const { isAllowed, runWithAccess } = useAccess()
  const brandCount = useBrandStore((brands) => brands.size)
  const request: AccessRequest = { feature: 'addBrand', brandCount }

  function openEditor(): void {
    onNavigate?.()
    runWithAccess(request, () => navigation.navigate('BrandEditor'))
  }

  return (
    <ListItem
      icon="plus"
      variant="accent"
      title="Add brand"
      trailing={!isAllowed(request) && <ProBadge />}
      onPress={openEditor}
    />
  )
}
