import { registerDevMenuItems } from 'expo-dev-client'
import { use, type ReactElement } from 'react'

import { App } from '@/App'
import { createDeviceServices } from '@/services/device/createDeviceServices'
import { ThemeProvider } from '@/theme'
import { createDevApiClient, getDevApiBaseUrl } from '@dev/devApiClient'
import { createFakeBillingService } from '@dev/fakes/billing'
import { DeveloperMenu } from '@dev/menu/DeveloperMenu'
import { MenuModal } from '@dev/menu/MenuModal'
import { setMenuOpen } from '@dev/menu/menuStore'
import { persistFakeState } from '@dev/persistFakeState'

const deviceServices = createDeviceServices(getDevApiBaseUrl())
const billing = createFakeBillingService()
const services = {
  ...deviceServices,
  billing,
  api: createDevApiClient(deviceServices.tokenStorage),
}

const setupPromise = Promise.all([
  persistFakeState('billing', billing.store),
  registerDevMenuItems([
    { name: 'Hookline developer menu', callback: () => setMenuOpen(true), shouldCollapse: true },
  ]),
])

/** The app on the real device services, with fake billing. Expo's dev menu opens the developer menu. */
export default function PhoneRoot(): ReactElement {
  use(setupPromise)

  return (
    <ThemeProvider colorScheme="dark">
      <App services={services} />
      <MenuModal>
        <DeveloperMenu billing={billing} />
      </MenuModal>
    </ThemeProvider>
  )
}
