import type { ReactElement } from 'react'
import { StyleSheet, type ViewProps } from 'react-native'
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller'

import { ToastAnchor, useBottomOffset } from '@/components/ui'
import { spacing, useTheme } from '@/theme'

/** The last child of a `Screen`: it has the gutter and moves up with the keyboard. */
export function StickyFooter({ style, children, ...props }: ViewProps): ReactElement {
  const { colors } = useTheme()
  const paddingBottom = useBottomOffset()
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible)
  // Above the keyboard, the footer overlaps the scrolling content.
  const backgroundColor = isKeyboardVisible ? colors.background : undefined

  return (
    <KeyboardStickyView
      offset={{ opened: paddingBottom - spacing.md }}
      style={[styles.footer, { paddingBottom, backgroundColor }, style]}
      {...props}
    >
      <ToastAnchor followsKeyboard />
      {children}
    </KeyboardStickyView>
  )
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
})
