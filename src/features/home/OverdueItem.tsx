import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { formatInlineDay } from '@/components/cards'
import { Button, IconButton } from '@/components/ui'
import { toDayKey } from '@/domain/dates'
import { hasPostBefore } from '@/domain/planning/postponePosts'
import { formatShootTitle, scheduleShoot, type Shoot } from '@/domain/planning/shoots'
import { moveToTomorrow } from '@/domain/planning/shootTime'
import { formatCount } from '@/domain/text'
import { useSaveDates, type ScheduleRequest } from '@/features/schedule'
import { formatTime } from '@/services/locale'
import { useCardStore } from '@/store/state/cardStore'
import { listRecords } from '@/store/state/records'
import { runUndoable } from '@/store/state/undoStore'

import { TASK_BUTTON_PROPS, TaskItem } from './TaskItem'

export interface OverdueItemProps {
  shoot: Shoot
  now: Date
  onSchedule: (request: ScheduleRequest) => void
  onOpenMenu: (shoot: Shoot) => void
}

export function OverdueItem({
  shoot,
  now,
  onSchedule,
  onOpenMenu,
}: OverdueItemProps): ReactElement {
  const navigation = useNavigation()
  const saveDates = useSaveDates()
  const { cards } = shoot
  const title = formatShootTitle(shoot)
  const dueAt = new Date(shoot.scheduledAt)
  const dueDay = formatInlineDay(dueAt, now)

  function openShoot(): void {
    if (cards.length === 1) navigation.navigate('CardDetail', { cardId: cards[0].id })
    else navigation.navigate('Tabs', { screen: 'Calendar', params: { dayKey: toDayKey(dueAt) } })
  }

  function moveShootToTomorrow(): void {
    const scheduledAt = moveToTomorrow(dueAt, now)
    if (hasPostBefore(cards, scheduledAt)) {
      // The sheet offers to move the posting dates too.
      onSchedule({
        title: 'Move shoot',
        cardIds: cards.map((card) => card.id),
        initialTime: scheduledAt,
      })
      return
    }
    runUndoable(`Moved to tomorrow, ${formatTime(scheduledAt)}`, () =>
      saveDates(scheduleShoot(cards, { scheduledAt }, listRecords(useCardStore), now)),
    )
  }

  return (
    <TaskItem
      card={cards[0]}
      title={title}
      badge={{
        icon: 'alert-circle',
        tone: 'danger',
        label:
          cards.length > 1
            ? `${formatCount(cards.length, 'video')} due ${dueDay}`
            : `Due ${dueDay}, ${formatTime(dueAt)}`,
      }}
      onPress={openShoot}
    >
      <Button
        {...TASK_BUTTON_PROPS}
        label="Move to tomorrow"
        aria-label={`Move to tomorrow: ${title}`}
        onPress={moveShootToTomorrow}
      />
      <IconButton
        icon="more-horizontal"
        label={`More: ${title}`}
        variant="plain"
        onPress={() => onOpenMenu(shoot)}
      />
    </TaskItem>
  )
}
