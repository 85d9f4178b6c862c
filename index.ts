import { registerRootComponent } from 'expo'
import { createElement } from 'react'

import { App } from '@/App'
import { getAppConfig } from '@/services/appConfig'
import { createDeviceServices } from '@/services/device/createDeviceServices'
import { registerAndroidWidget } from '@/widgets/registerAndroidWidget'

const services = createDeviceServices(getAppConfig().apiBaseUrl)

registerRootComponent(() => createElement(App, { services }))
registerAndroidWidget()
