import { useWindowDimensions } from 'react-native'

const MIN_REGULAR_WINDOW_WIDTH = 360

/** Returns whether the window needs smaller text and shorter labels, as at 320 pt. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH
}
