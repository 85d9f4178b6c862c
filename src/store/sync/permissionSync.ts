import { subscribeToForeground } from '@/services/lifecycle'
import { PERMISSION_NAMES } from '@/services/permissions'
import type { Services } from '@/services/services'
import type { Unsubscribe } from '@/services/unsubscribe'
import { usePermissionStore } from '@/store/state/permissionStore'

/** Reads every permission now and on each foreground, since the user can change them in Settings. */
export function startPermissionSync({
  permissions,
  lifecycle,
  reportError,
}: Pick<Services, 'permissions' | 'lifecycle' | 'reportError'>): Unsubscribe {
  function refreshPermissions(): void {
    for (const name of PERMISSION_NAMES) {
      permissions
        .getStatus(name)
        .then((status) => usePermissionStore.setState({ [name]: status }), reportError)
    }
  }

  refreshPermissions()
  return subscribeToForeground(lifecycle, refreshPermissions)
}
