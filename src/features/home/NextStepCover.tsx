import type { ReactElement } from 'react'

import type { NextStep } from '@/domain/planning/homeAgenda'

import { IdeasCover } from './IdeasCover'
import { ScheduledCover } from './ScheduledCover'
import { UnscheduledCover } from './UnscheduledCover'

export function NextStepCover({ step, now }: { step: NextStep; now: Date }): ReactElement {
  switch (step.kind) {
    case 'upcoming':
    case 'due':
    case 'overdue':
      return <ScheduledCover card={step.card} timing={step.kind} now={now} />
    case 'schedule':
    case 'write':
      return <UnscheduledCover card={step.card} hasScript={step.kind === 'schedule'} />
    case 'createFirst':
      return (
        <IdeasCover
          title="Plan your first video"
          message="Say what you want to get across. You’ll get the hook, shots, script and caption."
        />
      )
    case 'createMore':
      return (
        <IdeasCover
          title={'You’re all\ncaught up'}
          message="Nothing is left to shoot. What would you like to talk about next?"
        />
      )
  }
}
