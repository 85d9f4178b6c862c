import type { ReactElement } from 'react'

import { ChipGroup } from '@/components/ui'
import { useBrandOptions } from '@/features/brands'

interface BrandFilterProps {
  /** A brand's id, or undefined for all brands. */
  value: string | undefined
  onChange: (brandId: string | undefined) => void
}

export function BrandFilter({ value, onChange }: BrandFilterProps): ReactElement | null {
  const brandOptions = useBrandOptions()

  if (brandOptions.length < 2) return null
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
