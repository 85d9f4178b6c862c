import type { Unsubscribe } from './unsubscribe'

export interface NetworkService {
  isOnline: () => boolean
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe
}
