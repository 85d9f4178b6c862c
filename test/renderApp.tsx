import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native'

import { App } from '@/App'
import { navigationRef } from '@/navigation/navigationRef'
import type { StoredData } from '@/store/storage/readStoredData'

import { buildBrand, buildPreferences } from './factories'
import { createFakeServices, type FakeServices } from './fakes/services'
import { seedServices } from './seedServices'
import { resetStores } from './zustandMock'

export const user = userEvent.setup()

/** Renders the whole app with `data`. The default is a free, signed-out user with one brand. */
export async function renderApp(
  data: Partial<StoredData> = {},
  services: FakeServices = createFakeServices(),
) {
  await seedServices(services, { brands: [buildBrand()], preferences: buildPreferences(), ...data })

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

/** Simulates a double tap whose second press arrives before the next render. */
export async function pressTwice(buttonName: string) {
  const button = screen.getByRole('button', { name: buttonName })
  await act(async () => {
    fireEvent.press(button)
    fireEvent.press(button)
  })
}

export async function pressRadio(name: string | RegExp) {
  await user.press(await screen.findByRole('radio', { name }))
}

export async function openTab(name: 'Home' | 'Chat' | 'Library' | 'Calendar') {
  await user.press(await screen.findByRole('tab', { name }))
}
