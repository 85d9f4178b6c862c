import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import type { VideoCard } from '@/domain/cards/card'

import { CardCover } from './CardCover'

interface UnscheduledCoverProps {
  card: VideoCard
  hasScript: boolean
  onPickDate: () => void
}

export function UnscheduledCover({
  card,
  hasScript,
  onPickDate,
}: UnscheduledCoverProps): ReactElement {
  const navigation = useNavigation()
  const params = { cardId: card.id }
  const scheduleAction = { label: 'Pick a date', onPress: onPickDate }

  if (hasScript) {
    return (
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
    )
  }
  return (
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
  )
}
