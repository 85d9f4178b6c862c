import { create } from 'zustand'

import type { PermissionName, PermissionStatus } from '@/services/permissions'
import type { Services } from '@/services/services'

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
