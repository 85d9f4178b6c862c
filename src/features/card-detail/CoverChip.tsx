import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon, Text, Touchable, type IconName, type TouchableProps } from '@/components/ui'
import { coverColors, radii, sizes, spacing } from '@/theme'

const VARIANT_COLORS = {
  white: { color: coverColors.onWhite, backgroundColor: coverColors.text },
  translucent: { color: coverColors.text, backgroundColor: coverColors.control },
}

interface CoverChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string
  variant: keyof typeof VARIANT_COLORS
  icon?: IconName
  trailingIcon?: IconName
}

/** A chip in the cover's colours, which are the same in both colour schemes. */
export function CoverChip({
  label,
  variant,
  icon,
  trailingIcon,
  ...props
}: CoverChipProps): ReactElement {
  const { color, backgroundColor } = VARIANT_COLORS[variant]

  return (
    <Touchable aria-label={label} style={styles.touchTarget} {...props}>
      <View style={[styles.capsule, { backgroundColor }]}>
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
  touchTarget: { justifyContent: 'center', maxWidth: '100%', minHeight: sizes.touchTarget },
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md + 2,
    borderRadius: radii.capsule,
  },
  label: { flexShrink: 1 },
})
