import { useWindowDimensions } from 'react-native'

import { MAX_COMPACT_FONT_SCALE } from './typography'

/** Returns whether the system text size is too large for texts to share a row. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_COMPACT_FONT_SCALE
}
