import type { Unsubscribe } from './subscription'

export interface NetworkService {
  isOnline: () => boolean
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe
}
