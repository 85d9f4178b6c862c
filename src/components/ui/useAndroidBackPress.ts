import { useEffect, useEffectEvent } from 'react'
import { BackHandler, Platform } from 'react-native'

/** Handles Android's back button while mounted. The component mounted last receives the press. */
export function useAndroidBackPress(onPress: () => void): void {
  const handlePress = useEffectEvent(onPress)

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined
    const registration = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress()
      return true
    })
    return () => registration.remove()
  }, [])
}
