import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { sizes, spacing } from '@/theme'

/** Returns the distance from the bottom of the screen to a floating bar or a footer. */
export function useBottomOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.lg)
}

/** Returns the bottom padding that keeps content 8 pt above the tab bar or a `FloatingBar`. */
export function useFloatingBarInset(): number {
  return useBottomOffset() + sizes.floatingBar + spacing.sm
}
