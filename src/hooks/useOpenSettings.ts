import { useServices } from '@/services/ServicesContext'

import { useShowError } from './useShowError'

/** Returns a function that opens the app's page in the system's Settings app. */
export function useOpenSettings(): () => void {
  const { permissions } = useServices()
  const showError = useShowError()
  return () => {
    permissions
      .openSettings()
      .catch((error: unknown) => showError('Couldn’t open Settings.', error))
  }
}
