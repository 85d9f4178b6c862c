import { useNavigation } from '@react-navigation/native'
import { useEffect, useEffectEvent } from 'react'

import { useServices } from '@/services/ServicesContext'
import { combineSubscriptions } from '@/services/subscription'

/** Calls `onInterruption` when the app leaves the foreground or another screen covers this one. */
export function useInterruption(onInterruption: () => void): void {
  const navigation = useNavigation()
  const { lifecycle } = useServices()
  const handleInterruption = useEffectEvent(onInterruption)

  useEffect(
    () =>
      combineSubscriptions([
        navigation.addListener('blur', () => handleInterruption()),
        lifecycle.subscribe((isActive) => {
          if (!isActive) handleInterruption()
        }),
      ]),
    [lifecycle, navigation],
  )
}
