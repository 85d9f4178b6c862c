import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated'

import { Icon, Spinner, Touchable } from '@/components/ui'
import type { RecorderState } from '@/domain/recording/recorder'
import { radii, shootingColors, springs } from '@/theme'

const RECORD_SHAPE = { size: 62, radius: 31 }
const STOP_SHAPE = { size: 32, radius: 8 }

interface RecordButtonProps {
  status: RecorderState['status']
  isLocked: boolean
  onRecord: () => void
  onStop: () => void
}

export function RecordButton({
  status,
  isLocked,
  onRecord,
  onStop,
}: RecordButtonProps): ReactElement {
  const isStarted = status === 'countdown' || status === 'recording' || status === 'stopping'
  const { size, radius } = isStarted ? STOP_SHAPE : RECORD_SHAPE
  const shapeStyle = useAnimatedStyle(() => ({
    width: withSpring(size, springs.indicator),
    height: withSpring(size, springs.indicator),
    borderRadius: withSpring(radius, springs.indicator),
  }))

  return (
    <Touchable
      aria-label={isStarted ? 'Stop recording' : 'Start recording'}
      disabled={status === 'preparing' || status === 'stopping'}
      onPress={isStarted ? onStop : onRecord}
      style={styles.ring}
    >
      {status === 'stopping' ? (
        <Spinner label="Finishing the take" color="text" />
      ) : (
        <Animated.View style={[styles.shape, shapeStyle]}>
          {isLocked && !isStarted && <Icon name="lock" size={22} color="onFill" />}
        </Animated.View>
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 80,
    height: 80,
    borderWidth: 5,
    borderRadius: radii.capsule,
    borderColor: shootingColors.text,
  },
  shape: { alignItems: 'center', justifyContent: 'center', backgroundColor: shootingColors.record },
})
