import { millisecondsInSecond } from 'date-fns/constants'
import { useEffect, useState } from 'react'

/** Counts down to 0 from mount. It reads the clock, because timers stop in the background. */
export function useCountdown(durationSec: number): number {
  const [remainingSec, setRemainingSec] = useState(durationSec)

  useEffect(() => {
    const startTimeMs = Date.now()
    const timer = setInterval(() => {
      const elapsedSec = Math.round((Date.now() - startTimeMs) / millisecondsInSecond)
      setRemainingSec(Math.max(0, durationSec - elapsedSec))
    }, millisecondsInSecond)
    return () => clearInterval(timer)
  }, [durationSec])

  return remainingSec
}
