import type { ReactElement } from 'react'

import { ConfirmSheet, ListGroup, ListItem } from '@/components/ui'

interface AiNoticeSheetProps {
  onAgree: () => void
  onClose: () => void
}

/** Asks for consent before any text is sent to the AI model. */
export function AiNoticeSheet({ onAgree, onClose }: AiNoticeSheetProps): ReactElement {
  return (
    <ConfirmSheet
      visible
      title="Before your first AI card"
      message="AI can get things wrong, so check each card before you film it."
      confirmLabel="Agree and continue"
      cancelLabel="Not now"
      onConfirm={onAgree}
      onClose={onClose}
    >
      <ListGroup>
        <ListItem
          icon="send"
          iconColor="blue"
          title="What is sent"
          subtitle="Your brand profile, the last 20 messages of this chat and the options you chose."
        />
        <ListItem
          icon="cpu"
          iconColor="violet"
          title="Where it goes"
          subtitle="Hookline’s server passes it to an AI model, which another company may run."
        />
        <ListItem
          icon="shield"
          iconColor="green"
          title="What is kept"
          subtitle="The server counts your cards. It stores no chat or brand text."
        />
      </ListGroup>
    </ConfirmSheet>
  )
}
