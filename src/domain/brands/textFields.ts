import { areTextFieldsEqual, type TextFields } from '@/domain/cards/textFields'

import type { BrandProfile } from './brand'
import { isRecoveredBrand } from './recoveredBrand'

/** A recovered brand has no text that the user wrote. */
export function getBrandTextFields(brand: BrandProfile): TextFields {
  if (isRecoveredBrand(brand)) return {}
  return {
    Name: brand.name,
    'What you do': brand.description,
    'Who it’s for': brand.audience,
    'Tone of voice': brand.tone,
    'Prices, hours and links': brand.businessDetails,
  }
}

export function hasSameBrandText(brand: BrandProfile, otherBrand: BrandProfile): boolean {
  return areTextFieldsEqual(getBrandTextFields(brand), getBrandTextFields(otherBrand))
}

/** Returns `brand` with the text of `source`. */
export function replaceBrandText(brand: BrandProfile, source: BrandProfile): BrandProfile {
  const { name, description, audience, tone, businessDetails, textEditedAt } = source
  return { ...brand, name, description, audience, tone, businessDetails, textEditedAt }
}
