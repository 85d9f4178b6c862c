import type { ReactElement } from 'react'

import { useClipStore } from '@/store/state/clipStore'

import { SaveRetryBanner } from './SaveRetryBanner'

/** Offers Retry for the unsaved clips of every card. */
export function UnsavedClipBanner(): ReactElement {
  const clips = useClipStore()

  return <SaveRetryBanner clips={[...clips.values()]} />
}
