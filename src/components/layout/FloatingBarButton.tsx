import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Icon, Text, Touchable, type IconName, type TouchableProps } from '@/components/ui'
import { MAX_COMPACT_FONT_SCALE, radii, spacing, type ColorName } from '@/theme'

interface FloatingBarButtonProps extends Omit<TouchableProps, 'children'> {
  label: string
  icon: IconName
  color?: ColorName
}

/** An icon above its label. The buttons of one bar have equal widths. */
export function FloatingBarButton({
  label,
  icon,
  color = 'textSecondary',
  style,
  ...props
}: FloatingBarButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon name={icon} size={22} color={color} />
      <Text
        variant="caption"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs / 2,
    height: 52,
    borderRadius: radii.capsule,
  },
})
