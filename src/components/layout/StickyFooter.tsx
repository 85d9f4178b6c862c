import type { ReactElement } from 'react'
import { StyleSheet, type ViewProps } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'

import { useBottomOffset } from '@/components/ui'
import { spacing } from '@/theme'

/** The last child of a `Screen`: it has the gutter and moves up with the keyboard. */
export function StickyFooter({ style, ...props }: ViewProps): ReactElement {
  const paddingBottom = useBottomOffset()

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
