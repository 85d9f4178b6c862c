import { registerRootComponent } from 'expo'
import { createElement, lazy, Suspense } from 'react'
import { Platform } from 'react-native'

import { registerAndroidWidget } from '@/widgets/registerAndroidWidget'

// Some device services throw when a browser imports them, so each root is loaded on demand.
const DevRoot = lazy(() =>
  Platform.OS === 'web' ? import('./browser/BrowserRoot') : import('./phone/PhoneRoot'),
)

registerRootComponent(() => createElement(Suspense, null, createElement(DevRoot)))
if (Platform.OS === 'android') registerAndroidWidget()
