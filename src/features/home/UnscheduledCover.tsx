import { useNavigation } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'

import type { VideoCard } from '@/domain/cards/card'
import { ScheduleSheet } from '@/features/schedule'

import { CardCover } from './CardCover'

interface UnscheduledCoverProps {
  card: VideoCard
  hasScript: boolean
}

export function UnscheduledCover({ card, hasScript }: UnscheduledCoverProps): ReactElement {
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
          badgeTitle="Script ready"
          badgeDetail="No date yet"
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
          badgeTitle="Latest idea"
          badgeDetail="No script yet"
          primaryAction={{
            label: 'Write script',
            icon: 'edit-3',
            onPress: () => navigation.navigate('CardDetail', params),
          }}
          secondaryAction={scheduleAction}
        />
      )}
      {isSheetVisible && <ScheduleSheet card={card} onClose={() => setIsSheetVisible(false)} />}
    </>
  )
}
