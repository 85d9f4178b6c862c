import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import type { ButtonAction } from '@/components/ui'
import type { DatedCard } from '@/domain/planning/agenda'
import { getSpokenText } from '@/domain/script/spokenText'
import { useCameraAccess } from '@/features/shoot'
import { formatDateTime } from '@/services/locale'

import { CardCover } from './CardCover'

const TIMING_LABELS = { upcoming: 'Next video', due: 'Due now', overdue: 'Overdue' }

interface ScheduledCoverProps {
  card: DatedCard
  timing: keyof typeof TIMING_LABELS
  now: Date
}

export function ScheduledCover({ card, timing, now }: ScheduledCoverProps): ReactElement {
  const navigation = useNavigation()
  const { isCameraLocked, openCamera } = useCameraAccess()
  const params = { cardId: card.id }

  const writeAction: ButtonAction = {
    label: 'Write script',
    icon: 'edit-3',
    onPress: () => navigation.navigate('CardDetail', params),
  }
  const teleprompterAction: ButtonAction = {
    label: 'Teleprompter',
    icon: 'play-filled',
    onPress: () => navigation.navigate('Teleprompter', params),
  }

  return (
    <CardCover
      card={card}
      badgeIcon={timing === 'overdue' ? 'alert-circle' : 'clock'}
      badgeTitle={TIMING_LABELS[timing]}
      badgeDetail={formatDateTime(new Date(card.scheduledAt), now)}
      primaryAction={getSpokenText(card) === '' ? writeAction : teleprompterAction}
      secondaryAction={{
        label: 'Record',
        icon: isCameraLocked ? 'lock' : 'video',
        onPress: () => openCamera(params),
      }}
    />
  )
}
