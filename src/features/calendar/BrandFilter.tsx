import type { ReactElement } from 'react'

import { BrandDot } from '@/components/cards'
import { ChipGroup } from '@/components/ui'
import { useBrandColors, useBrands } from '@/hooks/useBrands'

interface BrandFilterProps {
  /** A brand's id, or undefined for all brands. */
  value: string | undefined
  onChange: (brandId: string | undefined) => void
}

export function BrandFilter({ value, onChange }: BrandFilterProps): ReactElement | null {
  const brands = useBrands()
  const brandColors = useBrandColors()
  const brandOptions = brands.map(({ id, name }) => ({
    value: id,
    label: name,
    leading: <BrandDot color={brandColors.get(id)} />,
  }))

  if (brands.length < 2) return null
  return (
    <ChipGroup
      label="Brand"
      layout="scroll"
      options={[{ value: undefined, label: 'All' }, ...brandOptions]}
      value={value}
      onChange={onChange}
    />
  )
}
