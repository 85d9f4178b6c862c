import { useClipStore } from '@/store/state/clipStore'

/** Returns the number of clips by card id. */
export function useClipCounts(): ReadonlyMap<string, number> {
  const clips = useClipStore()
  const clipCounts = new Map<string, number>()
  for (const { cardId } of clips.values()) {
    clipCounts.set(cardId, (clipCounts.get(cardId) ?? 0) + 1)
  }
  return clipCounts
}
