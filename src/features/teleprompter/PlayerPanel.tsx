import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { ToastAnchor } from '@/components/ui'
import { radii, shootingColors, spacing } from '@/theme'

import { FadingView } from './FadingView'

interface PlayerPanelProps {
  isHidden: boolean
  /** Sits above the panel. */
  accessory: ReactNode
  children: ReactNode
}

/** The surface of the controls, at the bottom of the script. */
export function PlayerPanel({ isHidden, accessory, children }: PlayerPanelProps): ReactElement {
  return (
    <FadingView testID="playback-panel" isHidden={isHidden} style={styles.container}>
      <ToastAnchor />
      <View style={styles.column}>
        {accessory}
        <View style={styles.panel}>{children}</View>
      </View>
    </FadingView>
  )
}

const styles = StyleSheet.create({
  container: {
    paddingHorizontal: spacing.gutter,
    backgroundColor: shootingColors.background,
    // Fades the script out before it passes behind the controls.
    boxShadow: `0 0 24px 20px ${shootingColors.background}`,
  },
  column: { gap: spacing.xs },
  panel: {
    paddingTop: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.sheet,
    borderCurve: 'continuous',
    borderColor: shootingColors.panelBorder,
    backgroundColor: shootingColors.panel,
  },
})
