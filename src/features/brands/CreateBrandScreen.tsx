import type { ReactElement } from 'react'

import { Screen, TabHeader } from '@/components/layout'
import { RestoreBackupButton } from '@/features/backup'
import { addBrand } from '@/store/state/brandStore'

import { BrandForm } from './BrandForm'
import { useBrandForm } from './useBrandForm'

/** Shown while no brand exists. The root stack replaces it with the tabs when one is saved. */
export function CreateBrandScreen(): ReactElement {
  const form = useBrandForm()

  return (
    <Screen>
      <TabHeader
        title="Your brand"
        subtitle="Every idea is written to fit this."
        actions={<RestoreBackupButton label="Restore" />}
      />
      <BrandForm form={form} onSave={addBrand} />
    </Screen>
  )
}
