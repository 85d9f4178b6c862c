import { useState, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native'

const CANVAS_WIDTH = 390
const CANVAS_HEIGHT = 370
const MAX_SCALE = 1.1

/** Centres a decorative 390 × 370 pt illustration and scales it to the available space. */
export function IllustrationFrame({ children }: { children: ReactNode }): ReactElement {
  const [scale, setScale] = useState(1)

  function updateScale({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setScale(Math.min(MAX_SCALE, layout.width / CANVAS_WIDTH, layout.height / CANVAS_HEIGHT))
  }

  return (
    <View aria-hidden onLayout={updateScale} style={styles.frame}>
      <View style={[styles.canvas, { transform: [{ scale }] }]}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 140,
    overflow: 'hidden',
  },
  canvas: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: CANVAS_WIDTH,
    height: CANVAS_HEIGHT,
  },
})
