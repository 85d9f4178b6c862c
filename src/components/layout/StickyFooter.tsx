import type { ReactElement } from 'react'
import { StyleSheet, type ViewProps } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'

import { useBottomOffset, useFloatingBarInset } from '@/components/ui'
import { spacing } from '@/theme'

interface StickyFooterProps extends ViewProps {
  /** What the footer stays clear of while the keyboard is closed. */
  bottomInset?: 'safeArea' | 'floatingBar'
}

/** The last child of a `Screen`: it has the gutter and moves up with the keyboard. */
export function StickyFooter({
  bottomInset = 'safeArea',
  style,
  ...props
}: StickyFooterProps): ReactElement {
  const insets = { safeArea: useBottomOffset(), floatingBar: useFloatingBarInset() }
  const paddingBottom = insets[bottomInset]

  return (
    <KeyboardStickyView
      offset={{ opened: paddingBottom - spacing.md }}
      style={[styles.footer, { paddingBottom }, style]}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
})
