import type { Unsubscribe } from './unsubscribe'

/** Outgoing URLs, and the deep links that open the app. */
export interface LinkService {
  openUrl: (url: string) => Promise<void>
  getInitialUrl: () => Promise<string | null>
  subscribe: (listener: (url: string) => void) => Unsubscribe
}
