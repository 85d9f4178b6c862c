import { useNavigation } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'

import type { VideoCard } from '@/domain/cards/card'
import type { NextStep } from '@/domain/planning/nextStep'
import { ScheduleSheet } from '@/features/schedule'

import { CardCover } from './CardCover'
import { IdeasCover } from './IdeasCover'
import { NextVideoCover } from './NextVideoCover'

export function NextStepCover({ step, now }: { step: NextStep; now: Date }): ReactElement {
  switch (step.kind) {
    case 'shoot':
      return <NextVideoCover card={step.card} now={now} />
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
        <IdeasCover title="You’re all caught up" message="Nothing is left to shoot. What’s next?" />
      )
  }
}

function UnscheduledCover({
  card,
  hasScript,
}: {
  card: VideoCard
  hasScript: boolean
}): ReactElement {
  const navigation = useNavigation()
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const params = { cardId: card.id }
  const scheduleAction = { label: 'Pick a date', onPress: () => setIsSheetVisible(true) }

  return (
    <>
      {hasScript ? (
        <CardCover
          card={card}
          badgeIcon="calendar"
          badgeLabel="Script ready · No date yet"
          primaryAction={{ ...scheduleAction, icon: 'calendar' }}
          secondaryAction={{
            label: 'Shoot now',
            onPress: () => navigation.navigate('Teleprompter', params),
          }}
        />
      ) : (
        <CardCover
          card={card}
          badgeIcon="edit-3"
          badgeLabel="Latest idea · No script yet"
          primaryAction={{
            label: 'Write script',
            icon: 'edit-3',
            onPress: () => navigation.navigate('CardDetail', params),
          }}
          secondaryAction={scheduleAction}
        />
      )}
      <ScheduleSheet
        card={card}
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  )
}
