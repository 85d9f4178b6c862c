import type { ReactElement } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'

import { Button, triggerHaptic } from '@/components/ui'
import { markShot } from '@/domain/cards/status'
import { updateCard } from '@/store/state/cardStore'
import { runUndoable } from '@/store/state/undoStore'

interface MarkShotButtonProps {
  cardId: string
  onMarked?: () => void
  style?: StyleProp<ViewStyle>
}

export function MarkShotButton({ cardId, onMarked, style }: MarkShotButtonProps): ReactElement {
  function markCardShot(): void {
    runUndoable('Marked as shot', () => updateCard(cardId, markShot))
    triggerHaptic('success')
    onMarked?.()
  }

  return <Button label="Mark as shot" onPress={markCardShot} style={style} />
}
