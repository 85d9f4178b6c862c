import type { Page } from '@playwright/test'
import { addDays } from 'date-fns/addDays'

import { buildScript, GRANTED_PERMISSIONS } from '@test/factories'

import { captureScreen, expect, keepConfirmationsVisible, pressButton } from '../support'
import { openCamera, recordClip, SHOOT_CARD } from '../support/shoot'

function openWithBlockedPermission(page: Page, name: keyof typeof GRANTED_PERMISSIONS) {
  return openCamera(page, { fakes: { permissions: { ...GRANTED_PERMISSIONS, [name]: 'blocked' } } })
}

captureScreen('camera', (page) => openCamera(page, { teleprompter: { countdownSec: 3 } }))

captureScreen('camera-access', (page) => openCamera(page, { fakes: { permissions: {} } }))

captureScreen('camera-access-denied', (page) => openWithBlockedPermission(page, 'camera'))

captureScreen('camera-access-microphone', (page) => openWithBlockedPermission(page, 'microphone'))

captureScreen('camera-access-photos', (page) => openWithBlockedPermission(page, 'photoLibrary'))

captureScreen('camera-back-muted-speed', async (page) => {
  await openWithBlockedPermission(page, 'microphone')
  await pressButton(page, 'Record without sound')
  await pressButton(page, 'Switch camera')
  // Only a narrow window has this button.
  if (await page.getByRole('button', { name: 'Script settings' }).isVisible()) {
    await pressButton(page, 'Script settings')
  }
  await pressButton(page, /^Speed/)
  await expect(page.getByRole('slider', { name: 'Speed' })).toBeVisible()
})

captureScreen('camera-countdown', async (page) => {
  await openCamera(page, { teleprompter: { countdownSec: 10 } })
  await pressButton(page, 'Start recording')
  await expect(page.getByRole('button', { name: 'Cancel countdown' })).toBeVisible()
})

captureScreen('camera-recording', async (page) => {
  await openCamera(page, { teleprompter: { speed: 1 } })
  await pressButton(page, 'Start recording')
  await expect(page.getByRole('timer')).not.toContainText('0:00')
})

captureScreen('camera-script-paused', async (page) => {
  await openCamera(page, { teleprompter: { speed: 1 } })
  await pressButton(page, 'Start recording')
  await expect(page.getByRole('timer')).not.toContainText('0:00')
  await page.getByRole('region', { name: 'Script' }).tap()
  await expect(page.getByRole('button', { name: 'Rewind script' })).toBeVisible()
})

captureScreen('camera-recording-time-limit', async (page) => {
  const startedAtMs = Date.now()
  await page.clock.setFixedTime(startedAtMs)
  await openCamera(page)
  await pressButton(page, 'Start recording')
  await page.clock.setFixedTime(startedAtMs + 172_000)
  await expect(page.getByRole('timer')).toContainText('Stops in 8 s')
})

captureScreen('camera-script-too-long', (page) =>
  openCamera(page, {
    card: { ...SHOOT_CARD, script: buildScript(33) },
    teleprompter: { speed: 1 },
  }),
)

captureScreen('camera-no-script', (page) =>
  openCamera(page, { card: { ...SHOOT_CARD, hook: '', script: '' } }),
)

captureScreen('camera-locked', async (page) => {
  await page.clock.install()
  await openCamera(page)
  await page.clock.setSystemTime(addDays(new Date(), 30))
  await page.clock.fastForward('01:00')
  await expect(page.getByText('Recording needs Hookline Pro.')).toBeVisible()
})

captureScreen('camera-review', async (page) => {
  await openCamera(page)
  await recordClip(page)
})

captureScreen('camera-steps', async (page) => {
  await openCamera(page)
  await recordClip(page)
  await pressButton(page, 'Keep, next step')
  await pressButton(page, 'Steps')
  await expect(page.getByRole('dialog')).toBeVisible()
})

captureScreen('camera-discarded', async (page) => {
  await openCamera(page)
  await recordClip(page)
  await keepConfirmationsVisible(page)
  await pressButton(page, 'Discard')
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible()
})

captureScreen('camera-not-saved', async (page) => {
  await openCamera(page, { fakes: { mediaLibrary: { shouldFail: true } } })
  await recordClip(page)
  await pressButton(page, 'Keep, next step')
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible()
})

captureScreen('camera-unavailable', (page) =>
  openCamera(page, { fakes: { camera: { failure: 'mount' } } }),
)
