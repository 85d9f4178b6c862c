import { showToast } from '@/components/ui'
import { useOpenSettings } from '@/hooks/useOpenSettings'
import { useShowError } from '@/hooks/useShowError'
import type { PermissionStatus } from '@/services/permissions'
import { useServices } from '@/services/ServicesContext'
import { requestPermission, usePermissionStore } from '@/store/state/permissionStore'

interface ReminderPermission {
  status: PermissionStatus | undefined
  /** Shows the system prompt if it can, and warns when reminders stay off. */
  requestReminderPermission: () => void
}

export function useReminderPermission(): ReminderPermission {
  const services = useServices()
  const showError = useShowError()
  const status = usePermissionStore((state) => state.notifications)
  const openSettings = useOpenSettings()

  function warnUnlessGranted(nextStatus: PermissionStatus): void {
    if (nextStatus === 'granted') return
    showToast({
      message: 'Reminders are off',
      tone: 'warning',
      action: { label: 'Open Settings', onPress: openSettings },
    })
  }

  function requestReminderPermission(): void {
    if (status === 'granted') return
    requestPermission(services, 'notifications').then(warnUnlessGranted, (error: unknown) =>
      showError('Couldn’t turn on reminders.', error),
    )
  }

  return { status, requestReminderPermission }
}
