export const PERMISSION_NAMES = ['notifications', 'camera', 'microphone', 'photoLibrary'] as const

export type PermissionName = (typeof PERMISSION_NAMES)[number]

/** `blocked` means that the system shows no further prompt, so only its Settings app can grant it. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked'

export interface PermissionService {
  getStatus: (name: PermissionName) => Promise<PermissionStatus>
  request: (name: PermissionName) => Promise<PermissionStatus>
  openSettings: () => Promise<void>
}
