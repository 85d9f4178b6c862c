import { useEffect, useState } from 'react'

export const AUTO_HIDE_DELAY_MS = 2000

/** Returns true once `isEnabled` has held for the delay with no change of `activityKey`. */
export function useAutoHide(isEnabled: boolean, activityKey: unknown): boolean {
  const [isHidden, setIsHidden] = useState(false)

  useEffect(() => {
    if (!isEnabled) return undefined
    const timer = setTimeout(() => setIsHidden(true), AUTO_HIDE_DELAY_MS)
    return () => {
      clearTimeout(timer)
      setIsHidden(false)
    }
  }, [activityKey, isEnabled])

  return isHidden
}
