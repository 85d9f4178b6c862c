import type { ReactElement } from 'react'

import { countSpokenWords } from '@/domain/script/speechDuration'
import { ShootingScreen, useShootBatch } from '@/features/shoot'
import type { RootScreenProps } from '@/navigation/routes'

import { NoScriptView } from './NoScriptView'
import { ScriptPlayer } from './ScriptPlayer'
import { useRotation } from './useRotation'

export function TeleprompterScreen({ route }: RootScreenProps<'Teleprompter'>): ReactElement {
  const batch = useShootBatch(route)
  const rotation = useRotation()

  return (
    <ShootingScreen cardId={route.params.cardId} batch={batch}>
      {(card) =>
        countSpokenWords(card.script) === 0 ? (
          <NoScriptView key={card.id} card={card} batch={batch} />
        ) : (
          <ScriptPlayer key={card.id} card={card} batch={batch} rotation={rotation} />
        )
      }
    </ShootingScreen>
  )
}
