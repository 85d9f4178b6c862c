import { registerRootComponent } from 'expo'
import { createElement } from 'react'

import { App } from '@/App'
import { getApiBaseUrl } from '@/services/appConfig'
import { createDeviceServices } from '@/services/device/createDeviceServices'
import { registerAndroidWidget } from '@/widgets/registerAndroidWidget'

const services = createDeviceServices(getApiBaseUrl())

registerRootComponent(() => createElement(App, { services }))
registerAndroidWidget()
