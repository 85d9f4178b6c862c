import {
  createContext,
  use,
  useEffect,
  useId,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react'
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native'

import { addToastAnchor } from './toastStore'
import { useIsScreenFocused } from './useIsScreenFocused'

/** The view that toasts are positioned in. */
export const ToastRootContext = createContext<RefObject<View | null>>({ current: null })

interface ToastAnchorProps {
  /** The parent is at the bottom of the screen, and moves up with the keyboard. */
  followsKeyboard?: boolean
}

/**
 * Keeps toasts above its parent while its screen is focused. Put it in each group of controls at
 * the bottom of a screen that is taller than a floating bar.
 */
export function ToastAnchor({ followsKeyboard = false }: ToastAnchorProps): ReactElement {
  const id = useId()
  const rootRef = use(ToastRootContext)
  const viewRef = useRef<View>(null)
  const isScreenFocused = useIsScreenFocused()
  const [bottomOffset, setBottomOffset] = useState(0)

  // `measureLayout` ignores transforms, so a screen's transition does not affect the result.
  function measureOffset(): void {
    const root = rootRef.current
    root?.measure((_x, _y, _width, rootHeight) => {
      viewRef.current?.measureLayout(root, (_left, top, width) => {
        // A screen that is not displayed has no size or position.
        if (width > 0) setBottomOffset(rootHeight - top)
      })
    })
  }

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    // The position would include the keyboard's height, which `ToastHost` adds itself.
    if (followsKeyboard) setBottomOffset(nativeEvent.layout.height)
    else measureOffset()
  }

  useEffect(() => {
    if (isScreenFocused) return addToastAnchor(id, bottomOffset)
  }, [id, bottomOffset, isScreenFocused])

  return (
    <View
      testID="toast-anchor"
      ref={viewRef}
      onLayout={handleLayout}
      style={[StyleSheet.absoluteFill, styles.anchor]}
    />
  )
}

const styles = StyleSheet.create({
  anchor: { pointerEvents: 'none' },
})
