import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { ScreenScrollView, StackHeader } from '@/components/layout'
import { EmptyState } from '@/components/ui'
import type { RecorderFailure } from '@/domain/recording/recorder'
import { shootingColors } from '@/theme'

const FAILURE_TEXT = {
  camera: {
    title: 'The camera is unavailable',
    message: 'Another app may be using it. Close that app and try again.',
  },
  recording: {
    title: 'That take wasn’t recorded',
    message: 'It may have been interrupted, or your phone may be out of space.',
  },
  stopTimeout: {
    title: 'Still finishing that take',
    message: 'You can wait or film it again. If the video arrives, it will be added to this card.',
  },
}

interface RecorderFailureViewProps {
  failure: RecorderFailure
  onRetry: () => void
  onOpenTeleprompter: () => void
}

export function RecorderFailureView({
  failure,
  onRetry,
  onOpenTeleprompter,
}: RecorderFailureViewProps): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.view]}>
      <StackHeader leading="close" />
      <ScreenScrollView>
        <EmptyState
          icon="video-off"
          iconColor="orange"
          {...FAILURE_TEXT[failure]}
          primaryAction={{ label: 'Retry', onPress: onRetry }}
          secondaryAction={{ label: 'Use the teleprompter', onPress: onOpenTeleprompter }}
        />
      </ScreenScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  view: { backgroundColor: shootingColors.background },
})
