import { useNavigation } from '@react-navigation/native'
import { useEffect, useRef } from 'react'

/**
 * Guards actions that leave the screen against a double tap. The returned function runs the first
 * action that it receives, and no other until the screen is focused again.
 */
export function useOncePerFocus(): (action: () => void) => void {
  const navigation = useNavigation()
  const hasRunRef = useRef(false)

  useEffect(() => {
    return navigation.addListener('focus', () => {
      hasRunRef.current = false
    })
  }, [navigation])

  return (action) => {
    if (hasRunRef.current) return
    hasRunRef.current = true
    action()
  }
}
