import { useWindowDimensions } from 'react-native'

/** The height that the full header, both plans and the footer need together. */
const FULL_LAYOUT_HEIGHT = 760

export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < FULL_LAYOUT_HEIGHT
}
