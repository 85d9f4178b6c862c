import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { ShootingScreen, useShootBatch } from '@/features/shoot'
import type { RootScreenProps } from '@/navigation/routes'
import type { CameraFacing } from '@/services/camera'
import { contentColumn } from '@/theme'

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
      {(card) => (
        <View style={styles.content}>
          {permissions.canRecord ? (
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
          )}
        </View>
      )}
    </ShootingScreen>
  )
}

const styles = StyleSheet.create({
  content: { ...contentColumn, flex: 1 },
})
