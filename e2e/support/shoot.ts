import type { Page } from '@playwright/test'

import type { VideoCard } from '@/domain/cards/card'
import type { TeleprompterPrefs } from '@/domain/preferences'
import {
  buildBrand,
  buildCard,
  buildSteps,
  buildTeleprompterPreferences,
  GRANTED_PERMISSIONS,
} from '@test/factories'

import { openTab, pressButton } from './actions'
import { PRO_ENTITLEMENT } from './entitlement'
import { expect } from './fixtures'
import { openApp, type AppOptions } from './openApp'

export const SHOOT_CARD = buildCard({
  id: '00000000-0000-4000-8000-0000000000a1',
  steps: buildSteps(
    ['Close-up of faded ends', 'You, by the window, to camera', 'Hands turning the tap to cool'],
    1,
  ),
  script:
    'Hot water lifts the cuticle, and the colour you paid for goes down the drain. ' +
    '[Show the ends] Here is what I tell every client. Wait two days before the first wash. ' +
    'Use a gentle shampoo, and only on the roots. Then finish with a cool rinse. ' +
    '[Turn the tap] Do those three things and your colour lasts twice as long.',
})

interface ShootOptions extends AppOptions {
  card?: VideoCard
  teleprompter?: Partial<TeleprompterPrefs>
}

/** Opens the app as a Pro user who has granted the recording permissions. */
export async function openShootApp(page: Page, options: ShootOptions = {}): Promise<void> {
  const { card = SHOOT_CARD, teleprompter, fakes, ...data } = options
  await openApp(page, {
    brands: [buildBrand()],
    cards: [card],
    clips: [],
    messages: [],
    entitlement: PRO_ENTITLEMENT,
    preferences: buildTeleprompterPreferences(teleprompter),
    fakes: { permissions: GRANTED_PERMISSIONS, ...fakes },
    ...data,
  })
}

export async function openShootCard(page: Page, options: ShootOptions = {}): Promise<void> {
  await openShootApp(page, options)
  await openTab(page, 'Library')
  await page.getByRole('button', { name: `${(options.card ?? SHOOT_CARD).title},` }).click()
}

export async function openTeleprompter(page: Page, options?: ShootOptions): Promise<void> {
  await openShootCard(page, options)
  await pressButton(page, 'Teleprompter')
  // A trial click waits for the end of the screen's transition.
  await page.getByRole('button', { name: 'Close' }).click({ trial: true })
}

export async function openCamera(page: Page, options?: ShootOptions): Promise<void> {
  await openShootCard(page, options)
  await pressButton(page, 'Record')
  await expect(page.getByRole('button', { name: 'Close' })).toBeVisible()
}

export async function recordClip(page: Page): Promise<void> {
  await pressButton(page, 'Start recording')
  await expect(page.getByRole('timer')).not.toContainText('0:00')
  await pressButton(page, 'Stop recording')
  await expect(page.getByRole('button', { name: 'Retake' })).toBeVisible()
}
