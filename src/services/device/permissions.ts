import type { PermissionResponse } from 'expo'
import { Camera } from 'expo-camera'
import * as MediaLibrary from 'expo-media-library'
import { Linking, Platform } from 'react-native'

import type { PermissionName, PermissionService, PermissionStatus } from '@/services/permissions'

import { getNotificationPermission, requestNotificationPermission } from './notifications'

/** From Android 11, adding a video to the photo library needs no permission. */
const ANDROID_11_API_LEVEL = 30
const IS_WRITE_ONLY = true

type Operation = 'get' | 'request'

const NATIVE_PERMISSIONS: Record<
  PermissionName,
  Record<Operation, () => Promise<PermissionResponse>>
> = {
  notifications: { get: getNotificationPermission, request: requestNotificationPermission },
  camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
  microphone: {
    get: Camera.getMicrophonePermissionsAsync,
    request: Camera.requestMicrophonePermissionsAsync,
  },
  photoLibrary: {
    get: () => MediaLibrary.getPermissionsAsync(IS_WRITE_ONLY),
    request: () => MediaLibrary.requestPermissionsAsync(IS_WRITE_ONLY),
  },
}

export function createDevicePermissionService(): PermissionService {
  return {
    getStatus: (name) => resolveStatus(name, 'get'),
    request: (name) => resolveStatus(name, 'request'),
    openSettings: () => Linking.openSettings(),
  }
}

async function resolveStatus(
  name: PermissionName,
  operation: Operation,
): Promise<PermissionStatus> {
  const hasScopedStorage = Platform.OS === 'android' && Platform.Version >= ANDROID_11_API_LEVEL
  if (name === 'photoLibrary' && hasScopedStorage) return 'granted'

  // Android can report the status `denied` before any prompt, so `canAskAgain` decides.
  const { granted, canAskAgain } = await NATIVE_PERMISSIONS[name][operation]()
  if (granted) return 'granted'
  return canAskAgain ? 'requestable' : 'blocked'
}
