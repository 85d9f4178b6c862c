import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Chip } from '@/components/ui'
import { isUnshot, type VideoCard } from '@/domain/cards/card'
import { isIdle, type RecorderState } from '@/domain/recording/recorder'
import type { ShootBatch } from '@/features/shoot'
import { sizes } from '@/theme'

import { ClipTimer, RunningClipTimer } from './ClipTimer'
import { OverlayButton } from './OverlayButton'

interface CameraHeaderProps {
  state: RecorderState
  card: VideoCard
  batch: ShootBatch | null
}

/** The row beneath the script: the clip timer and, until a recording starts, Close and Skip. */
export function CameraHeader({ state, card, batch }: CameraHeaderProps): ReactElement {
  const navigation = useNavigation()

  return (
    <View style={styles.header}>
      <View style={styles.leading}>
        {isIdle(state) && (
          <OverlayButton icon="x" label="Close" onPress={() => navigation.goBack()} />
        )}
      </View>
      {state.status === 'recording' ? (
        <RunningClipTimer startedAtMs={state.startedAtMs} />
      ) : (
        <ClipTimer elapsedSec={state.status === 'stopping' ? state.durationSec : 0} />
      )}
      <View style={styles.trailing}>
        {isIdle(state) && batch && (
          <Chip
            label={isUnshot(card) ? 'Skip' : 'Next'}
            trailingIcon="chevron-right"
            onPress={batch.openNext}
          />
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.touchTarget },
  leading: { flex: 1 },
  trailing: { flex: 1, alignItems: 'flex-end' },
})
