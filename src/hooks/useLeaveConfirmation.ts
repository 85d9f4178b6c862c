import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native'
import { useRef, useState } from 'react'

interface LeaveConfirmation {
  isConfirming: boolean
  confirmLeave: () => void
  cancelLeave: () => void
  goBackWithoutConfirmation: () => void
}

/** Blocks any navigation that removes the screen until the user confirms it. */
export function useLeaveConfirmation(hasUnsavedChanges: boolean): LeaveConfirmation {
  const navigation = useNavigation()
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null)
  const skipsConfirmationRef = useRef(false)

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (skipsConfirmationRef.current) navigation.dispatch(data.action)
    else setPendingAction(data.action)
  })

  function confirmLeave(): void {
    setPendingAction(null)
    if (pendingAction) navigation.dispatch(pendingAction)
  }

  function goBackWithoutConfirmation(): void {
    skipsConfirmationRef.current = true
    navigation.goBack()
  }

  return {
    isConfirming: pendingAction !== null,
    confirmLeave,
    cancelLeave: () => setPendingAction(null),
    goBackWithoutConfirmation,
  }
}
