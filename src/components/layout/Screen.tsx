import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Backdrop } from '@/components/ui'
import { contentColumn, useTheme } from '@/theme'

interface ScreenProps {
  /** Pass false when the content extends under the status bar and applies the inset itself. */
  topInset?: boolean
  children: ReactNode
}

/** The root of a screen: the background and the top safe area. It adds no gutter or bottom inset. */
export function Screen({ topInset = true, children }: ScreenProps): ReactElement {
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()

  return (
    <View
      style={[
        styles.screen,
        { backgroundColor: colors.background, paddingTop: topInset ? insets.top : 0 },
      ]}
    >
      <Backdrop />
      <View style={styles.content}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  content: { ...contentColumn, flex: 1 },
})
