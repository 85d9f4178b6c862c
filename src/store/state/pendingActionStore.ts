import { useEffect, useState } from 'react'
import { create } from 'zustand'

/** What the user was doing when the Paywall, the AI notice or sign-in interrupted it. */
type PendingAction = (() => void) | null

const usePendingActionStore = create<{ action: PendingAction }>(() => ({ action: null }))

export function setPendingAction(action: PendingAction): void {
  usePendingActionStore.setState({ action })
}

/** Moves the action into the mounting component, so that a cancelled one cannot run later. */
export function usePendingAction(): PendingAction {
  const storedAction = usePendingActionStore((state) => state.action)
  const [action] = useState(() => storedAction)
  useEffect(() => setPendingAction(null), [])
  return action
}
