import { Linking } from 'react-native'

import type { LinkService } from '@/services/links'

export function createDeviceLinkService(): LinkService {
  return {
    openUrl: (url) => Linking.openURL(url),
    getInitialUrl: () => Linking.getInitialURL(),
    subscribe: (listener) => {
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url))
      return () => subscription.remove()
    },
  }
}
