import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import type { DatedCard } from '@/domain/planning/agenda'
import { useAccess } from '@/hooks/useAccess'
import { formatDateTime } from '@/services/locale'

import { CardCover } from './CardCover'

export function NextVideoCover({ card, now }: { card: DatedCard; now: Date }): ReactElement {
  const navigation = useNavigation()
  const { isAllowed, runWithAccess } = useAccess()
  const scheduledAt = new Date(card.scheduledAt)
  const params = { cardId: card.id }

  return (
    <CardCover
      card={card}
      badgeIcon="clock"
      badgeLabel={`${scheduledAt > now ? 'Next video' : 'Overdue'} · ${formatDateTime(scheduledAt, now)}`}
      primaryAction={{
        label: 'Teleprompter',
        icon: 'play-filled',
        onPress: () => navigation.navigate('Teleprompter', params),
      }}
      secondaryAction={{
        label: 'Record',
        icon: isAllowed({ feature: 'camera' }) ? 'video' : 'lock',
        onPress: () =>
          runWithAccess({ feature: 'camera' }, () => navigation.navigate('Camera', params)),
      }}
    />
  )
}
