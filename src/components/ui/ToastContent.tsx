import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { FadeInDown } from 'react-native-reanimated'

import { darkColors, radii, spacing, ThemeProvider, useTheme } from '@/theme'

import { Button } from './Button'
import { Icon } from './Icon'
import { Text } from './Text'
import type { ToastOptions } from './toastStore'
import { useAnnouncement } from './useAnnouncement'

const TONE_ICONS = {
  info: { name: 'info', color: 'accent' },
  success: { name: 'check-circle', color: 'success' },
  warning: { name: 'alert-triangle', color: 'warning' },
  danger: { name: 'alert-circle', color: 'danger' },
} as const

interface ToastContentProps extends ToastOptions {
  /** Called before `action.onPress`. */
  onActionPress?: () => void
}

export function ToastContent({
  message,
  tone,
  action,
  onActionPress,
}: ToastContentProps): ReactElement {
  const { colors, shadows } = useTheme()
  useAnnouncement(message)

  function runAction(): void {
    onActionPress?.()
    action?.onPress()
  }

  return (
    <ThemeProvider colorScheme="dark">
      <Animated.View
        entering={FadeInDown.duration(180)}
        style={[
          styles.toast,
          { backgroundColor: colors.toast, boxShadow: shadows.floating },
          !action && styles.passThrough,
        ]}
      >
        {tone && <Icon {...TONE_ICONS[tone]} size={18} />}
        <Text role="alert" variant="subheadMedium" style={styles.message}>
          {message}
        </Text>
        {action && <Button {...action} variant="plain" size="small" onPress={runAction} />}
      </Animated.View>
    </ThemeProvider>
  )
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    maxWidth: '92%',
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.card + 2,
    borderColor: darkColors.surfaceBorder,
  },
  passThrough: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: 13 },
})
