import { countClipsByCard, type ClipCounts } from '@/domain/clips/filmingProgress'
import { useClipStore } from '@/store/state/clipStore'

export function useClipCounts(): ClipCounts {
  const clips = useClipStore()
  return countClipsByCard(clips.values())
}
