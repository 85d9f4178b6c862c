import { useState, type ReactElement } from 'react'

import { Button, Sheet, Text } from '@/components/ui'
import type { BrandPlan } from '@/domain/planning/brandPlan'
import { getNextDayStart } from '@/domain/planning/postingDates'
import { MonthGrid, useOtherCards } from '@/features/schedule'

interface StartDaySheetProps {
  plan: BrandPlan
  now: Date
  /** The label of the button that selects `null`. */
  defaultLabel: string
  onSelect: (startDay: Date | null) => void
  onClose: () => void
}

export function StartDaySheet({
  plan,
  now,
  defaultLabel,
  onSelect,
  onClose,
}: StartDaySheetProps): ReactElement {
  const otherCards = useOtherCards(plan.cardIds)
  const selectedDay = plan.startDay ?? (plan.shootAt ? getNextDayStart(plan.shootAt) : now)
  const [month, setMonth] = useState(selectedDay)

  return (
    <Sheet
      title="Start posting"
      onClose={onClose}
      footer={<Button label={defaultLabel} variant="secondary" onPress={() => onSelect(null)} />}
    >
      <Text variant="subhead" color="textSecondary">
        No video is planned before its own shoot, or on a day when you already post.
      </Text>
      <MonthGrid
        fixedHeight
        month={month}
        selectedDay={selectedDay}
        now={now}
        cards={otherCards}
        onSelectDay={onSelect}
        onChangeMonth={setMonth}
      />
    </Sheet>
  )
}
