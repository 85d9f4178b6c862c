import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { Button, type ButtonAction } from '@/components/ui'
import { isUnshot, type VideoCard } from '@/domain/cards/card'
import { getSpokenText } from '@/domain/script/spokenText'
import { useCameraAccess } from '@/features/shoot'

import { TASK_BUTTON_PROPS } from './TaskItem'

/** The next action for a due post whose card is unshot or partly filmed. */
export function FilmPostButton({ card }: { card: VideoCard }): ReactElement {
  const navigation = useNavigation()
  const { isCameraLocked } = useCameraAccess()
  const params = { cardId: card.id }

  function getAction(): ButtonAction {
    if (!isUnshot(card)) {
      return {
        label: 'Finish filming',
        icon: 'video',
        onPress: () => navigation.navigate(isCameraLocked ? 'Teleprompter' : 'Camera', params),
      }
    }
    if (getSpokenText(card) === '') {
      return {
        label: 'Write it first',
        icon: 'edit-3',
        onPress: () => navigation.navigate('CardDetail', params),
      }
    }
    return {
      label: 'Shoot it first',
      icon: 'play-filled',
      onPress: () => navigation.navigate('Teleprompter', params),
    }
  }

  return <Button {...TASK_BUTTON_PROPS} {...getAction()} />
}
