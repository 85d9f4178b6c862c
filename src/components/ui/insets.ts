import { Platform } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { sizes, spacing } from '@/theme'

// The iOS inset includes a margin above the home indicator; Android's navigation bar has none.
const INSET_ADJUSTMENT = Platform.OS === 'android' ? spacing.sm : -spacing.sm

/** Returns the distance from the bottom of the screen to a floating bar or a footer. */
export function useBottomOffset(): number {
  return Math.max(useSafeAreaInsets().bottom + INSET_ADJUSTMENT, spacing.lg)
}

/** Returns the bottom padding that keeps content 8 pt above the tab bar or a `FloatingBar`. */
export function useFloatingBarInset(): number {
  return useBottomOffset() + sizes.floatingBar + spacing.sm
}
