import { useShallow } from 'zustand/react/shallow'

import { getCardClips } from '@/domain/clips/clip'
import { getTakes, type Take } from '@/domain/clips/takes'
import { useCardStore } from '@/store/state/cardStore'
import { useClipStore } from '@/store/state/clipStore'

/** Returns a card's takes from oldest to newest. An edit of the card's text causes no render. */
export function useTakes(cardId: string): Take[] {
  const clips = useClipStore()
  const stepIds = useCardStore(
    useShallow((cards) => cards.get(cardId)?.steps.map(({ id }) => id) ?? []),
  )
  return getTakes(getCardClips(clips.values(), cardId), stepIds)
}
