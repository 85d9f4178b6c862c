import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { IllustrationText } from '@/components/illustrations'
import { Gradient, Icon, Surface } from '@/components/ui'
import { coverGradients, radii, spacing, type CoverName } from '@/theme'

import { Callout } from './Callout'

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S']
const MONDAYS = [1, 8, 15, 22]
const SHOOT_DAY = 1
const COVERS_BY_DAY: Record<number, CoverName> = {
  [SHOOT_DAY]: 'blue',
  3: 'rose',
  5: 'teal',
  7: 'orange',
  10: 'violet',
  12: 'orange',
  14: 'green',
  17: 'teal',
  19: 'rose',
  21: 'violet',
  24: 'orange',
  26: 'green',
  28: 'rose',
}

/** A month with one shoot and three posts a week. */
export function PlanningIllustration(): ReactElement {
  return (
    <View style={styles.illustration}>
      <Surface style={styles.month}>
        {WEEKDAY_INITIALS.map((initial, weekdayIndex) => (
          <View key={weekdayIndex} style={styles.column}>
            <IllustrationText variant="footnoteStrong" color="textSecondary" align="center">
              {initial}
            </IllustrationText>
            {MONDAYS.map((monday) => (
              <DayCell key={monday} day={monday + weekdayIndex} />
            ))}
          </View>
        ))}
      </Surface>
      <Callout icon="video" color="blue" label="Shoot 12 videos" style={styles.shootCallout} />
      <Callout icon="send" color="green" label="Post Wed, Fri, Sun" style={styles.postCallout} />
    </View>
  )
}

function DayCell({ day }: { day: number }): ReactElement {
  const cover = COVERS_BY_DAY[day]

  if (cover === undefined) {
    return (
      <View style={styles.cell}>
        <IllustrationText variant="subhead" color="textSecondary">
          {day}
        </IllustrationText>
      </View>
    )
  }
  return (
    <Gradient colors={coverGradients[cover]} style={styles.cell}>
      <Icon name={day === SHOOT_DAY ? 'video' : 'send'} size={16} color="onFill" />
    </Gradient>
  )
}

const styles = StyleSheet.create({
  illustration: { justifyContent: 'center', width: 322, height: 344 },
  month: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
    borderRadius: radii.cover,
    transform: [{ rotate: '-3deg' }],
  },
  column: { flex: 1, gap: 6 },
  cell: { alignItems: 'center', justifyContent: 'center', height: 46, borderRadius: radii.tile },
  shootCallout: { top: 4, left: -14, transform: [{ rotate: '-6deg' }] },
  postCallout: { right: -12, bottom: 0, transform: [{ rotate: '2deg' }] },
})
