import { useRef, type RefObject } from 'react'
import type { TextInput } from 'react-native'
import { useAnimatedReaction } from 'react-native-reanimated'
import { useCommonValuesContext } from 'react-native-sortables'
import { scheduleOnRN } from 'react-native-worklets'

/**
 * Replaces `autoFocus` for the input of the sortable item `itemKey`. Until it is measured, a new
 * item is at the top of its list, and focus there would scroll the screen to the wrong offset.
 */
export function useFocusWhenPositioned(
  itemKey: string,
  shouldFocus: boolean,
): RefObject<TextInput | null> {
  const inputRef = useRef<TextInput>(null)
  const { itemLayoutPositions } = useCommonValuesContext()

  function focusInput(): void {
    inputRef.current?.focus()
  }

  useAnimatedReaction(
    () => shouldFocus && itemKey in itemLayoutPositions.get(),
    (isReady, wasReady) => {
      if (isReady && !wasReady) scheduleOnRN(focusInput)
    },
  )

  return inputRef
}
