import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

import { sizes, spacing } from '@/theme'

import { Button, type ButtonAction } from './Button'
import { Text } from './Text'

interface SectionTitleProps {
  title: string
  /** `caps` is small secondary capitals; `headline` is 17 pt semibold. */
  variant?: 'caps' | 'headline'
  /** A text button at the end of the row, such as "See all". */
  action?: ButtonAction
  /** Content at the end of the row. A string is shown as secondary text. */
  trailing?: ReactNode
  style?: StyleProp<ViewStyle>
}

/** The heading of a section. Its row is 44 pt high, which includes the space around it. */
export function SectionTitle({
  title,
  variant = 'caps',
  action,
  trailing,
  style,
}: SectionTitleProps): ReactElement {
  const isCaps = variant === 'caps'

  return (
    <View style={[styles.row, style]}>
      <Text
        role="heading"
        variant={isCaps ? 'overline' : 'headline'}
        color={isCaps ? 'textSecondary' : 'text'}
        style={styles.title}
      >
        {title}
      </Text>
      {typeof trailing === 'string' ? (
        <Text variant="footnote" color="textSecondary" style={styles.trailingText}>
          {trailing}
        </Text>
      ) : (
        trailing
      )}
      {action && <Button variant="plain" size="small" {...action} />}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  title: { flex: 1, paddingLeft: spacing.xs },
  trailingText: { paddingRight: spacing.xs },
})
