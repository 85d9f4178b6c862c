import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text } from '@/components/ui'
import { sizes, spacing } from '@/theme'

interface EditorSectionProps {
  title: string
  /** A `SectionDetail`, which follows the title and fills the row. */
  detail?: ReactNode
  /** A button at the end of the title's row. It moves below the title when both do not fit. */
  action?: ReactNode
  children: ReactNode
}

export function EditorSection({
  title,
  detail,
  action,
  children,
}: EditorSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {detail}
        {action}
      </View>
      {children}
    </View>
  )
}

export function SectionDetail({ children }: { children: string }): ReactElement {
  return (
    <Text variant="subhead" color="textSecondary" style={styles.detail}>
      {children}
    </Text>
  )
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.xs,
  },
  // The padding aligns the baseline with that of the title.
  detail: { flexGrow: 1, flexShrink: 1, paddingTop: 5 },
})
