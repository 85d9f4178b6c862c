import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { ListGroup, SectionTitle, Text } from '@/components/ui'
import { spacing } from '@/theme'

interface SettingsSectionProps {
  title: string
  /** An explanation below the rows. */
  footer?: string
  children: ReactNode
}

export function SettingsSection({ title, footer, children }: SettingsSectionProps): ReactElement {
  return (
    <View>
      <SectionTitle title={title} />
      <ListGroup>{children}</ListGroup>
      {footer ? (
        <Text variant="footnote" color="textSecondary" style={styles.footer}>
          {footer}
        </Text>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
})
