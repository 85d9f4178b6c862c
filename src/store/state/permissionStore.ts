import { create } from 'zustand'

import { subscribeToForeground } from '@/services/lifecycle'
import {
  PERMISSION_NAMES,
  type PermissionName,
  type PermissionStatus,
} from '@/services/permissions'
import type { Services } from '@/services/services'
import type { Unsubscribe } from '@/services/unsubscribe'

/** A status is undefined until it has been read. */
export const usePermissionStore = create<Partial<Record<PermissionName, PermissionStatus>>>(
  () => ({}),
)

/** Shows the system prompt if the permission is requestable, and returns the resulting status. */
export async function requestPermission(
  { permissions }: Pick<Services, 'permissions'>,
  name: PermissionName,
): Promise<PermissionStatus> {
  const status = await permissions.request(name)
  usePermissionStore.setState({ [name]: status })
  return status
}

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
