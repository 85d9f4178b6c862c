import type { ReactElement } from 'react'

import { ListItem, type ListItemProps } from '@/components/ui'
import { SECTOR_LABELS, type BrandProfile } from '@/domain/brands/brand'
import { formatCount } from '@/domain/text'
import { useAccess } from '@/hooks/useAccess'
import { useBrands } from '@/hooks/useBrands'
import { useAllCards } from '@/hooks/useCards'

import { SECTOR_APPEARANCE } from './sectorAppearance'

interface BrandListItemProps extends Omit<ListItemProps, 'title'> {
  brand: BrandProfile
}

/** A brand's row, with its sector, its card count and whether its AI cards are locked. */
export function BrandListItem({ brand, ...props }: BrandListItemProps): ReactElement {
  const brands = useBrands()
  const cardCount = useAllCards().filter((card) => card.brandId === brand.id).length
  const { isAllowed } = useAccess()
  const canGenerate = isAllowed({ feature: 'brandGeneration', brandId: brand.id, brands })
  const detail = canGenerate ? SECTOR_LABELS[brand.sector] : 'AI needs Pro'
  const { icon, color } = SECTOR_APPEARANCE[brand.sector]

  return (
    <ListItem
      icon={icon}
      iconColor={color}
      title={brand.name}
      subtitle={`${detail} · ${formatCount(cardCount, 'card')}`}
      {...props}
    />
  )
}
