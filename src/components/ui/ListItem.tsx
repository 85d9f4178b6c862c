import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { sizes, spacing, useIsLargeText, type CoverName } from '@/theme'

import { Icon, type IconName } from './Icon'
import { IconTile } from './IconTile'
import { Spinner } from './Spinner'
import { Text } from './Text'
import { Touchable, type TouchableProps } from './Touchable'

export interface ListItemProps extends Omit<TouchableProps, 'children'> {
  title: string
  subtitle?: string
  /** Secondary text at the end of the row, or below the title with large text. */
  value?: string
  icon?: IconName
  /** Draws `icon` on a tile of this colour. Without it the icon has the title's colour. */
  iconColor?: CoverName
  /** Content before the title, instead of `icon`. */
  leading?: ReactNode
  /** Content after `value`. It must not be a control when the row has `onPress`. */
  trailing?: ReactNode
  /** Aligns the icon with the title, for a subtitle of several lines. */
  alignTop?: boolean
  chevron?: boolean
  /** Replaces the chevron with a spinner and ignores presses. */
  loading?: boolean
  variant?: 'default' | 'accent' | 'danger'
}

/** A row of a `ListGroup`. With `onPress` it is a button labelled "title, subtitle, value". */
export function ListItem({
  title,
  subtitle,
  value,
  icon,
  iconColor,
  leading,
  trailing,
  alignTop = false,
  chevron = false,
  loading = false,
  variant = 'default',
  disabled,
  style,
  ...props
}: ListItemProps): ReactElement {
  const color = variant === 'default' ? 'text' : variant
  const isLargeText = useIsLargeText()
  const rowStyle = [styles.row, alignTop && styles.alignTop, style]
  const valueText = value ? (
    <Text variant="subhead" color="textSecondary" style={!isLargeText && styles.trailingValue}>
      {value}
    </Text>
  ) : null
  const content = (
    <>
      {leading}
      {icon && iconColor && <IconTile icon={icon} color={iconColor} />}
      {icon && !iconColor && (
        <View style={styles.icon}>
          <Icon name={icon} color={color} />
        </View>
      )}
      <View style={styles.titles}>
        <Text color={color}>{title}</Text>
        {subtitle ? (
          <Text variant="footnote" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
      {trailing}
      {loading && <Spinner />}
      {chevron && !loading && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" size={18} color="textSecondary" />
        </View>
      )}
    </>
  )

  if (!props.onPress) return <View style={rowStyle}>{content}</View>
  return (
    <Touchable
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      aria-busy={loading}
      disabled={disabled || loading}
      pressedScale={0.98}
      style={rowStyle}
      {...props}
    >
      {content}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.listItem,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  alignTop: { alignItems: 'flex-start', paddingVertical: spacing.md },
  icon: { alignItems: 'center', width: sizes.iconTile },
  titles: { flex: 1, gap: 1 },
  trailingValue: { maxWidth: '45%', textAlign: 'right' },
  chevron: { marginLeft: -spacing.sm, marginRight: -2 },
})
