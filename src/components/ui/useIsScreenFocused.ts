import { NavigationContext } from '@react-navigation/native'
import { use, useSyncExternalStore } from 'react'

/** Like `useIsFocused`, but returns true outside a screen instead of throwing. */
export function useIsScreenFocused(): boolean {
  const navigation = use(NavigationContext)

  function subscribeToFocus(listener: () => void): () => void {
    const removeFocusListener = navigation?.addListener('focus', listener)
    const removeBlurListener = navigation?.addListener('blur', listener)
    return () => {
      removeFocusListener?.()
      removeBlurListener?.()
    }
  }

  return useSyncExternalStore(subscribeToFocus, () => navigation?.isFocused() ?? true)
}
