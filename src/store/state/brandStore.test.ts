import { getCollections, putCollections } from '@/store/use-cases/backup'
import { NOW } from '@test/clock'
import {
  BRAND_ID,
  buildBrand,
  buildCard,
  buildClip,
  buildMessage,
  buildSecondBrand,
} from '@test/factories'

import { addBrand, deleteBrand, updateBrand, useBrandStore } from './brandStore'
import { usePreferencesStore } from './preferencesStore'
import { listRecords, putRecords } from './records'

describe('addBrand', () => {
  it('makes the new brand the active one', () => {
    addBrand(buildBrand())

    const { activeBrandId } = usePreferencesStore.getState()
    expect(listRecords(useBrandStore)).toMatchObject([{ id: activeBrandId }])
  })
})

describe('updateBrand', () => {
  it('stores the fields with new timestamps', () => {
    const brand = buildBrand()
    putRecords(useBrandStore, [brand])

    updateBrand(brand, { ...brand, name: 'Luna Hair' })

    expect(listRecords(useBrandStore)).toEqual([
      {
        ...brand,
        name: 'Luna Hair',
        updatedAt: NOW.toISOString(),
        textEditedAt: NOW.toISOString(),
      },
    ])
  })

  it('keeps textEditedAt when another field changes', () => {
    const brand = buildBrand({ textEditedAt: '2027-01-04T09:00:00.000Z' })

    updateBrand(brand, { ...brand, outputLanguage: 'Italian' })

    expect(listRecords(useBrandStore)).toMatchObject([{ textEditedAt: brand.textEditedAt }])
  })
})

describe('deleteBrand', () => {
  function buildBrandCollections(brand = buildBrand()) {
    const card = buildCard({ brandId: brand.id })
    const message = buildMessage({ brandId: brand.id })
    return { brands: [brand], cards: [card], messages: [message], clips: [buildClip(card.id)] }
  }

  it('leaves exactly the records of the other brand', () => {
    const otherCollections = buildBrandCollections(buildSecondBrand())
    putCollections(buildBrandCollections())
    putCollections(otherCollections)

    deleteBrand(BRAND_ID)

    expect(getCollections()).toEqual(otherCollections)
  })
})
