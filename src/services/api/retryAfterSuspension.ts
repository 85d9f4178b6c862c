import { subscribeToForeground, type LifecycleService } from '@/services/lifecycle'

import { ApiError, hasErrorCode } from './apiError'

/**
 * Repeats an idempotent request once, in the foreground, if it lost its connection after the app
 * was inactive: iOS suspends the sockets of a background app.
 */
export async function retryAfterSuspension<Body>(
  lifecycle: LifecycleService,
  sendRequest: () => Promise<Body>,
): Promise<Body> {
  const activeStates: boolean[] = []
  const unsubscribe = lifecycle.subscribe((isActive) => activeStates.push(isActive))
  try {
    return await sendRequest()
  } catch (error) {
    const isConnectionLost =
      hasErrorCode(error, 'network_error') || hasErrorCode(error, 'request_timeout')
    if (!isConnectionLost || activeStates.length === 0) throw error

    if (!activeStates.at(-1)) await waitForForeground(lifecycle)
    // Whatever the second error is, the outcome of the first attempt is still unknown.
    return await sendRequest().catch((cause: unknown) => {
      throw new ApiError('network_error', 'Request failed again after suspension', { cause })
    })
  } finally {
    unsubscribe()
  }
}

function waitForForeground(lifecycle: LifecycleService): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = subscribeToForeground(lifecycle, () => {
      unsubscribe()
      resolve()
    })
  })
}
