import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon, Text, type IconName } from '@/components/ui'
import type { VideoCounts } from '@/domain/planning/videoCounts'
import { MAX_COMPACT_FONT_SCALE, type ColorName } from '@/theme'

interface DayMark {
  icon: IconName
  color: ColorName
  count: number
}

interface DayMarksProps {
  counts: VideoCounts
  hasNumbers: boolean
}

/** One icon for a day's shoots and another for its posts. Finished work is grey. */
export function DayMarks({ counts, hasNumbers }: DayMarksProps): ReactElement {
  const marks = [getShootMark(counts), getPostMark(counts)].filter(({ count }) => count > 0)

  return (
    <View style={!hasNumbers && styles.row}>
      {marks.map(({ icon, color, count }) => (
        <View key={icon} style={styles.row}>
          <Icon name={icon} size={hasNumbers ? 12 : 10} color={color} />
          {hasNumbers && (
            <Text variant="badge" color={color} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {count}
            </Text>
          )}
        </View>
      ))}
    </View>
  )
}

function getShootMark({ overdue, toShoot, shot }: VideoCounts): DayMark {
  if (overdue > 0) return { icon: 'alert-circle', color: 'danger', count: overdue + toShoot }
  if (toShoot > 0) return { icon: 'video', color: 'accent', count: toShoot }
  return { icon: 'video', color: 'textSecondary', count: shot }
}

function getPostMark({ toPost, published }: VideoCounts): DayMark {
  if (toPost > 0) return { icon: 'send', color: 'success', count: toPost }
  return { icon: 'send', color: 'textSecondary', count: published }
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 3 },
})
