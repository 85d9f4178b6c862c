import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { IllustrationText } from '@/components/illustrations'
import { CheckMark, Gradient, Icon, Surface } from '@/components/ui'
import { coverGradients, radii, spacing, useTheme } from '@/theme'

import { Callout } from './Callout'

const IDEAS = [
  { title: 'Why colour fades', format: 'Explainer', isSelected: true },
  { title: 'Static, solved', format: 'Quick tip', isSelected: true },
  { title: 'Before we open', format: 'Behind the scenes', isSelected: false },
  { title: 'Grey blending', format: 'Before and after', isSelected: true },
]

/** A list of ideas, and the cover of the card written from the first. */
export function IdeasIllustration(): ReactElement {
  const { colors, shadows } = useTheme()

  return (
    <View style={styles.illustration}>
      <Surface style={styles.list}>
        <IllustrationText variant="heading">12 ideas</IllustrationText>
        {IDEAS.map(({ title, format, isSelected }) => (
          <View key={title} style={[styles.idea, { borderColor: colors.divider }]}>
            <CheckMark checked={isSelected} />
            <View>
              <IllustrationText variant="subheadStrong">{title}</IllustrationText>
              <IllustrationText variant="footnote" color="textSecondary">
                {format}
              </IllustrationText>
            </View>
          </View>
        ))}
      </Surface>
      <View style={[styles.coverFrame, { boxShadow: shadows.floating }]}>
        <Gradient colors={coverGradients.rose} style={styles.cover}>
          <IllustrationText variant="heading" color="onFill">
            Your shower is stealing your colour.
          </IllustrationText>
          <View style={styles.duration}>
            <Icon name="play-filled" size={14} color="onFill" />
            <IllustrationText variant="footnoteStrong" color="onFill">
              0:32
            </IllustrationText>
          </View>
        </Gradient>
      </View>
      <Callout icon="clipboard" color="teal" label="Paste a script" style={styles.callout} />
    </View>
  )
}

const styles = StyleSheet.create({
  illustration: { width: 334, height: 330 },
  list: {
    gap: 9,
    width: 228,
    marginTop: spacing.xs,
    borderRadius: radii.cover,
    transform: [{ rotate: '-4deg' }],
  },
  idea: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingTop: 9, borderTopWidth: 1 },
  coverFrame: {
    position: 'absolute',
    top: 22,
    right: 0,
    borderRadius: radii.card,
    transform: [{ rotate: '5deg' }],
  },
  cover: {
    justifyContent: 'space-between',
    width: 132,
    height: 224,
    padding: 14,
    borderRadius: radii.card,
  },
  duration: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  callout: { right: 0, bottom: 0, transform: [{ rotate: '2deg' }] },
})
