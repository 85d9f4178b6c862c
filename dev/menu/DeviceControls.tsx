import type { ReactElement } from 'react'
import { useStore } from 'zustand'

import type { ChipOption } from '@/components/ui'
import { PERMISSION_NAMES, type PermissionName } from '@/services/permissions'
import type { BrowserServices } from '@dev/browser/createBrowserServices'
import type { FakePermissionState } from '@dev/fakes/permissions'

import { MenuChoice } from './MenuChoice'

const NETWORK_OPTIONS: ChipOption<boolean>[] = [
  { value: true, label: 'Online' },
  { value: false, label: 'Offline' },
]

const PERMISSION_LABELS: Record<PermissionName, string> = {
  notifications: 'Notification permission',
  camera: 'Camera permission',
  microphone: 'Microphone permission',
  photoLibrary: 'Photo library permission',
}

const PERMISSION_OPTIONS: ChipOption<FakePermissionState>[] = [
  { value: 'willGrant', label: 'Will grant' },
  { value: 'willDeny', label: 'Will deny' },
  { value: 'granted', label: 'Granted' },
  { value: 'blocked', label: 'Denied' },
]

const CAMERA_FAILURE_OPTIONS = [
  { value: 'none', label: 'None' },
  { value: 'mount', label: 'On start' },
  { value: 'record', label: 'On record' },
  { value: 'storage', label: 'Storage full' },
  { value: 'stop', label: 'On stop' },
] as const

const SAVE_FAILURE_OPTIONS: ChipOption<boolean>[] = [
  { value: false, label: 'Succeeds' },
  { value: true, label: 'Fails' },
]

/** Switches for the fake network, permissions, camera and photo library. */
export function DeviceControls({ services }: { services: BrowserServices }): ReactElement {
  const { camera, lifecycle, mediaLibrary, network, permissions } = services
  const { failure } = useStore(camera.store)
  const { shouldFail } = useStore(mediaLibrary.store)
  const { isOnline } = useStore(network.store)
  const permissionStates = useStore(permissions.store)

  function setPermissionState(name: PermissionName, state: FakePermissionState): void {
    permissions.store.setState({ [name]: state })
    lifecycle.simulateForeground()
  }

  return (
    <>
      <MenuChoice
        label="Network"
        options={NETWORK_OPTIONS}
        value={isOnline}
        onChange={(value) => network.store.setState({ isOnline: value })}
      />
      {PERMISSION_NAMES.map((name) => (
        <MenuChoice
          key={name}
          label={PERMISSION_LABELS[name]}
          options={PERMISSION_OPTIONS}
          value={permissionStates[name]}
          onChange={(state) => setPermissionState(name, state)}
        />
      ))}
      <MenuChoice
        label="Camera failure"
        options={CAMERA_FAILURE_OPTIONS}
        value={failure}
        onChange={(value) => camera.store.setState({ failure: value })}
      />
      <MenuChoice
        label="Saving to the photo library"
        options={SAVE_FAILURE_OPTIONS}
        value={shouldFail}
        onChange={(value) => mediaLibrary.store.setState({ shouldFail: value })}
      />
    </>
  )
}
