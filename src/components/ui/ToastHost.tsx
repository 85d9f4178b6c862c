import { useEffect, useLayoutEffect, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import ToastManager, { Toast } from 'toastify-react-native'

import { spacing } from '@/theme'

import { useFloatingBarInset } from './insets'
import { ToastContent } from './ToastContent'
import { hideToast, selectHasToast, useToastStore, type ToastOptions } from './toastStore'

const SHORT_DURATION_MS = 3000
const LONG_DURATION_MS = 5000

// The library shows one toast at a time, so that one holds both the timed and the pinned toast.
const TOAST_CONFIG = { default: () => <ToastStack /> }

/** Draws the toasts, at the top or above the keyboard, the floating bar and every `ToastAnchor`. */
export function ToastHost({ position }: { position: 'top' | 'bottom' }): ReactElement {
  const floatingBarInset = useFloatingBarInset()
  const insets = useSafeAreaInsets()
  const anchorOffset = useToastStore((state) => Math.max(0, ...state.anchorOffsets.values()))
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0))
  const timedToast = useToastStore((state) => state.timedToast)
  const isVisible = useToastStore(selectHasToast)

  useLayoutEffect(() => {
    if (isVisible) Toast.show({ position, autoHide: false })
    else Toast.hide()
  }, [isVisible, position])

  useEffect(() => {
    if (timedToast === null) return
    const timer = setTimeout(hideToast, getDurationMs(timedToast))
    return () => clearTimeout(timer)
  }, [timedToast])

  return (
    <ToastManager
      config={TOAST_CONFIG}
      topOffset={insets.top + spacing.xs}
      bottomOffset={keyboardHeight + Math.max(floatingBarInset, anchorOffset + spacing.sm)}
      showProgressBar={false}
      useModal={false}
    />
  )
}

function ToastStack(): ReactElement {
  const timedToast = useToastStore((state) => state.timedToast)
  const pinnedToast = useToastStore((state) => state.pinnedToast)

  return (
    <View
      onLayout={({ nativeEvent }) => useToastStore.setState({ height: nativeEvent.layout.height })}
      style={styles.stack}
    >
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
