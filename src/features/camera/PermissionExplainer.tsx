import type { ReactElement } from 'react'

import { CoverFan } from '@/components/cards'
import { ScreenScrollView, StackHeader, StickyFooter } from '@/components/layout'
import { Badge, Button, EmptyState, ListGroup, ListItem } from '@/components/ui'
import { useOpenSettings } from '@/hooks/useOpenSettings'
import { usePermissionStore } from '@/store/state/permissionStore'

import {
  RECORDING_PERMISSIONS,
  type RecordingPermission,
  type RecordingPermissions,
} from './useRecordingPermissions'

const PERMISSION_ROWS = {
  camera: { icon: 'video', iconColor: 'rose', title: 'Camera', subtitle: 'To film while you read' },
  microphone: {
    icon: 'mic',
    iconColor: 'teal',
    title: 'Microphone',
    subtitle: 'To record your voice',
  },
  photoLibrary: {
    icon: 'image',
    iconColor: 'orange',
    title: 'Photos',
    subtitle: 'Only to add your takes',
  },
} as const

const DENIED_STATES = {
  camera: {
    icon: 'video-off',
    title: 'Camera access is off',
    message: 'Turn on Camera for Hookline in Settings to film while you read.',
  },
  microphone: {
    icon: 'mic-off',
    title: 'Microphone access is off',
    message: 'Turn on Microphone for Hookline in Settings, or your takes will be silent.',
  },
  photoLibrary: {
    icon: 'image',
    title: 'Photos access is off',
    message: 'Let Hookline add to Photos in Settings so it can save your takes.',
  },
} as const

interface PermissionExplainerProps {
  permissions: RecordingPermissions
  onOpenTeleprompter: () => void
}

export function PermissionExplainer({
  permissions: { deniedPermission, isRequesting, requestPermissions, acceptMutedRecording },
  onOpenTeleprompter,
}: PermissionExplainerProps): ReactElement {
  const openSettings = useOpenSettings()
  const statuses = usePermissionStore()
  const alternativeAction =
    deniedPermission === 'microphone'
      ? { label: 'Record without sound', onPress: acceptMutedRecording }
      : { label: 'Use the teleprompter', onPress: onOpenTeleprompter }

  function renderStatus(name: RecordingPermission): ReactElement | null {
    if (statuses[name] === 'granted') return <Badge tone="success" label="On" />
    const isOff = statuses[name] === 'blocked' || name === deniedPermission
    return isOff ? <Badge tone="danger" label="Off" /> : null
  }

  return (
    <>
      <StackHeader leading="close" />
      <ScreenScrollView bottomInset="none">
        {deniedPermission ? (
          <EmptyState
            {...DENIED_STATES[deniedPermission]}
            iconColor={PERMISSION_ROWS[deniedPermission].iconColor}
          />
        ) : (
          <EmptyState
            illustration={<CoverFan icons={['mic', 'video', 'image']} />}
            title="Set up your camera"
            message="Your script scrolls beside the lens. Takes stay on your phone."
          />
        )}
        <ListGroup>
          {RECORDING_PERMISSIONS.map((name) => (
            <ListItem key={name} {...PERMISSION_ROWS[name]} trailing={renderStatus(name)} />
          ))}
        </ListGroup>
      </ScreenScrollView>
      <StickyFooter>
        {deniedPermission ? (
          <>
            <Button label="Open Settings" onPress={openSettings} />
            <Button variant="plain" {...alternativeAction} />
          </>
        ) : (
          <Button label="Continue" loading={isRequesting} onPress={requestPermissions} />
        )}
      </StickyFooter>
    </>
  )
}
