import { createContext } from 'react'

import type { ClipCounts } from '@/domain/clips/filmingProgress'

interface Footage {
  clipCounts: ClipCounts
  /** The URI of a frame of the card's own video, by card id. */
  frameUris: ReadonlyMap<string, string>
}

/** What the card components show of each card's takes, so that no list has to pass it. */
export const FootageContext = createContext<Footage>({
  clipCounts: new Map(),
  frameUris: new Map(),
})
