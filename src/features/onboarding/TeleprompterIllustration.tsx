import type { ReactElement } from 'react'
import { StyleSheet, View, type ViewStyle } from 'react-native'

import { CheckMark, Icon, Surface } from '@/components/ui'
import { radii, shootingColors, spacing, useTheme } from '@/theme'

import { IllustrationText } from './IllustrationText'

/** A phone that shows the teleprompter, with two steps of the shooting checklist. */
export function TeleprompterIllustration(): ReactElement {
  const { shadows } = useTheme()

  return (
    <View>
      <View style={[styles.phone, { boxShadow: shadows.floating }]}>
        <View style={styles.lens} />
        <View style={styles.script}>
          <IllustrationText variant="heading" color={shootingColors.text} style={styles.dimmed}>
            Your shower is stealing it.
          </IllustrationText>
          <View>
            <View style={styles.readingMarker} />
            <IllustrationText variant="heading" color={shootingColors.text}>
              Rinse cool, and colour lasts longer.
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
      <StepLabel text="Close-up" checked style={styles.firstStep} />
      <StepLabel text="To camera" checked={false} style={styles.secondStep} />
    </View>
  )
}

interface StepLabelProps {
  text: string
  checked: boolean
  style: ViewStyle
}

function StepLabel({ text, checked, style }: StepLabelProps): ReactElement {
  return (
    <Surface padding={10} style={[styles.step, style]}>
      <CheckMark checked={checked} />
      <IllustrationText variant="subheadStrong">{text}</IllustrationText>
    </Surface>
  )
}

const styles = StyleSheet.create({
  phone: {
    alignItems: 'center',
    justifyContent: 'space-between',
    width: 184,
    height: 310,
    paddingVertical: spacing.lg,
    borderWidth: 2,
    borderRadius: radii.sheet,
    borderColor: shootingColors.panelBorder,
    backgroundColor: shootingColors.background,
  },
  lens: {
    width: 10,
    height: 10,
    borderRadius: radii.capsule,
    backgroundColor: shootingColors.record,
  },
  script: { width: 138, gap: spacing.xs },
  dimmed: { opacity: 0.4 },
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
  step: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.lg,
  },
  firstStep: { top: 14, left: -72, transform: [{ rotate: '-6deg' }] },
  secondStep: { right: -76, bottom: 30, transform: [{ rotate: '5deg' }] },
})
