import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

import { spacing, useIsLargeText, type CoverName } from '@/theme'

import { Button, type ButtonAction } from './Button'
import type { IconName } from './Icon'
import { IconTile } from './IconTile'
import { Text } from './Text'

interface EmptyStateProps {
  title: string
  message?: string
  /** A picture such as `<CoverFan />`, instead of `icon`. */
  illustration?: ReactNode
  icon?: IconName
  iconColor?: CoverName
  primaryAction?: ButtonAction
  secondaryAction?: ButtonAction
  tertiaryAction?: ButtonAction
  style?: StyleProp<ViewStyle>
}

/** An empty, error or locked state with its next action, centred in the available height. */
export function EmptyState({
  title,
  message,
  illustration,
  icon,
  iconColor,
  primaryAction,
  secondaryAction,
  tertiaryAction,
  style,
}: EmptyStateProps): ReactElement {
  const isLargeText = useIsLargeText()

  return (
    <View style={[styles.container, style]}>
      {illustration}
      {icon && <IconTile icon={icon} color={iconColor} size="large" />}
      <View style={[styles.texts, !isLargeText && styles.narrowTexts]}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text variant="subhead" color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {(primaryAction ?? secondaryAction) && (
        <View style={styles.actions}>
          {primaryAction && <Button {...primaryAction} style={styles.primaryAction} />}
          {secondaryAction && <Button variant="plain" size="small" {...secondaryAction} />}
          {tertiaryAction && <Button variant="plain" size="small" {...tertiaryAction} />}
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
  },
  texts: { gap: spacing.sm },
  narrowTexts: { maxWidth: 280 },
  actions: { alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
  primaryAction: { paddingHorizontal: spacing.xxl },
})
