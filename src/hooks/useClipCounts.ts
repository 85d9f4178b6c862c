import { use } from 'react'

import { FootageContext } from '@/components/cards'
import type { ClipCounts } from '@/domain/clips/filmingProgress'

export function useClipCounts(): ClipCounts {
  return use(FootageContext).clipCounts
}
