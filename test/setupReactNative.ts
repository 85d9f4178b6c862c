import 'react-native-gesture-handler/jestSetup'

import { cleanupAsync } from '@testing-library/react-native/pure'
import { Platform, ReactNativeVersion } from 'react-native'
import { setUpTests } from 'react-native-reanimated'

import { resetStores } from './zustandMock'

jest.mock('zustand', () => jest.requireActual('./zustandMock'))
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }))
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}))
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageCode: 'en', languageTag: 'en-GB', regionCode: 'GB' }]),
  getCalendars: jest.fn(() => [
    { uses24hourClock: true, firstWeekday: 2, timeZone: process.env.TZ },
  ]),
}))
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
)
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
)

// The test renderer has no layout, so FlashList gets the size of a phone and of a typical row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}))

// The test renderer has no native scroll view for Reanimated to observe.
jest.mock('react-native-reanimated/lib/module/hook/useScrollOffset', () => ({
  useScrollOffset: () => jest.requireActual('react-native-reanimated').useSharedValue(0),
}))

// React Native's mock reports version 1000.0, for which the stack navigator uses a deprecated API.
const { major, minor } = ReactNativeVersion
Object.assign(Platform.constants, { reactNativeVersion: { major, minor } })

setUpTests()

beforeEach(resetStores)

// The automatic cleanup yields before it unmounts, which lets a pending render run outside `act`.
afterEach(cleanupAsync)
