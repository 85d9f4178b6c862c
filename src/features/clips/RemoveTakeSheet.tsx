import type { ReactElement } from 'react'

import { Button, Sheet, Text } from '@/components/ui'
import { CARD_STATUS_LABELS, type VideoCard } from '@/domain/cards/card'
import { getUnshotStatus } from '@/domain/cards/stage'
import { isUnsaved, type Clip } from '@/domain/clips/clip'

interface RemoveTakeSheetProps {
  card: VideoCard
  clip: Clip
  /** Whether this is the last take of a shot card. */
  canResetStatus: boolean
  onConfirm: (shouldResetStatus: boolean) => void
  onClose: () => void
}

export function RemoveTakeSheet({
  card,
  clip,
  canResetStatus,
  onConfirm,
  onClose,
}: RemoveTakeSheetProps): ReactElement {
  const footer = canResetStatus ? (
    <>
      <Button
        label={`Remove, set back to ${CARD_STATUS_LABELS[getUnshotStatus(card)]}`}
        onPress={() => onConfirm(true)}
      />
      <Button label="Remove, keep as Shot" variant="secondary" onPress={() => onConfirm(false)} />
    </>
  ) : (
    <>
      <Button label="Remove take" variant="danger" onPress={() => onConfirm(false)} />
      <Button label="Cancel" variant="plain" onPress={onClose} />
    </>
  )

  return (
    <Sheet
      title={canResetStatus ? 'Remove the last take?' : 'Remove this take?'}
      footer={footer}
      onClose={onClose}
    >
      <Text color="textSecondary">
        {isUnsaved(clip)
          ? 'It isn’t saved to Photos, so the video will be lost.'
          : 'The video stays in Photos. Set the card back if you want to film it again.'}
      </Text>
    </Sheet>
  )
}
