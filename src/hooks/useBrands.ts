import { sortBrands, type BrandProfile } from '@/domain/brands/brand'
import { useBrandStore } from '@/store/state/brandStore'
import { usePreferencesStore } from '@/store/state/preferencesStore'
import { getBrandColor, type HexColor } from '@/theme'

/** Returns the brands from oldest to newest. */
export function useBrands(): BrandProfile[] {
  const brands = useBrandStore()
  return sortBrands(brands.values())
}

/** Returns the selected brand, or else the oldest. It is undefined only when no brand exists. */
export function useActiveBrand(): BrandProfile | undefined {
  const brands = useBrands()
  const activeBrandId = usePreferencesStore((state) => state.activeBrandId)
  return brands.find((brand) => brand.id === activeBrandId) ?? brands[0]
}

/** Returns the colour of each brand's dot, by brand id. */
export function useBrandColors(): ReadonlyMap<string, HexColor> {
  const brands = useBrands()
  return new Map(brands.map((brand, index) => [brand.id, getBrandColor(index)]))
}
