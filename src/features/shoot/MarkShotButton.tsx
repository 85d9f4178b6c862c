import type { ReactElement } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'

import { Button, showToast, triggerHaptic } from '@/components/ui'
import { markShot } from '@/domain/cards/status'
import { updateCard } from '@/store/state/cardStore'

interface MarkShotButtonProps {
  cardId: string
  onMarked?: () => void
  style?: StyleProp<ViewStyle>
}

export function MarkShotButton({ cardId, onMarked, style }: MarkShotButtonProps): ReactElement {
  function markCardShot(): void {
    updateCard(cardId, markShot)
    triggerHaptic('success')
    showToast({ tone: 'success', message: 'Marked as shot' })
    onMarked?.()
  }

  return <Button label="Mark as shot" onPress={markCardShot} style={style} />
}
