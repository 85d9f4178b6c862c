import { useIsFocused } from '@react-navigation/native'
import { useEffect, useState } from 'react'

import { useServices } from '@/services/ServicesContext'

export interface Rotation {
  canRotate: boolean
  toggleLandscape: () => void
  /** Locks portrait while true, because a keyboard would cover most of a landscape screen. */
  setIsTyping: (isTyping: boolean) => void
}

/** Locks the window to landscape on request, for as long as the screen is focused. */
export function useRotation(): Rotation {
  const { orientation, reportError } = useServices()
  const isFocused = useIsFocused()
  const [isLandscape, setIsLandscape] = useState(false)
  const [isTyping, setIsTyping] = useState(false)
  const isLocked = isLandscape && isFocused && !isTyping

  useEffect(() => {
    if (!isLocked) return undefined
    orientation.lock('landscape').catch(reportError)
    return () => {
      orientation.lock('portrait').catch(reportError)
    }
  }, [isLocked, orientation, reportError])

  return {
    canRotate: orientation.canLock(),
    toggleLandscape: () => setIsLandscape(!isLandscape),
    setIsTyping,
  }
}
