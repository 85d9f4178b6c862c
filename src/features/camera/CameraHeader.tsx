import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Badge } from '@/components/ui'
import { isCapturing, type RecorderState } from '@/domain/recording/recorder'
import { sizes } from '@/theme'

import { ClipTimer, RunningClipTimer } from './ClipTimer'
import { OverlayButton } from './OverlayButton'

interface CameraHeaderProps {
  state: RecorderState
  isMuted: boolean
}

/** The row beneath the script: Close, the clip timer and the mute indicator. */
export function CameraHeader({ state, isMuted }: CameraHeaderProps): ReactElement {
  const navigation = useNavigation()

  return (
    <View style={styles.header}>
      <View style={styles.leading}>
        {!isCapturing(state) && (
          <OverlayButton icon="x" label="Close" onPress={() => navigation.goBack()} />
        )}
      </View>
      {state.status === 'recording' ? (
        <RunningClipTimer startedAtMs={state.startedAtMs} />
      ) : (
        <ClipTimer elapsedSec={state.status === 'stopping' ? state.durationSec : 0} />
      )}
      <View style={styles.trailing}>{isMuted && <Badge tone="warning" label="No sound" />}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', height: sizes.touchTarget },
  leading: { flex: 1 },
  trailing: { flex: 1, alignItems: 'flex-end' },
})
