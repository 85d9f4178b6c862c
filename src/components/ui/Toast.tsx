import { useLayoutEffect, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import Animated, { FadeInDown } from 'react-native-reanimated'
import ToastManager, { Toast } from 'toastify-react-native'

import { darkColors, radii, spacing, ThemeProvider, useTheme } from '@/theme'

import { Button, type ButtonAction } from './Button'
import { Icon } from './Icon'
import { useFloatingBarInset } from './insets'
import { Text } from './Text'
import { useAnnouncement } from './useAnnouncement'

const SHORT_DURATION_MS = 3000
const LONG_DURATION_MS = 5000

const TONE_ICONS = {
  info: { name: 'info', color: 'accent' },
  success: { name: 'check-circle', color: 'success' },
  warning: { name: 'alert-triangle', color: 'warning' },
  danger: { name: 'alert-circle', color: 'danger' },
} as const

interface ToastOptions {
  message: string
  /** Adds an icon. */
  tone?: keyof typeof TONE_ICONS
  /** A button that also hides the toast. */
  action?: ButtonAction
  /** 3 s by default; 5 s with an action or the `danger` tone. */
  durationMs?: number
}

/** Shows a toast above the floating bar and any open sheet, replacing the current one. */
export function showToast(options: ToastOptions): void {
  const isLong = options.action !== undefined || options.tone === 'danger'
  Toast.show({
    props: options,
    visibilityTime: options.durationMs ?? (isLong ? LONG_DURATION_MS : SHORT_DURATION_MS),
  })
}

const TOAST_CONFIG = {
  default: ({ props }: { props: ToastOptions }) => <ToastContent {...props} />,
}

/** Draws the toasts of `showToast`. `OverlayProvider` mounts it. */
export function ToastHost(): ReactElement {
  const floatingBarInset = useFloatingBarInset()
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0))

  // The library does not clear its timer when it unmounts.
  useLayoutEffect(() => Toast.hide, [])

  return (
    <ToastManager
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={keyboardHeight + floatingBarInset}
      showProgressBar={false}
      useModal={false}
    />
  )
}

function ToastContent({ message, tone, action }: ToastOptions): ReactElement {
  const { colors, shadows } = useTheme()
  useAnnouncement(message)

  function runAction(): void {
    Toast.hide()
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
