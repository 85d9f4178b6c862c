import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { contentColumn, radii, shootingColors } from '@/theme'

export const FRAME_ASPECT_RATIO = 9 / 16

interface VideoFrameProps {
  onHeightChange?: (height: number) => void
  children: ReactNode
}

/** Returns the height of a frame that is as wide as the content. */
export function useMaxFrameHeight(): number {
  const { width } = useWindowDimensions()
  return Math.min(width, contentColumn.maxWidth) / FRAME_ASPECT_RATIO
}

/** The largest 9:16 frame that fits the content's width and its parent's free height. */
export function VideoFrame({ onHeightChange, children }: VideoFrameProps): ReactElement {
  const maxHeight = useMaxFrameHeight()

  return (
    <View style={[styles.bounds, { maxHeight }]}>
      <View
        testID="video-frame"
        onLayout={({ nativeEvent }) => onHeightChange?.(nativeEvent.layout.height)}
        style={styles.frame}
      >
        {children}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  bounds: { flex: 1, alignItems: 'center' },
  frame: {
    position: 'absolute',
    height: '100%',
    aspectRatio: FRAME_ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: radii.cover,
    borderCurve: 'continuous',
    backgroundColor: shootingColors.panel,
  },
})
