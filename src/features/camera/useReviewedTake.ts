import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useEffect } from 'react'

import type { Take } from '@/domain/clips/takes'
import { isIdle, type RecorderEvent, type RecorderState } from '@/domain/recording/recorder'
import { useTakes } from '@/features/clips'
import { setReviewedCardId } from '@/store/state/clipReviewStore'

/** Returns the take to review. The card's clips stay in review only while the screen is focused. */
export function useReviewedTake(
  cardId: string,
  state: RecorderState,
  dispatch: (event: RecorderEvent) => void,
): Take | undefined {
  const takes = useTakes(cardId)
  const take = takes.find(({ clip }) => state.status === 'review' && clip.id === state.clipId)
  const waitingClipId = takes.find(({ clip }) => clip.state === 'review')?.clip.id

  useFocusEffect(
    useCallback(() => {
      setReviewedCardId(cardId)
      return () => setReviewedCardId(null)
    }, [cardId]),
  )

  useEffect(() => {
    // Undo has restored a discarded clip, or an abandoned recording's file has arrived.
    if (isIdle(state) && waitingClipId) dispatch({ type: 'reviewRequested', clipId: waitingClipId })
    // The take was removed in a screen opened above the Camera.
    if (state.status === 'review' && take === undefined) dispatch({ type: 'reset' })
  }, [dispatch, state, take, waitingClipId])

  return take
}
