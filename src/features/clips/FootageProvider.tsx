import type { ReactElement, ReactNode } from 'react'

import { FootageContext } from '@/components/cards'
import { countClipsByCard } from '@/domain/clips/filmingProgress'
import { selectFrameUris } from '@/domain/clips/takes'
import { useClipFileStore } from '@/store/state/clipFileStore'
import { useClipStore } from '@/store/state/clipStore'

export function FootageProvider({ children }: { children: ReactNode }): ReactElement {
  const clips = useClipStore()
  const thumbnails = useClipFileStore((state) => state.thumbnails)
  const clipCounts = countClipsByCard(clips.values())
  const frameUris = selectFrameUris(clips.values(), thumbnails)

  return <FootageContext value={{ clipCounts, frameUris }}>{children}</FootageContext>
}
