import AsyncStorage from '@react-native-async-storage/async-storage'

import { createDeviceLifecycleService } from '@/services/device/lifecycle'
import { createDeviceLinkService } from '@/services/device/links'
import type { Services } from '@/services/services'
import { createDevApiClient, failureModeStore } from '@dev/devApiClient'
import { createFakeBillingService, type FakeBillingService } from '@dev/fakes/billing'
import { createFakeCameraService, type FakeCameraService } from '@dev/fakes/camera'
import { createFakeClipFileService, type FakeClipFileService } from '@dev/fakes/clipFiles'
import { FakeTimePicker } from '@dev/fakes/FakeTimePicker'
import { createFakeLifecycleService, type FakeLifecycleService } from '@dev/fakes/lifecycle'
import {
  createFakeMediaLibraryService,
  type FakeMediaLibraryService,
} from '@dev/fakes/mediaLibrary'
import { createFakeNetworkService, type FakeNetworkService } from '@dev/fakes/network'
import { createFakeNotificationService } from '@dev/fakes/notifications'
import { createFakeOrientationService, type FakeOrientationService } from '@dev/fakes/orientation'
import { createFakePermissionService, type FakePermissionService } from '@dev/fakes/permissions'
import {
  createFakeSpeechRecognitionService,
  type FakeSpeechRecognitionService,
} from '@dev/fakes/speechRecognition'
import { createFakeTokenStorage } from '@dev/fakes/tokenStorage'
import { createFakeWidgetService } from '@dev/fakes/widget'
import { setMenuOpen } from '@dev/menu/menuStore'
import { persistFakeState } from '@dev/persistFakeState'

import { createBrowserDocumentPickerService } from './documentPicker'
import { startReminderToasts } from './reminderToasts'
import { createBrowserSharingService } from './sharing'

export interface BrowserServices extends Services {
  billing: FakeBillingService
  camera: FakeCameraService
  clipFiles: FakeClipFileService
  lifecycle: FakeLifecycleService
  mediaLibrary: FakeMediaLibraryService
  network: FakeNetworkService
  orientation: FakeOrientationService
  permissions: FakePermissionService
  speechRecognition: FakeSpeechRecognitionService
}

/** The real API client and storage, with a fake for everything that a browser lacks. */
export async function createBrowserServices(): Promise<BrowserServices> {
  const clipFiles = createFakeClipFileService()
  const tokenStorage = createFakeTokenStorage()
  const services = {
    api: createDevApiClient(tokenStorage),
    appearance: { setAppearance: () => undefined },
    billing: createFakeBillingService(),
    camera: createFakeCameraService(clipFiles),
    clipFiles,
    documentPicker: createBrowserDocumentPickerService(),
    lifecycle: createFakeLifecycleService(),
    links: createDeviceLinkService(),
    mediaLibrary: createFakeMediaLibraryService(),
    network: createFakeNetworkService(),
    notifications: createFakeNotificationService(),
    orientation: createFakeOrientationService(),
    // The developer menu has the permission switches, so it stands in for the Settings app.
    permissions: createFakePermissionService(async () => setMenuOpen(true)),
    sharing: createBrowserSharingService(),
    speechRecognition: createFakeSpeechRecognitionService(),
    storage: AsyncStorage,
    TimePicker: FakeTimePicker,
    tokenStorage,
    widget: createFakeWidgetService(),
    reportError: console.warn,
  }

  await Promise.all([
    persistFakeState('billing', services.billing.store),
    persistFakeState('camera', services.camera.store),
    persistFakeState('clipFiles', services.clipFiles.store),
    persistFakeState('failureMode', failureModeStore),
    persistFakeState('mediaLibrary', services.mediaLibrary.store),
    persistFakeState('network', services.network.store),
    persistFakeState('permissions', services.permissions.store),
    persistFakeState('speechRecognition', services.speechRecognition.store),
    persistFakeState('tokenStorage', tokenStorage.store),
  ])
  forwardBrowserEvents(services)
  startReminderToasts(services.notifications)
  return services
}

function forwardBrowserEvents({ lifecycle, network }: BrowserServices): void {
  createDeviceLifecycleService().subscribe(lifecycle.setActive)
  window.addEventListener('online', () => network.store.setState({ isOnline: true }))
  window.addEventListener('offline', () => network.store.setState({ isOnline: false }))
}
