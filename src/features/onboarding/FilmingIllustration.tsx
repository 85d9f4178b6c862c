import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { CameraIllustration, IllustrationText } from '@/components/illustrations'
import { Badge, Icon } from '@/components/ui'
import { darkColors, radii, shootingColors, spacing, useTheme } from '@/theme'

import { Callout } from './Callout'

const LISTENING_COLORS = { text: darkColors.success, background: darkColors.successBackground }

/** The Teleprompter following a voice, beside the Camera recording a step. */
export function FilmingIllustration(): ReactElement {
  const { shadows } = useTheme()

  return (
    <View style={styles.illustration}>
      <View style={[styles.teleprompter, { boxShadow: shadows.floating }]}>
        <Badge icon="mic" label="Listening" colors={LISTENING_COLORS} />
        <View style={styles.script}>
          <IllustrationText variant="heading" color={shootingColors.spoken}>
            Your shower is stealing it.
          </IllustrationText>
          <View>
            <View style={styles.readingMarker} />
            <IllustrationText variant="heading" color={shootingColors.text}>
              <IllustrationText variant="heading" color={shootingColors.spoken}>
                Rinse
              </IllustrationText>{' '}
              cool, and colour lasts longer.
            </IllustrationText>
          </View>
          <IllustrationText variant="subheadStrong" color={shootingColors.direction}>
            [Show the ends]
          </IllustrationText>
        </View>
        <View style={styles.pauseButton}>
          <Icon name="pause-filled" color={shootingColors.background} />
        </View>
      </View>
      <CameraIllustration style={styles.camera} />
      <Callout icon="video" color="blue" label="Record with Pro" style={styles.callout} />
    </View>
  )
}

const styles = StyleSheet.create({
  illustration: { width: 322, height: 334 },
  teleprompter: {
    alignItems: 'center',
    justifyContent: 'space-between',
    width: 180,
    height: 320,
    paddingVertical: spacing.lg,
    borderWidth: 2,
    borderRadius: radii.cover,
    borderColor: shootingColors.panelBorder,
    backgroundColor: shootingColors.background,
    transform: [{ rotate: '-4deg' }],
  },
  script: { width: 138, gap: spacing.xs },
  readingMarker: {
    position: 'absolute',
    top: 2,
    left: -spacing.md,
    width: 4,
    height: 24,
    borderRadius: radii.capsule,
    backgroundColor: shootingColors.readingMarker,
  },
  pauseButton: {
    padding: spacing.md,
    borderRadius: radii.capsule,
    backgroundColor: shootingColors.text,
  },
  camera: {
    position: 'absolute',
    top: 18,
    right: 6,
    transform: [{ rotate: '5deg' }, { scale: 1.08 }],
  },
  callout: { right: -12, bottom: -4, transform: [{ rotate: '2deg' }] },
})
