import { useSafeAreaFrame } from 'react-native-safe-area-context'

import { contentColumn } from './metrics'

/** Returns the width of a screen's content, including its gutters. */
export function useContentWidth(): number {
  const { width } = useSafeAreaFrame()
  return Math.min(width, contentColumn.maxWidth)
}
