import type { ReactElement } from 'react'
import { StyleSheet, type ViewStyle } from 'react-native'

import { radii, shootingColors, sizes, useTheme, type ColorValue } from '@/theme'

import { Icon, type IconName } from './Icon'
import { useSurfaceStyle } from './Surface'
import { Touchable, type TouchableProps } from './Touchable'

type IconButtonVariant = 'surface' | 'accent' | 'translucent' | 'plain'

const ICON_COLORS: Record<IconButtonVariant, ColorValue> = {
  surface: 'text',
  accent: 'onFill',
  translucent: 'onFill',
  plain: 'textSecondary',
}

const ICON_SIZE_RATIO = sizes.icon / sizes.iconButton

export interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName
  /** The accessibility label. */
  label: string
  /** `translucent` goes on a cover or a black screen. */
  variant?: IconButtonVariant
  /** Makes the button a toggle: its role becomes `switch`, and it has the accent fill when true. */
  selected?: boolean
  /** Overrides the variant's icon colour. */
  color?: ColorValue
  /** The diameter, 44 by default. */
  size?: number
}

/** A round button that shows only an icon. */
export function IconButton({
  icon,
  label,
  variant = 'surface',
  selected,
  color,
  size = sizes.iconButton,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const { colors } = useTheme()
  const surfaceStyle = useSurfaceStyle('control')
  const fillStyles: Record<IconButtonVariant, ViewStyle> = {
    surface: surfaceStyle,
    accent: { backgroundColor: colors.accentFill },
    translucent: { backgroundColor: shootingColors.control },
    plain: {},
  }
  const activeVariant = selected ? 'accent' : variant

  return (
    <Touchable
      role={selected === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={selected}
      style={[styles.button, { width: size, height: size }, fillStyles[activeVariant], style]}
      {...props}
    >
      <Icon
        name={icon}
        size={Math.round(size * ICON_SIZE_RATIO)}
        color={color ?? ICON_COLORS[activeVariant]}
      />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.capsule },
})
