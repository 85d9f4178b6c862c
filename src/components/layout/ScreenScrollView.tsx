import type { ComponentProps, ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'

import { useBottomOffset, useFloatingBarInset, useToastInset } from '@/components/ui'
import { sizes, spacing } from '@/theme'

// The space between the cursor and the keyboard, which leaves room for a `StickyFooter`.
const KEYBOARD_OFFSET = sizes.button + 2 * spacing.md + spacing.xxl

interface ScreenScrollViewProps extends ComponentProps<typeof KeyboardAwareScrollView> {
  /** What the last row stays clear of. Use `none` above a `StickyFooter`. */
  bottomInset?: 'safeArea' | 'floatingBar' | 'none'
}

/** The scrolling body of a screen: it has the gutter and keeps the focused input visible. */
export function ScreenScrollView({
  bottomInset = 'safeArea',
  contentContainerStyle,
  ...props
}: ScreenScrollViewProps): ReactElement {
  const insets = { safeArea: useBottomOffset(), floatingBar: useFloatingBarInset(), none: 0 }
  const toastInset = useToastInset()
  const paddingBottom = insets[bottomInset] + toastInset + spacing.lg

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
})
