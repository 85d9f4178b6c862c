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
      title="Before your first AI card"
      message="AI can get things wrong, so check each card before you film it."
      confirmLabel="Agree and continue"
      cancelLabel="Not now"
      onConfirm={onAgree}
      onClose={onClose}
    >
      <ListGroup>
        <ListItem
          alignTop
          icon="send"
          iconColor="blue"
          title="Sent to an AI model"
          subtitle="Your brand profile, last 20 messages, latest cards, template and options. Our server passes them on, and another company may run the model."
        />
        <ListItem
          alignTop
          icon="user"
          iconColor="violet"
          title="Sent only to our server"
          subtitle="Account and request IDs, your plan, purchase date and time zone, to count your cards."
        />
        <ListItem
          alignTop
          icon="shield"
          iconColor="green"
          title="Not stored"
          subtitle="Our server keeps no chat or brand text."
        />
      </ListGroup>
    </ConfirmSheet>
  )
}
