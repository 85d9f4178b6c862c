import type { ApiClient } from './api/apiClient'
import type { AppearanceService } from './appearance'
import type { BillingService } from './billing'
import type { CameraService } from './camera'
import type { ClipFileService } from './clipFiles'
import type { DocumentPickerService } from './documentPicker'
import type { LifecycleService } from './lifecycle'
import type { LinkService } from './links'
import type { MediaLibraryService } from './mediaLibrary'
import type { NetworkService } from './network'
import type { NotificationService } from './notifications'
import type { OrientationService } from './orientation'
import type { PermissionService } from './permissions'
import type { SharingService } from './sharing'
import type { SpeechRecognitionService } from './speechRecognition'
import type { KeyValueStorage } from './storage'
import type { TimePickerComponent } from './timePicker'
import type { TokenStorage } from './tokenStorage'
import type { WidgetService } from './widget'

/** Everything outside the app's own code. An entry point creates it and hands it to `App`. */
export interface Services {
  api: ApiClient
  appearance: AppearanceService
  billing: BillingService
  camera: CameraService
  clipFiles: ClipFileService
  documentPicker: DocumentPickerService
  lifecycle: LifecycleService
  links: LinkService
  mediaLibrary: MediaLibraryService
  network: NetworkService
  notifications: NotificationService
  orientation: OrientationService
  permissions: PermissionService
  sharing: SharingService
  speechRecognition: SpeechRecognitionService
  storage: KeyValueStorage
  TimePicker: TimePickerComponent
  tokenStorage: TokenStorage
  widget: WidgetService
  /** Logs an error on the phone. Nothing is sent anywhere. */
  reportError: (error: unknown) => void
}
