import { useLayoutEffect } from 'react'

import { pinToast } from '@/components/ui'
import { selectUndoMessage, undoLatest, useUndoStore } from '@/store/state/undoStore'

/** Offers Undo in a toast for as long as there is an action to undo. */
export function UndoToast(): null {
  const message = useUndoStore(selectUndoMessage)

  useLayoutEffect(() => {
    if (message === null) return
    return pinToast({ message, action: { label: 'Undo', onPress: undoLatest } })
  }, [message])

  return null
}
