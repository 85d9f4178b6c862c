import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import {
  coverColors,
  radii,
  resolveColor,
  sizes,
  spacing,
  useTheme,
  type ColorValue,
} from '@/theme'

import { Icon, type IconName } from './Icon'
import { Spinner } from './Spinner'
import { Text } from './Text'
import { Touchable, type TouchableProps } from './Touchable'

export type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'danger' | 'white' | 'translucent'

const VARIANT_COLORS: Record<ButtonVariant, { text: ColorValue; fill?: ColorValue }> = {
  primary: { text: 'onFill', fill: 'accentFill' },
  secondary: { text: 'accent', fill: 'accentBackground' },
  plain: { text: 'accent' },
  danger: { text: 'onFill', fill: 'dangerFill' },
  white: { text: coverColors.onWhite, fill: coverColors.text },
  translucent: { text: coverColors.text, fill: coverColors.control },
}

/** A button that another component draws, such as the action of a banner or an empty state. */
export interface ButtonAction {
  label: string
  icon?: IconName
  onPress: () => void
}

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  /** The visible text, and the accessibility label unless `aria-label` is set. */
  label: string
  /** `secondary` is tinted, `plain` is text only; `white` and `translucent` go on a cover. */
  variant?: ButtonVariant
  /** `large` is 50 pt high with 17 pt text; `small` is 44 pt high with 15 pt text. */
  size?: 'large' | 'small'
  icon?: IconName
  /** Replaces the icon with a spinner and ignores presses. */
  loading?: boolean
}

/** A capsule button. It stretches in a column; pass `style={{ flex: 1 }}` to fill a row. */
export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  loading = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { colors } = useTheme()
  const { text, fill } = VARIANT_COLORS[variant]
  const isLarge = size === 'large'
  const fillStyle = fill ? { backgroundColor: resolveColor(colors, fill) } : styles.plain

  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[styles.button, styles[size], fillStyle, style]}
      {...props}
    >
      {loading && <Spinner color={text} />}
      {icon && !loading && <Icon name={icon} size={isLarge ? 19 : 17} color={text} />}
      <Text
        variant={isLarge ? 'headline' : 'subheadStrong'}
        color={text}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    paddingVertical: spacing.xs,
    borderRadius: radii.capsule,
  },
  large: { minHeight: sizes.button, paddingHorizontal: 18 },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  plain: { paddingHorizontal: spacing.xs },
  label: { flexShrink: 1 },
})
