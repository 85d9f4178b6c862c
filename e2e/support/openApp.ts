import { randomUUID } from 'node:crypto'

import type { Page } from '@playwright/test'

import type { StoredData } from '@/store/storage/readStoredData'
import { buildFakeVideo } from '@dev/fakes/clipFiles'
import { createSampleData } from '@dev/sampleData'
import { SERVER_PORT } from '@dev/serverPort'
import { buildPreferences } from '@test/factories'
import { buildStorageEntries } from '@test/storageEntries'

const API_URL = `http://localhost:${SERVER_PORT}`
export const TEST_LOGIN_CODE = '123456'

export interface AppOptions extends Partial<StoredData> {
  /** Signs in to the server as a new user. */
  isSignedIn?: boolean
  /** The state of the dev entry's fakes, by the name given to `persistFakeState`. */
  fakes?: Record<string, object>
}

export function createUniqueEmail(): string {
  return `studio-${randomUUID().slice(0, 8)}@example.com`
}

/** Opens the app past onboarding, with the sample data unless `options` replaces a part of it. */
export async function openApp(page: Page, options: AppOptions = {}): Promise<void> {
  const { isSignedIn, fakes, ...overrides } = options
  const now = new Date(await page.evaluate(() => Date.now()))
  const session = isSignedIn ? await createSession(page, now) : undefined
  const data = {
    ...createSampleData(now),
    preferences: buildPreferences(),
    account: session?.account,
    ...overrides,
  }
  const fakeStates = {
    clipFiles: { files: data.clips.filter(({ state }) => state === 'saved').map(buildFakeVideo) },
    ...fakes,
    billing: { entitlement: data.entitlement, ...fakes?.billing },
    tokenStorage: { token: session?.token },
  }
  const entries = [
    ...buildStorageEntries(data),
    ...Object.entries(fakeStates).map(([name, state]) => [`dev:${name}`, JSON.stringify(state)]),
  ]

  await page.addInitScript((initialEntries) => {
    // A reload keeps what the app has stored since.
    if (localStorage.length > 0) return
    for (const [key, value] of initialEntries) localStorage.setItem(key, value)
  }, entries)
  await page.goto('/')
}

async function createSession(page: Page, now: Date) {
  const email = createUniqueEmail()
  await page.request.post(`${API_URL}/auth/request-code`, { data: { email } })
  const response = await page.request.post(`${API_URL}/auth/verify`, {
    data: { email, code: TEST_LOGIN_CODE },
    failOnStatusCode: true,
  })
  const { userId, sessionToken } = await response.json()
  return { account: { userId, email, signedInAt: now.toISOString() }, token: sessionToken }
}
