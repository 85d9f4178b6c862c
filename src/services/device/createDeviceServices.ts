import AsyncStorage from '@react-native-async-storage/async-storage'

import { createApiClient } from '@/services/api/apiClient'
import { createHttpClient } from '@/services/api/httpClient'
import type { Services } from '@/services/services'

import { createDeviceAppearanceService } from './appearance'
import { createUnavailableBillingService } from './billing'
import { createDeviceCameraService } from './camera'
import { createDeviceClipFileService } from './clipFiles'
import { DeviceTimePicker } from './DeviceTimePicker'
import { createDeviceDocumentPickerService } from './documentPicker'
import { createDeviceLifecycleService } from './lifecycle'
import { createDeviceLinkService } from './links'
import { createDeviceMediaLibraryService } from './mediaLibrary'
import { createDeviceNetworkService } from './network'
import { createDeviceNotificationService } from './notifications'
import { createDeviceOrientationService } from './orientation'
import { createDevicePermissionService } from './permissions'
import { createDeviceSharingService } from './sharing'
import { createDeviceSpeechRecognitionService } from './speechRecognition'
import { createDeviceTokenStorage } from './tokenStorage'
import { createDeviceWidgetService } from './widget'

export function createDeviceServices(apiBaseUrl: string): Services {
  const reportError = console.error
  const lifecycle = createDeviceLifecycleService()
  const tokenStorage = createDeviceTokenStorage()

  return {
    api: createApiClient(createHttpClient(apiBaseUrl, tokenStorage)),
    appearance: createDeviceAppearanceService(),
    billing: createUnavailableBillingService(),
    camera: createDeviceCameraService(),
    clipFiles: createDeviceClipFileService(),
    documentPicker: createDeviceDocumentPickerService(),
    lifecycle,
    links: createDeviceLinkService(),
    mediaLibrary: createDeviceMediaLibraryService(),
    network: createDeviceNetworkService(lifecycle, reportError),
    notifications: createDeviceNotificationService(),
    orientation: createDeviceOrientationService(),
    permissions: createDevicePermissionService(),
    sharing: createDeviceSharingService(),
    speechRecognition: createDeviceSpeechRecognitionService(),
    storage: AsyncStorage,
    TimePicker: DeviceTimePicker,
    tokenStorage,
    widget: createDeviceWidgetService(),
    reportError,
  }
}
