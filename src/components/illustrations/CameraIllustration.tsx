import type { ReactElement } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

import { Gradient } from '@/components/ui'
import { radii, shootingColors, spacing, useTheme } from '@/theme'

import { IllustrationText } from './IllustrationText'
import { Presenter } from './Presenter'

const WALL_GRADIENT = ['#EBD9C0', '#A3866B'] as const
const BEZEL_WIDTH = 3

interface CameraIllustrationProps {
  /** 80 × 136 pt with two lines of script, instead of 128 × 272 pt. */
  compact?: boolean
  style?: StyleProp<ViewStyle>
}

/** A phone that records a presenter, with the step and the script by the lens. */
export function CameraIllustration({
  compact = false,
  style,
}: CameraIllustrationProps): ReactElement {
  const { shadows } = useTheme()

  return (
    <View
      accessible
      role="img"
      aria-label="The camera, with your script by the lens"
      style={[styles.phone, compact && styles.compactPhone, { boxShadow: shadows.floating }, style]}
    >
      <Gradient colors={WALL_GRADIENT} style={[styles.screen, compact && styles.compactScreen]}>
        <View style={styles.overlay}>
          {!compact && (
            <>
              <View style={styles.lens} />
              <IllustrationText variant="caption" color={shootingColors.direction}>
                Step 2 of 3
              </IllustrationText>
            </>
          )}
          <View>
            <View style={styles.readingMarker} />
            <IllustrationText
              variant={compact ? 'caption' : 'footnoteStrong'}
              color={shootingColors.text}
            >
              {compact ? 'Here’s my\nbest tip.' : 'Here is the one\ntip that I give\nevery client.'}
            </IllustrationText>
          </View>
        </View>
        <View style={styles.presenter}>
          <Presenter />
        </View>
        <View style={[styles.stopButton, compact && styles.compactStopButton]}>
          <View style={styles.stopIcon} />
        </View>
      </Gradient>
    </View>
  )
}

const styles = StyleSheet.create({
  phone: {
    width: 128,
    height: 272,
    padding: BEZEL_WIDTH,
    borderRadius: radii.card,
    borderCurve: 'continuous',
    backgroundColor: shootingColors.background,
  },
  compactPhone: { width: 80, height: 136, borderRadius: radii.input },
  screen: { flex: 1, borderRadius: radii.card - BEZEL_WIDTH },
  compactScreen: { borderRadius: radii.input - BEZEL_WIDTH },
  overlay: {
    gap: spacing.xs,
    paddingVertical: 6,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    backgroundColor: shootingColors.overlay,
  },
  lens: {
    alignSelf: 'center',
    width: 34,
    height: 10,
    marginRight: spacing.sm,
    marginBottom: 2,
    borderRadius: radii.capsule,
    backgroundColor: shootingColors.background,
  },
  readingMarker: {
    position: 'absolute',
    top: 2,
    left: -7,
    width: 3,
    height: 12,
    borderRadius: radii.capsule,
    backgroundColor: shootingColors.readingMarker,
  },
  presenter: { flex: 1, marginTop: spacing.xs },
  stopButton: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    padding: 9,
    borderWidth: 2.5,
    borderRadius: radii.capsule,
    borderColor: shootingColors.text,
  },
  compactStopButton: { bottom: -2, transform: [{ scale: 0.6 }] },
  stopIcon: { width: 14, height: 14, borderRadius: 4, backgroundColor: shootingColors.record },
})
