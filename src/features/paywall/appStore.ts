import { Platform } from 'react-native'

/** The store that bills subscriptions on this phone. */
export const APP_STORE =
  Platform.OS === 'android'
    ? {
        name: 'Google Play',
        subscriptionsUrl: 'https://play.google.com/store/account/subscriptions',
      }
    : { name: 'the App Store', subscriptionsUrl: 'https://apps.apple.com/account/subscriptions' }
