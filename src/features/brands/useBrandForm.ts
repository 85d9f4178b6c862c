import { useForm, type UseFormReturn } from 'react-hook-form'

import type { BrandFields } from '@/domain/brands/brand'
import {
  brandFormSchema,
  createEmptyFormValues,
  convertToFormValues,
  type BrandFormValues,
} from '@/domain/brands/brandForm'
import { createFormResolver } from '@/hooks/createFormResolver'
import { getDeviceLanguageCode } from '@/services/locale'

export type BrandFormMethods = UseFormReturn<BrandFormValues, unknown, BrandFields>

/** Creates the form state for `brand`, or for a new brand in the phone's language. */
export function useBrandForm(brand?: BrandFields): BrandFormMethods {
  return useForm({
    resolver: createFormResolver(brandFormSchema),
    defaultValues: brand
      ? convertToFormValues(brand)
      : createEmptyFormValues(getDeviceLanguageCode()),
  })
}
