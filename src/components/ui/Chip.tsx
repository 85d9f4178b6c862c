import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { radii, sizes, spacing, useTheme } from '@/theme'

import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import { Touchable, type TouchableProps } from './Touchable'

export interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string
  icon?: IconName
  /** Content before the label, instead of `icon`. */
  leading?: ReactNode
  /** Use `chevron-down` on a chip that opens a sheet and `x` on one that removes a filter. */
  trailingIcon?: IconName
  /** Makes the chip a toggle: its role becomes `checkbox`, and it has the accent fill when true. */
  selected?: boolean
}

/** A 36 pt capsule in a 44 pt touch target, so rows of chips need no vertical gap. */
export function Chip({
  label,
  icon,
  leading,
  trailingIcon,
  selected,
  role: customRole,
  style,
  ...props
}: ChipProps): ReactElement {
  const { colors } = useTheme()
  const role = customRole ?? (selected === undefined ? 'button' : 'checkbox')
  const color = selected ? 'onFill' : 'text'
  const fillStyle = selected
    ? { backgroundColor: colors.accentFill, borderColor: colors.accentFill }
    : { backgroundColor: colors.surface, borderColor: colors.divider }

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      style={[styles.touchTarget, style]}
      {...props}
    >
      <View style={[styles.capsule, fillStyle]}>
        {leading}
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text variant="subheadMedium" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  touchTarget: { maxWidth: '100%', paddingVertical: (sizes.touchTarget - sizes.chip) / 2 },
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: sizes.touchTarget,
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md + 1,
    borderRadius: radii.capsule,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
})
