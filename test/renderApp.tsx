import { act, render, screen, userEvent } from '@testing-library/react-native'

import { App } from '@/App'
import { navigationRef } from '@/navigation/navigationRef'
import type { StoredData } from '@/store/storage/readStoredData'

import { buildBrand, buildPreferences } from './factories'
import { SESSION_TOKEN } from './fakes/apiServer'
import { createFakeServices, type FakeServices } from './fakes/services'
import { buildStorageEntries } from './storageEntries'
import { resetStores } from './zustandMock'

export const user = userEvent.setup()

/**
 * Renders the whole app on storage that holds `data`. The default is a free, signed-out user with
 * one brand. An `account` also gets a session token, and the fake services report the same
 * `entitlement` and `quota`.
 */
export async function renderApp(
  data: Partial<StoredData> = {},
  services: FakeServices = createFakeServices(),
) {
  const storedData = { brands: [buildBrand()], preferences: buildPreferences(), ...data }
  await services.storage.multiSet(buildStorageEntries(storedData))
  if (data.account) await services.tokenStorage.setToken(SESSION_TOKEN)
  if (data.quota) services.api.server.setQuota(data.quota)
  if (data.entitlement) services.billing.store.setState({ entitlement: data.entitlement })

  return launchApp(services)
}

/** Renders the app on the storage of `services` as it is. The default is a fresh install. */
export async function launchApp(services: FakeServices = createFakeServices()) {
  render(<App services={services} />)
  await advanceTime(0)
  await advanceTime(0)
  return services
}

/** Ends the process and launches the app again on the same storage. */
export async function restartApp(services: FakeServices) {
  screen.unmount()
  await advanceTime(0)
  resetStores()
  await launchApp(services)
}

/** Advances the fake clock and runs the timers and promises that become due. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs))
}

/** Opens a screen directly and waits for its transition. */
export async function navigateTo(...target: Parameters<typeof navigationRef.navigate>) {
  await act(async () => navigationRef.navigate(...target))
  await advanceTime(0)
}

export async function pressButton(name: string | RegExp) {
  await user.press(await screen.findByRole('button', { name }))
}

export async function openTab(name: 'Home' | 'Chat' | 'Library' | 'Calendar') {
  await user.press(await screen.findByRole('tab', { name }))
}
