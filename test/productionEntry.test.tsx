import { act, render, screen } from '@testing-library/react-native'
import { AppRegistry, NativeModules } from 'react-native'

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { extra: { apiBaseUrl: 'https://api.example.com' } } },
}))

async function getPermissionsAsync() {
  return { granted: false, canAskAgain: true }
}

/** Adds the native modules that jest-expo lacks, or mocks without their classes and results. */
function registerNativeModules() {
  Object.assign(globalThis.expo.modules, {
    ExpoCamera: {
      getCameraPermissionsAsync: getPermissionsAsync,
      getMicrophonePermissionsAsync: getPermissionsAsync,
    },
    // jest-expo defines this module, which only Expo Go has.
    ExpoGo: false,
    ExpoIntentLauncher: {},
    ExpoMediaLibraryNext: {
      Album: class {},
      Asset: class {},
      Query: class {},
      getPermissionsAsync,
    },
    ExpoNetwork: { getNetworkStateAsync: async () => ({ isConnected: true }) },
    ExpoNotificationChannelGroupManager: {},
    ExpoNotificationChannelManager: {},
    ExpoNotificationPermissionsModule: { getPermissionsAsync },
    ExpoNotificationScheduler: { getAllScheduledNotificationsAsync: async () => [] },
    ExpoNotificationsEmitter: {
      getLastNotificationResponse: () => null,
      clearLastNotificationResponse: jest.fn(),
      removeListeners: jest.fn(),
    },
    ExpoSpeechRecognition: {},
    ExpoTopicSubscriptionModule: {},
    ExpoUI: {},
    ExpoVideo: { VideoPlayer: class {} },
    ExpoWidgets: {
      Widget: class {
        updateTimeline() {}
      },
    },
  })
  Object.assign(NativeModules, {
    AndroidWidget: { getWidgetInfo: async () => [] },
    RNCDatePicker: {},
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
    RNCTimePicker: {},
  })
}

registerNativeModules()
// Transforming the screens can take longer than a test's timeout.
jest.requireActual('@/App')

describe('index.ts', () => {
  // The device services report errors to the console, which fails the test.
  it('starts the app on the device services and reaches Onboarding', async () => {
    const registerComponent = jest.spyOn(AppRegistry, 'registerComponent')
    jest.requireActual('../index')
    const [, getRootComponent] = registerComponent.mock.lastCall
    const RootComponent = getRootComponent()

    render(<RootComponent />)
    await act(() => jest.advanceTimersByTimeAsync(1000))

    expect(await screen.findByRole('heading', { name: /^Never wonder/ })).toBeOnTheScreen()
  })
})
