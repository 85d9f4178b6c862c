import { addDays } from 'date-fns/addDays'
import { useState, type ReactElement } from 'react'

import { ListGroup, SectionTitle } from '@/components/ui'
import { hasShootDate, needsFilming } from '@/domain/planning/shoots'
import { getDefaultShootTime } from '@/domain/planning/shootTime'
import { DateItem, DateTimeSheet, ReminderField } from '@/features/schedule'
import { useClipCounts } from '@/hooks/useClipCounts'
import { formatDateTime } from '@/services/locale'

import { SkipButton } from './SkipButton'
import type { PlanSectionProps } from './useBrandPlans'

/** The shoot and its reminder. It is absent when every card is filmed. */
export function PlanFilmSection({
  plan,
  cards,
  now,
  onChange,
}: PlanSectionProps): ReactElement | null {
  const clipCounts = useClipCounts()
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const { shootAt } = plan
  const cardsToFilm = cards.filter((card) => needsFilming(card, clipCounts))
  const emptyLabel = cardsToFilm.some(hasShootDate) ? 'Current dates' : 'Add a date'

  function setShootAt(nextShootAt: Date | null): void {
    onChange({ ...plan, shootAt: nextShootAt })
    setIsSheetVisible(false)
  }

  if (cardsToFilm.length === 0) return null
  return (
    <>
      <SectionTitle
        title="Film"
        trailing={shootAt && <SkipButton subject="the shoot" onPress={() => setShootAt(null)} />}
      />
      <ListGroup>
        <DateItem
          title="Shoot on"
          value={shootAt ? formatDateTime(shootAt, now) : emptyLabel}
          onPress={() => setIsSheetVisible(true)}
        />
        {shootAt && (
          <ReminderField
            value={plan.reminderOffsetMin}
            scheduledAt={shootAt}
            now={now}
            onChange={(reminderOffsetMin) => onChange({ ...plan, reminderOffsetMin })}
          />
        )}
      </ListGroup>
      {isSheetVisible && (
        <DateTimeSheet
          title="Shoot on"
          initialValue={shootAt ?? getDefaultShootTime(addDays(now, 1), now)}
          cardIds={plan.cardIds}
          onSave={setShootAt}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  )
}
