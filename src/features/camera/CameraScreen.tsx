import { useState, type ReactElement } from 'react'

import { ShootingScreen, useShootBatch } from '@/features/shoot'
import type { RootScreenProps } from '@/navigation/routes'
import type { CameraFacing } from '@/services/camera'

import { CaptureSession } from './CaptureSession'
import { PermissionExplainer } from './PermissionExplainer'
import { useRecordingPermissions } from './useRecordingPermissions'

export function CameraScreen({ navigation, route }: RootScreenProps<'Camera'>): ReactElement {
  const batch = useShootBatch(route)
  const permissions = useRecordingPermissions()
  const [facing, setFacing] = useState<CameraFacing>('front')

  function openTeleprompter(): void {
    navigation.replace('Teleprompter', { ...route.params, batchStartedAt: batch?.startedAt })
  }

  return (
    <ShootingScreen cardId={route.params.cardId} batch={batch}>
      {(card) =>
        permissions.canRecord ? (
          <CaptureSession
            key={card.id}
            card={card}
            batch={batch}
            facing={facing}
            isMuted={permissions.isMuted}
            onSwitchCamera={() => setFacing(facing === 'front' ? 'back' : 'front')}
            onOpenTeleprompter={openTeleprompter}
          />
        ) : (
          <PermissionExplainer permissions={permissions} onOpenTeleprompter={openTeleprompter} />
        )
      }
    </ShootingScreen>
  )
}
