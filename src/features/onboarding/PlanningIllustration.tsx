import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Gradient, Icon, IconTile, Surface, type IconName } from '@/components/ui'
import { coverGradients, radii, spacing, useTheme, type CoverName } from '@/theme'

import { IllustrationText } from './IllustrationText'

const DAYS: { initial: string; shoot?: { cover: CoverName; icon: IconName } }[] = [
  { initial: 'M', shoot: { cover: 'teal', icon: 'check' } },
  { initial: 'T' },
  { initial: 'W', shoot: { cover: 'rose', icon: 'play-filled' } },
  { initial: 'T' },
  { initial: 'F', shoot: { cover: 'violet', icon: 'clock' } },
]

/** A week with three shoots, and a reminder. */
export function PlanningIllustration(): ReactElement {
  const { colors, shadows } = useTheme()
  const floatingStyle = { boxShadow: shadows.floating }

  return (
    <View style={styles.illustration}>
      <Surface padding={spacing.xl} style={styles.week}>
        <View style={styles.row}>
          <IllustrationText variant="heading" style={styles.flexible}>
            This week
          </IllustrationText>
          <IllustrationText variant="subheadStrong" color="accent">
            3 shoots
          </IllustrationText>
        </View>
        <View style={styles.days}>
          {DAYS.map(({ initial, shoot }, index) => (
            <View key={index} style={styles.day}>
              <IllustrationText variant="footnoteStrong" color="textSecondary" align="center">
                {initial}
              </IllustrationText>
              {shoot ? (
                <Gradient colors={coverGradients[shoot.cover]} style={styles.slot}>
                  <Icon name={shoot.icon} size={22} color="onFill" />
                </Gradient>
              ) : (
                <View style={[styles.slot, { backgroundColor: colors.divider }]}>
                  <Icon name="plus" color="inputBorder" />
                </View>
              )}
            </View>
          ))}
        </View>
      </Surface>
      <Surface padding={spacing.md} style={[styles.row, styles.reminder, floatingStyle]}>
        <IconTile icon="bell" color="orange" size="large" />
        <View style={styles.flexible}>
          <IllustrationText variant="headline">Shoot in 1 hour</IllustrationText>
          <IllustrationText variant="subhead" color="textSecondary">
            Why your colour fades
          </IllustrationText>
        </View>
      </Surface>
    </View>
  )
}

const styles = StyleSheet.create({
  illustration: { width: 326 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  flexible: { flex: 1 },
  week: {
    gap: spacing.lg,
    paddingBottom: 44,
    borderRadius: radii.cover,
    transform: [{ rotate: '-3deg' }],
  },
  days: { flexDirection: 'row', gap: 6 },
  day: { flex: 1, gap: spacing.sm },
  slot: { alignItems: 'center', justifyContent: 'center', height: 96, borderRadius: radii.input },
  reminder: {
    alignSelf: 'flex-end',
    width: 272,
    marginTop: -spacing.lg,
    transform: [{ rotate: '3deg' }],
  },
})
