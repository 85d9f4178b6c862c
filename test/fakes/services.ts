import { createFakeBillingService } from '@dev/fakes/billing'
import { createFakeCameraService } from '@dev/fakes/camera'
import { createFakeClipFileService } from '@dev/fakes/clipFiles'
import { FakeTimePicker } from '@dev/fakes/FakeTimePicker'
import { createFakeLifecycleService } from '@dev/fakes/lifecycle'
import { createFakeMediaLibraryService } from '@dev/fakes/mediaLibrary'
import { createFakeNetworkService } from '@dev/fakes/network'
import { createFakeNotificationService } from '@dev/fakes/notifications'
import { createFakeOrientationService } from '@dev/fakes/orientation'
import { createFakePermissionService } from '@dev/fakes/permissions'
import { createFakeSpeechRecognitionService } from '@dev/fakes/speechRecognition'
import { createFakeTokenStorage } from '@dev/fakes/tokenStorage'
import { createFakeWidgetService } from '@dev/fakes/widget'

import { createFakeApiClient } from './apiClient'
import { createFakeDocumentPickerService } from './documentPicker'
import { createFakeLinkService } from './links'
import { createFakeSharingService } from './sharing'
import { createFakeStorage } from './storage'

export type FakeServices = ReturnType<typeof createFakeServices>

export function createFakeServices() {
  const clipFiles = createFakeClipFileService()
  const tokenStorage = createFakeTokenStorage()
  return {
    api: createFakeApiClient(tokenStorage),
    appearance: { setAppearance: jest.fn() },
    billing: createFakeBillingService(),
    camera: createFakeCameraService(clipFiles),
    clipFiles,
    documentPicker: createFakeDocumentPickerService(),
    lifecycle: createFakeLifecycleService(),
    links: createFakeLinkService(),
    mediaLibrary: createFakeMediaLibraryService(),
    network: createFakeNetworkService(),
    notifications: createFakeNotificationService(),
    orientation: createFakeOrientationService(),
    permissions: createFakePermissionService(jest.fn().mockResolvedValue(undefined)),
    sharing: createFakeSharingService(),
    speechRecognition: createFakeSpeechRecognitionService(),
    storage: createFakeStorage(),
    TimePicker: FakeTimePicker,
    tokenStorage,
    widget: createFakeWidgetService(),
    reportError: jest.fn(),
  }
}
