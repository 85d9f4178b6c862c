import { Linking } from 'react-native'

import type { LinkService } from '@/services/links'

export function createDeviceLinkService(): LinkService {
  return {
    openUrl: (url) => Linking.openURL(url),
    getInitialUrl: () => Linking.getInitialURL(),
    subscribe: (listener) => {
      const registration = Linking.addEventListener('url', ({ url }) => listener(url))
      return () => registration.remove()
    },
  }
}
