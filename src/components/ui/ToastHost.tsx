import { useEffect, useLayoutEffect, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import ToastManager, { Toast } from 'toastify-react-native'

import { spacing } from '@/theme'

import { useFloatingBarInset } from './insets'
import { ToastContent } from './ToastContent'
import { hideToast, useToastStore, type ToastOptions } from './toastStore'

const SHORT_DURATION_MS = 3000
const LONG_DURATION_MS = 5000

// The library shows one toast at a time, so that one holds both the timed and the pinned toast.
const TOAST_CONFIG = { default: () => <ToastStack /> }

/** Draws the toasts of `showToast` and `pinToast`. `OverlayProvider` mounts it. */
export function ToastHost(): ReactElement {
  const floatingBarInset = useFloatingBarInset()
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0))
  const timedToast = useToastStore((state) => state.timedToast)
  const isVisible = useToastStore((state) => (state.timedToast ?? state.pinnedToast) !== null)

  useLayoutEffect(() => {
    if (isVisible) Toast.show({ autoHide: false })
    else Toast.hide()
  }, [isVisible])

  useEffect(() => {
    if (timedToast === null) return
    const timer = setTimeout(hideToast, getDurationMs(timedToast))
    return () => clearTimeout(timer)
  }, [timedToast])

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

function ToastStack(): ReactElement {
  const timedToast = useToastStore((state) => state.timedToast)
  const pinnedToast = useToastStore((state) => state.pinnedToast)

  return (
    <View style={styles.stack}>
      {timedToast && <ToastContent {...timedToast} onActionPress={hideToast} />}
      {pinnedToast && <ToastContent {...pinnedToast} />}
    </View>
  )
}

function getDurationMs({ action, tone, durationMs }: ToastOptions): number {
  const isLong = action !== undefined || tone === 'danger'
  return durationMs ?? (isLong ? LONG_DURATION_MS : SHORT_DURATION_MS)
}

const styles = StyleSheet.create({
  stack: { alignItems: 'center', alignSelf: 'stretch', gap: spacing.sm, pointerEvents: 'box-none' },
})
