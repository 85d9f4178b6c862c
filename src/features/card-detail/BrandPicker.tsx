import { useState, type ReactElement } from 'react'

import { ListGroup, ListItem, OptionSheet } from '@/components/ui'
import { useBrands } from '@/hooks/useBrands'
import { setCardFields } from '@/store/state/cardStore'

import { useCardField } from './CardContext'

/** The Brand row with its sheet. It renders nothing for a user with one brand. */
export function BrandPicker(): ReactElement | null {
  const cardId = useCardField('id')
  const brandId = useCardField('brandId')
  const brands = useBrands()
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  if (brands.length < 2) return null
  return (
    <>
      <ListGroup>
        <ListItem
          chevron
          title="Brand"
          value={brands.find((brand) => brand.id === brandId)?.name}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      {isSheetOpen && (
        <OptionSheet
          title="Move to another brand"
          options={brands.map((brand) => ({ value: brand.id, label: brand.name }))}
          value={brandId}
          onChange={(nextBrandId) => setCardFields(cardId, { brandId: nextBrandId })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  )
}
