import { useNavigation } from '@react-navigation/native'
import { useEffect, useEffectEvent } from 'react'

import { useServices } from '@/services/ServicesContext'
import { combineUnsubscribes } from '@/services/unsubscribe'

/** Calls `onInterruption` when the app leaves the foreground or another screen covers this one. */
export function useInterruption(onInterruption: () => void): void {
  const navigation = useNavigation()
  const { lifecycle } = useServices()
  const handleInterruption = useEffectEvent(onInterruption)

  useEffect(
    () =>
      combineUnsubscribes([
        navigation.addListener('blur', () => handleInterruption()),
        lifecycle.subscribe((isActive) => {
          if (!isActive) handleInterruption()
        }),
      ]),
    [lifecycle, navigation],
  )
}
