import { randomUUID } from 'node:crypto'

import { addMinutes } from 'date-fns/addMinutes'

import type { Account } from '@/domain/account'
import type { Entitlement } from '@/domain/billing/entitlement'
import type { BrandProfile } from '@/domain/brands/brand'
import type { Step, VideoCard } from '@/domain/cards/card'
import type { Clip } from '@/domain/clips/clip'
import { DEFAULT_PREFERENCES, type Preferences } from '@/domain/preferences'
import { NOW } from '@test/clock'

/** The id of `buildBrand()`, and the `brandId` of the other records by default. */
export const BRAND_ID = '00000000-0000-4000-8000-000000000001'

export function buildBrand(overrides: Partial<BrandProfile> = {}): BrandProfile {
  return {
    id: BRAND_ID,
    name: 'Studio Luna',
    description: 'A two-chair colour studio known for natural balayage.',
    audience: 'Busy women nearby',
    tone: 'friendly',
    sector: 'hairdresser',
    outputLanguage: 'English',
    businessDetails: '',
    postingSchedule: null,
    createdAt: '2026-06-01T09:00:00.000Z',
    updatedAt: '2026-06-01T09:00:00.000Z',
    ...overrides,
  }
}

/** A brand that is newer than `buildBrand()`, so the free tier locks its chat. */
export function buildSecondBrand(overrides: Partial<BrandProfile> = {}): BrandProfile {
  return buildBrand({
    id: '00000000-0000-4000-8000-000000000002',
    name: 'Corner Bakery',
    description: 'Sourdough and pastries, baked on site every morning.',
    sector: 'food_service',
    createdAt: '2026-09-01T09:00:00.000Z',
    updatedAt: '2026-09-01T09:00:00.000Z',
    ...overrides,
  })
}

export function buildSteps(texts: string[], doneCount = 0): Step[] {
  return texts.map((text, order) => ({ id: randomUUID(), text, done: order < doneCount, order }))
}

export function buildCard(overrides: Partial<VideoCard> = {}): VideoCard {
  return {
    id: randomUUID(),
    brandId: BRAND_ID,
    title: 'Why your colour fades',
    hook: 'Your shower is stealing your colour.',
    steps: buildSteps(['Close-up of faded ends', 'You, to camera', 'Hands on the tap']),
    script: 'Hot water lifts the cuticle. [Show the ends] Rinse cool and it lasts twice as long.',
    caption: 'Save this for wash day.',
    hashtags: ['#haircolour', '#balayage'],
    spareHooks: [],
    notes: '',
    fitDurationSec: null,
    status: 'scripted',
    favourite: false,
    scheduledAt: null,
    reminderOffsetMin: null,
    reminderSetAt: null,
    shootOrder: 0,
    shotAt: null,
    postAt: null,
    publishedAt: null,
    templateId: null,
    source: 'ai',
    createdAt: '2027-01-04T09:00:00.000Z',
    updatedAt: '2027-01-04T09:00:00.000Z',
    ...overrides,
  }
}

const CLIP_RECORDED_AT = '2027-01-08T15:30:00.000Z'

export function buildClip(cardId: string, overrides: Partial<Clip> = {}): Clip {
  const state = overrides.state ?? 'saved'
  return {
    id: randomUUID(),
    cardId,
    stepId: null,
    state,
    isStarred: false,
    minTakeNumber: 1,
    assetId: state === 'saved' ? 'ph://clip' : null,
    durationSec: 32,
    startBlockIndex: 0,
    endBlockIndex: 0,
    recordedAt: CLIP_RECORDED_AT,
    ...overrides,
  }
}

/** Returns one clip for each item of `overrides`, recorded a minute apart in that order. */
export function buildClipSequence(cardId: string, overrides: Partial<Clip>[]): Clip[] {
  return overrides.map((fields, index) =>
    buildClip(cardId, { recordedAt: addMinutes(CLIP_RECORDED_AT, index).toISOString(), ...fields }),
  )
}

export function buildProEntitlement(overrides: Partial<Entitlement> = {}): Entitlement {
  return {
    tier: 'pro',
    plan: 'monthly',
    inTrial: false,
    purchasedAt: '2026-12-16T09:00:00.000Z',
    expiresAt: '2027-01-16T09:00:00.000Z',
    willRenew: true,
    ...overrides,
  }
}

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    userId: randomUUID(),
    email: 'studio@example.com',
    signedInAt: NOW.toISOString(),
    ...overrides,
  }
}

/** The preferences of a user who has finished onboarding and agreed to the AI notice. */
export function buildPreferences(overrides: Partial<Preferences> = {}): Preferences {
  return {
    ...DEFAULT_PREFERENCES,
    isOnboardingComplete: true,
    aiConsentAt: NOW.toISOString(),
    ...overrides,
  }
}
