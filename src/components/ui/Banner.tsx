import type { ReactElement } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

import { setOpacity, sizes, spacing, useTheme } from '@/theme'

import type { ButtonAction } from './Button'
import { Icon, type IconName } from './Icon'
import { IconButton } from './IconButton'
import { Text } from './Text'
import { getToneColors } from './tones'
import { Touchable } from './Touchable'
import { useAnnouncement } from './useAnnouncement'

const TONE_ICONS = { info: 'info', warning: 'alert-triangle', danger: 'alert-circle' } as const

interface BannerProps {
  message: string
  /** A bold line above the message. */
  title?: string
  tone?: keyof typeof TONE_ICONS
  /** Overrides the icon of `tone`. */
  icon?: IconName
  action?: Omit<ButtonAction, 'icon'>
  /** Adds a "Dismiss" button. */
  onDismiss?: () => void
  style?: StyleProp<ViewStyle>
}

/** An inline notice. The message of a warning or danger banner has the role `alert`. */
export function Banner({
  message,
  title,
  tone = 'info',
  icon,
  action,
  onDismiss,
  style,
}: BannerProps): ReactElement {
  const { colors } = useTheme()
  const { text, background } = getToneColors(colors, tone === 'info' ? 'accent' : tone)
  useAnnouncement(tone === 'danger' ? message : undefined)

  return (
    <View
      style={[
        styles.banner,
        { backgroundColor: background, borderColor: setOpacity(text, 0.16) },
        style,
      ]}
    >
      <View style={styles.icon}>
        <Icon name={icon ?? TONE_ICONS[tone]} size={18} color={text} />
      </View>
      <View style={styles.body}>
        <View style={styles.texts}>
          {title ? <Text variant="subheadStrong">{title}</Text> : null}
          <Text role={tone === 'info' ? undefined : 'alert'} variant="subhead">
            {message}
          </Text>
        </View>
        {action && (
          <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
            <Text variant="subheadStrong" color={text}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="x"
          label="Dismiss"
          variant="plain"
          color={text}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: 18,
    borderCurve: 'continuous',
  },
  icon: { height: sizes.touchTarget, justifyContent: 'center' },
  // The action stays beside a short message and wraps below a long one.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: 6,
    paddingVertical: spacing.md,
  },
  texts: { flexShrink: 1, gap: 2 },
  action: { minWidth: sizes.touchTarget, paddingVertical: spacing.md, marginVertical: -spacing.md },
  dismiss: { marginHorizontal: -spacing.md },
})
