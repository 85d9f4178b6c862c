import { CommonActions, StackActions, useNavigation } from '@react-navigation/native'

import type { RootStackParamList } from '@/navigation/routes'
import { useCardStore } from '@/store/state/cardStore'

/** The current card's position in a Shoot all run. */
export interface ShootBatch {
  /** "2 of 5" */
  positionLabel: string
  /** "Next video", or "Finish" on the last card. */
  nextLabel: string
  /** Opens the next card, or the summary after the last one. */
  openNext: () => void
}

/** Returns `null` outside a Shoot all run. Cards deleted since the run began are left out. */
export function useShootBatch(
  params: RootStackParamList['Teleprompter' | 'Camera'],
): ShootBatch | null {
  const navigation = useNavigation()
  const cards = useCardStore()
  const batchCardIds = params.batchCardIds?.filter((cardId) => cards.has(cardId))
  if (batchCardIds === undefined) return null

  const index = batchCardIds.indexOf(params.cardId)
  const nextCardId = batchCardIds[index + 1]
  return {
    positionLabel: `${index + 1} of ${batchCardIds.length}`,
    nextLabel: nextCardId === undefined ? 'Finish' : 'Next video',
    openNext: () => {
      navigation.dispatch(
        nextCardId === undefined
          ? StackActions.replace('ShootSummary', { batchCardIds })
          : CommonActions.setParams({ cardId: nextCardId }),
      )
    },
  }
}
