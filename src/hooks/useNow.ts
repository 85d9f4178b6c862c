import { millisecondsInMinute } from 'date-fns/constants'
import { useEffect, useState } from 'react'

import { subscribeToForeground } from '@/services/lifecycle'
import { useServices } from '@/services/ServicesContext'

/** Returns the current time, updated at the start of each minute and on foreground. */
export function useNow(): Date {
  const { lifecycle } = useServices()
  const [now, setNow] = useState(() => new Date())

  useEffect(() => {
    const delayMs = millisecondsInMinute - (now.getTime() % millisecondsInMinute)
    const timer = setTimeout(() => setNow(new Date()), delayMs)
    return () => clearTimeout(timer)
  }, [now])

  useEffect(() => subscribeToForeground(lifecycle, () => setNow(new Date())), [lifecycle])

  return now
}
