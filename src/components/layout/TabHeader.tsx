import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text } from '@/components/ui'
import { sizes, spacing } from '@/theme'

interface TabHeaderProps {
  title: string
  /** A string is shown as secondary text. Nodes are laid out in a row that is 20 pt high. */
  subtitle?: ReactNode
  /** `IconButton`s at the end of the title row. */
  actions?: ReactNode
}

/** The large title of a tab, with its own gutter and 12 pt of space below. */
export function TabHeader({ title, subtitle, actions }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="largeTitle" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        {actions}
      </View>
      <View style={styles.subtitleRow}>
        {typeof subtitle === 'string' ? (
          <Text variant="subhead" color="textSecondary" style={styles.title}>
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, paddingBottom: spacing.md },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.iconButton,
  },
  title: { flex: 1 },
  subtitleRow: { flexDirection: 'row', alignItems: 'center', minHeight: 20, marginTop: -2 },
})
