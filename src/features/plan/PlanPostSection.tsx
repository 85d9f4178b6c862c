import { set } from 'date-fns/set'
import { useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { ListGroup, ListItem, SectionTitle } from '@/components/ui'
import type { PostingSchedule } from '@/domain/planning/postingDates'
import { TimeButton, useWeekSurfaceStyle } from '@/features/schedule'
import { formatDay } from '@/services/locale'
import { spacing } from '@/theme'

import { SkipButton } from './SkipButton'
import { StartDaySheet } from './StartDaySheet'
import type { PlanSectionProps } from './useBrandPlans'
import { WeekdayPicker } from './WeekdayPicker'

export function PlanPostSection({ plan, cards, now, onChange }: PlanSectionProps): ReactElement {
  const weekSurfaceStyle = useWeekSurfaceStyle()
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const { weekdays, hours, minutes } = plan.postingSchedule
  const hasWeekdays = weekdays.length > 0
  const firstPostAt = cards[0]?.postAt
  const defaultStartLabel = plan.shootAt === null ? 'Next free day' : 'After the shoot'

  function changeSchedule(changes: Partial<PostingSchedule>): void {
    onChange({ ...plan, postingSchedule: { ...plan.postingSchedule, ...changes } })
  }

  function setStartDay(startDay: Date | null): void {
    onChange({ ...plan, startDay })
    setIsSheetVisible(false)
  }

  const skipButton = (
    <SkipButton subject="posting days" onPress={() => changeSchedule({ weekdays: [] })} />
  )
  const timeButton = (
    <TimeButton
      value={set(now, { hours, minutes })}
      onChange={(time) => changeSchedule({ hours: time.getHours(), minutes: time.getMinutes() })}
    />
  )

  return (
    <>
      <SectionTitle title="Post" trailing={hasWeekdays ? skipButton : 'Pick the days'} />
      <ListGroup style={weekSurfaceStyle}>
        <WeekdayPicker value={weekdays} onChange={(value) => changeSchedule({ weekdays: value })} />
        {hasWeekdays && <ListItem title="Time" trailing={timeButton} style={styles.timeItem} />}
        {hasWeekdays && (
          <ListItem
            chevron
            title="Starting"
            value={
              plan.startDay && firstPostAt
                ? formatDay(new Date(firstPostAt), now)
                : defaultStartLabel
            }
            onPress={() => setIsSheetVisible(true)}
          />
        )}
      </ListGroup>
      {isSheetVisible && (
        <StartDaySheet
          plan={plan}
          now={now}
          defaultLabel={defaultStartLabel}
          onSelect={setStartDay}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  timeItem: { paddingVertical: spacing.xs, paddingRight: spacing.md },
})
