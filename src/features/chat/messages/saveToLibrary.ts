import { AccessibilityInfo } from 'react-native'

import { triggerHaptic } from '@/components/ui'
import type { CardPreview, ChatMessage } from '@/domain/chat/message'
import { savePreview } from '@/store/use-cases/savePreviews'

export function saveToLibrary(reply: ChatMessage, previews: readonly CardPreview[]): void {
  previews.forEach((preview) => savePreview(reply.id, preview))
  triggerHaptic('success')
  AccessibilityInfo.announceForAccessibility('Saved to library')
}
