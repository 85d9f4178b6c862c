import { useShallow } from 'zustand/react/shallow'

import { sortClips } from '@/domain/clips/clip'
import { getTakes, type Take } from '@/domain/clips/takes'
import { useCardStore } from '@/store/state/cardStore'
import { selectCardClips, useClipStore } from '@/store/state/clipStore'

/** Returns a card's takes from oldest to newest. An edit of the card's text causes no render. */
export function useTakes(cardId: string): Take[] {
  const clips = useClipStore(useShallow((state) => selectCardClips(state, cardId)))
  const stepIds = useCardStore(
    useShallow((cards) => cards.get(cardId)?.steps.map(({ id }) => id) ?? []),
  )
  return getTakes(sortClips(clips), stepIds)
}
