import type { ReactElement } from 'react'

import { formatFilmingProgress } from '@/domain/clips/filmingProgress'
import type { NextStep } from '@/domain/planning/homeAgenda'
import type { ScheduleRequest } from '@/features/schedule'
import { formatDateTime } from '@/services/locale'
import { useBrandStore } from '@/store/state/brandStore'

import { FilmingCover } from './FilmingCover'
import { IdeasCover } from './IdeasCover'
import { UnscheduledCover } from './UnscheduledCover'

const TIMING_LABELS = { upcoming: 'Next video', due: 'Due now', overdue: 'Overdue' }

interface NextStepCoverProps {
  step: NextStep
  now: Date
  onSchedule: (request: ScheduleRequest) => void
}

export function NextStepCover({ step, now, onSchedule }: NextStepCoverProps): ReactElement {
  const hasSeveralBrands = useBrandStore((brands) => brands.size > 1)

  switch (step.kind) {
    case 'upcoming':
    case 'due':
    case 'overdue':
      return (
        <FilmingCover
          card={step.card}
          laterCards={step.laterCards}
          badgeIcon={step.kind === 'overdue' ? 'alert-circle' : 'clock'}
          badgeTitle={TIMING_LABELS[step.kind]}
          badgeDetail={formatDateTime(new Date(step.card.scheduledAt), now)}
        />
      )
    case 'finish':
      return (
        <FilmingCover
          card={step.card}
          badgeIcon="video"
          badgeTitle="Finish filming"
          badgeDetail={formatFilmingProgress(step.card)}
        />
      )
    case 'schedule':
    case 'write':
      return (
        <UnscheduledCover
          card={step.card}
          hasScript={step.kind === 'schedule'}
          onPickDate={() => onSchedule({ cardIds: [step.card.id] })}
        />
      )
    case 'createFirst':
      return (
        <IdeasCover
          title="Plan your first video"
          message="Say what you want to get across. You’ll get the hook, script, steps and caption."
        />
      )
    case 'createMore':
      return hasSeveralBrands ? (
        <IdeasCover
          title="Plan your next video"
          message="This brand’s videos are all shot. What would you like to talk about next?"
        />
      ) : (
        <IdeasCover
          title={'You’re all\ncaught up'}
          message="Nothing is left to shoot. What would you like to talk about next?"
        />
      )
  }
}
