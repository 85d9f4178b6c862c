import { useState, type ReactElement } from 'react'
import { useFormState } from 'react-hook-form'

import { Screen, StackHeader } from '@/components/layout'
import { ConfirmSheet, showToast } from '@/components/ui'
import type { BrandFields } from '@/domain/brands/brand'
import { useLeaveConfirmation } from '@/hooks/useLeaveConfirmation'
import type { RootScreenProps } from '@/navigation/routes'
import { addBrand, deleteBrand, updateBrand, useBrandStore } from '@/store/state/brandStore'

import { BrandForm } from './BrandForm'
import { DeleteBrandItem } from './DeleteBrandItem'
import { useBrandForm } from './useBrandForm'

/** Edits the brand of `route.params.brandId`, or adds a brand when there are no params. */
export function BrandEditorScreen({
  navigation,
  route,
}: RootScreenProps<'BrandEditor'>): ReactElement {
  const storedBrand = useBrandStore((brands) => route.params && brands.get(route.params.brandId))
  // Held in state, so that the screen keeps its content while it closes after a deletion.
  const [brand] = useState(storedBrand)
  const form = useBrandForm(brand)
  const { isDirty } = useFormState({ control: form.control })
  const { isConfirming, confirmLeave, cancelLeave, goBackWithoutConfirmation } =
    useLeaveConfirmation(isDirty)

  function saveAndClose(fields: BrandFields): void {
    if (brand) updateBrand(brand, fields)
    else addBrand(fields)
    goBackWithoutConfirmation()
    showToast({ message: brand ? 'Brand saved' : `Switched to ${fields.name}`, tone: 'success' })
  }

  function deleteAndClose(brandId: string): void {
    goBackWithoutConfirmation()
    deleteBrand(brandId)
    showToast({ message: 'Brand deleted' })
  }

  return (
    <Screen>
      <StackHeader title={brand ? 'Edit brand' : 'New brand'} />
      <BrandForm form={form} hasBusinessDetails={brand !== undefined} onSave={saveAndClose}>
        {brand && <DeleteBrandItem brand={brand} onDelete={() => deleteAndClose(brand.id)} />}
      </BrandForm>
      {isConfirming && (
        <ConfirmSheet
          title="Discard your changes?"
          message="You have changes to this brand that aren’t saved."
          confirmLabel="Discard changes"
          cancelLabel="Keep editing"
          destructive
          onConfirm={confirmLeave}
          onClose={cancelLeave}
        />
      )}
    </Screen>
  )
}
