import type { Unsubscribe } from './unsubscribe'

/** Reports changes of `isActive`: whether the app is in the foreground and receiving input. */
export interface LifecycleService {
  subscribe: (listener: (isActive: boolean) => void) => Unsubscribe
}

/** Calls `listener` each time the app returns to the foreground. */
export function subscribeToForeground(
  lifecycle: LifecycleService,
  listener: () => void,
): Unsubscribe {
  return lifecycle.subscribe((isActive) => {
    if (isActive) listener()
  })
}
