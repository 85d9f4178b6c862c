import type { LinkService } from '@/services/links'

interface FakeLinkService extends LinkService {
  initialUrl: string | null
  openedUrls: string[]
  /** Delivers a deep link to the running app. */
  receiveUrl: (url: string) => void
}

export function createFakeLinkService(): FakeLinkService {
  const listeners = new Set<(url: string) => void>()
  const service: FakeLinkService = {
    initialUrl: null,
    openedUrls: [],
    receiveUrl: (url) => listeners.forEach((listener) => listener(url)),
    openUrl: async (url) => {
      service.openedUrls.push(url)
    },
    getInitialUrl: async () => service.initialUrl,
    subscribe: (listener) => {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
  }
  return service
}
