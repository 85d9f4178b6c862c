import { randomUUID } from 'expo-crypto'
import { create } from 'zustand'

import type { BrandFields, BrandProfile } from '@/domain/brands/brand'
import { hasSameBrandText } from '@/domain/brands/textFields'

import { deleteCards } from './cardStore'
import { useDraftStore } from './draftStore'
import { useMessageStore } from './messageStore'
import { updatePreferences } from './preferencesStore'
import { putRecords, removeRecords, type RecordMap } from './records'

export const useBrandStore = create<RecordMap<BrandProfile>>(() => new Map())

/** Adds a brand and makes it the active one. */
export function addBrand(fields: BrandFields): void {
  const timestamp = new Date().toISOString()
  const brand = {
    ...fields,
    id: randomUUID(),
    postingSchedule: null,
    createdAt: timestamp,
    updatedAt: timestamp,
  }
  putRecords(useBrandStore, [brand])
  updatePreferences({ activeBrandId: brand.id })
}

export function updateBrand(brand: BrandProfile, fields: BrandFields): void {
  const updatedAt = new Date().toISOString()
  const changedBrand = { ...brand, ...fields, updatedAt }
  const textEditedAt = hasSameBrandText(changedBrand, brand) ? brand.textEditedAt : updatedAt
  putRecords(useBrandStore, [{ ...changedBrand, textEditedAt }])
}

export function setPostingSchedule(
  brandId: string,
  postingSchedule: BrandProfile['postingSchedule'],
): void {
  const brand = useBrandStore.getState().get(brandId)
  if (brand === undefined || brand.postingSchedule === postingSchedule) return
  putRecords(useBrandStore, [{ ...brand, postingSchedule, updatedAt: new Date().toISOString() }])
}

/** Deletes a brand with its cards, clips, messages and draft. */
export function deleteBrand(brandId: string): void {
  deleteCards((card) => card.brandId === brandId)
  removeRecords(useMessageStore, (message) => message.brandId === brandId)
  removeRecords(useDraftStore, (draft) => draft.id === brandId)
  removeRecords(useBrandStore, (brand) => brand.id === brandId)
}
