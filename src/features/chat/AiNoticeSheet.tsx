import type { ReactElement } from 'react'

import { ConfirmSheet, ListGroup, ListItem } from '@/components/ui'
import { usePendingAction } from '@/store/state/pendingActionStore'
import { updatePreferences } from '@/store/state/preferencesStore'

/** Asks for consent before any text is sent to the AI model, and then runs the pending action. */
export function AiNoticeSheet({ onClose }: { onClose: () => void }): ReactElement {
  const pendingAction = usePendingAction()

  function acceptNotice(): void {
    updatePreferences({ aiConsentAt: new Date().toISOString() })
    onClose()
    pendingAction?.()
  }

  return (
    <ConfirmSheet
      title="Before you use AI"
      message="AI can be wrong, so check each card before you film."
      confirmLabel="Agree and continue"
      cancelLabel="Not now"
      onConfirm={acceptNotice}
      onClose={onClose}
    >
      <ListGroup>
        <ListItem
          alignTop
          icon="send"
          iconColor="blue"
          title="What the AI sees"
          subtitle="Your brand, this chat and any card you attach. Another company may run the AI."
        />
        <ListItem
          alignTop
          icon="shield"
          iconColor="green"
          title="What we keep"
          subtitle="Your sign-in and what we need to count your AI cards. Never your words."
        />
      </ListGroup>
    </ConfirmSheet>
  )
}
