import type { ReactElement } from 'react'

import { ConfirmSheet } from '@/components/ui'
import { isUnsaved, type Clip } from '@/domain/clips/clip'
import { useShowError } from '@/hooks/useShowError'
import { useServices } from '@/services/ServicesContext'
import { unlinkClip } from '@/store/state/clipStore'

const SAVED_CLIP_TEXT = {
  title: 'Unlink this take?',
  message: 'It leaves this card. The video stays in Photos.',
  confirmLabel: 'Unlink',
}

const UNSAVED_CLIP_TEXT = {
  title: 'Delete this take?',
  message: 'It isn’t saved to Photos, so the video will be lost for good.',
  confirmLabel: 'Delete take',
}

interface UnlinkClipSheetProps {
  clip: Clip
  onClose: () => void
}

export function UnlinkClipSheet({ clip, onClose }: UnlinkClipSheetProps): ReactElement {
  const services = useServices()
  const showError = useShowError()

  function confirmUnlink(): void {
    onClose()
    try {
      unlinkClip(services, clip)
    } catch (error) {
      showError('Couldn’t remove the take. Try again.', error)
    }
  }

  return (
    <ConfirmSheet
      {...(isUnsaved(clip) ? UNSAVED_CLIP_TEXT : SAVED_CLIP_TEXT)}
      destructive={isUnsaved(clip)}
      onConfirm={confirmUnlink}
      onClose={onClose}
    />
  )
}
