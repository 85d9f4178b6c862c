import { useId, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg'

import { getOpacity, setOpacity, useTheme, type HexColor } from '@/theme'

/** Fills its parent with the warm background of screens and sheets. */
export function Backdrop(): ReactElement {
  const { colors } = useTheme()
  const id = useId()
  const [topLeftColor, rightColor] = colors.radialGradients

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <View style={styles.canvas}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={`${id}base`} x1="0.3" y1="0" x2="0.7" y2="1">
              {colors.backgroundGradient.map((color, index) => (
                <Stop key={index} offset={index / 2} stopColor={color} />
              ))}
            </LinearGradient>
            <RadialGradient id={`${id}topLeft`} cx="0" cy="0" r="85" gradientUnits="userSpaceOnUse">
              {renderFadeStops(topLeftColor)}
            </RadialGradient>
            <RadialGradient
              id={`${id}right`}
              cx="105"
              cy="45"
              r="50"
              gradientUnits="userSpaceOnUse"
            >
              {renderFadeStops(rightColor)}
            </RadialGradient>
          </Defs>
          <Rect width="100" height="100" fill={`url(#${id}base)`} />
          <Rect width="100" height="100" fill={`url(#${id}topLeft)`} />
          <Rect width="100" height="100" fill={`url(#${id}right)`} />
        </Svg>
      </View>
    </View>
  )
}

// react-native-svg ignores the alpha channel of `stopColor`.
function renderFadeStops(color: HexColor): ReactElement[] {
  const stopColor = setOpacity(color, 1)
  return [
    <Stop key="center" offset={0} stopColor={stopColor} stopOpacity={getOpacity(color)} />,
    <Stop key="edge" offset={1} stopColor={stopColor} stopOpacity={0} />,
  ]
}

const styles = StyleSheet.create({
  backdrop: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  // react-native-svg rasterises on the CPU, so it draws at a tenth of the size and the GPU scales
  // the bitmap. The scale exceeds 10 to clip the antialiased edge pixels.
  canvas: { width: '10%', height: '10%', transform: [{ scale: 10.4 }] },
})
