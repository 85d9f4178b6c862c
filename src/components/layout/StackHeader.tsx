import { useNavigation } from '@react-navigation/native'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { IconButton, Text } from '@/components/ui'
import { spacing } from '@/theme'

const LEADING_BUTTONS = {
  back: { icon: 'chevron-left', label: 'Back' },
  close: { icon: 'x', label: 'Close' },
} as const

interface StackHeaderProps {
  title?: string
  /** The first button: "Back" on a pushed screen, "Close" on a modal one. */
  leading?: keyof typeof LEADING_BUTTONS
  /** Buttons at the end of the row. */
  actions?: ReactNode
}

/** The header of a stack screen, with its own gutter and 12 pt of space below. */
export function StackHeader({ title, leading = 'back', actions }: StackHeaderProps): ReactElement {
  const navigation = useNavigation()

  return (
    <View style={styles.header}>
      <IconButton {...LEADING_BUTTONS[leading]} onPress={() => navigation.goBack()} />
      <View style={styles.title}>
        {title ? (
          <Text role="heading" variant="headline" numberOfLines={1}>
            {title}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  title: { flex: 1, paddingLeft: spacing.xs },
})
