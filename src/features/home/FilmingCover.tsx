import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import type { ButtonAction } from '@/components/ui'
import { getSpokenText } from '@/domain/script/spokenText'
import { getShootParams, useCameraAccess } from '@/features/shoot'

import { CardCover, type CardCoverContent } from './CardCover'

/** The cover of a card that is ready to be filmed. Its buttons start the card's whole shoot. */
export function FilmingCover({ card, ...content }: CardCoverContent): ReactElement {
  const navigation = useNavigation()
  const { isCameraLocked, openCamera } = useCameraAccess()
  const params = getShootParams(card, content.laterCards)

  const writeAction: ButtonAction = {
    label: 'Write script',
    icon: 'edit-3',
    onPress: () => navigation.navigate('CardDetail', { cardId: card.id }),
  }
  const teleprompterAction: ButtonAction = {
    label: 'Teleprompter',
    icon: 'play-filled',
    onPress: () => navigation.navigate('Teleprompter', params),
  }

  return (
    <CardCover
      card={card}
      {...content}
      primaryAction={getSpokenText(card) === '' ? writeAction : teleprompterAction}
      secondaryAction={{
        label: 'Record',
        icon: isCameraLocked ? 'lock' : 'video',
        onPress: () => openCamera(params),
      }}
    />
  )
}
