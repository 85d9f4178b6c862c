import type { ReactElement } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

import { radii, spacing, useIsLargeText, useTheme, type ColorPair } from '@/theme'

import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import { getToneColors, type Tone } from './tones'

interface BadgeProps {
  label: string
  /** `translucent` goes on a cover. */
  tone?: Tone
  /** Overrides the colours of `tone`. */
  colors?: ColorPair
  icon?: IconName
  style?: StyleProp<ViewStyle>
}

/** A small capsule label. In a column, pass `alignSelf: 'flex-start'` to stop it stretching. */
export function Badge({ label, tone = 'accent', colors, icon, style }: BadgeProps): ReactElement {
  const theme = useTheme()
  const lineCount = useIsLargeText() ? 2 : 1
  const { text, background } = colors ?? getToneColors(theme.colors, tone)

  return (
    <View style={[styles.badge, { backgroundColor: background }, style]}>
      {icon && <Icon name={icon} size={12} color={text} />}
      <Text variant="badge" color={text} numberOfLines={lineCount} style={styles.label}>
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1 },
})
