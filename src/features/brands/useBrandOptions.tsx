import { BrandDot } from '@/components/cards'
import type { ChipOption } from '@/components/ui'
import { useBrandColors, useBrands } from '@/hooks/useBrands'

/** Returns a chip with a colour dot for each brand. Its value is the brand's id. */
export function useBrandOptions(): ChipOption<string>[] {
  const brands = useBrands()
  const brandColors = useBrandColors()

  return brands.map(({ id, name }) => ({
    value: id,
    label: name,
    leading: <BrandDot color={brandColors.get(id)} />,
  }))
}
