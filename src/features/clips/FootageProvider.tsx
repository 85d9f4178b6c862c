import type { ReactElement, ReactNode } from 'react'

import { FootageContext } from '@/components/cards'
import { selectFrameUris } from '@/domain/clips/takes'
import { useClipCounts } from '@/hooks/useClipCounts'
import { useClipFileStore } from '@/store/state/clipFileStore'
import { useClipStore } from '@/store/state/clipStore'

export function FootageProvider({ children }: { children: ReactNode }): ReactElement {
  const clips = useClipStore()
  const clipCounts = useClipCounts()
  const thumbnails = useClipFileStore((state) => state.thumbnails)
  const frameUris = selectFrameUris(clips.values(), thumbnails)

  return <FootageContext value={{ clipCounts, frameUris }}>{children}</FootageContext>
}
