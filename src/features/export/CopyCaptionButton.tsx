import { useState, type ReactElement } from 'react'

import { Button, type ButtonProps } from '@/components/ui'
import type { VideoCard } from '@/domain/cards/card'
import { buildCaptionText } from '@/domain/export/caption'
import { isCaptionReady } from '@/domain/export/captionReadiness'

import { CopyButton } from './CopyButton'
import { ExportSheet } from './ExportSheet'

interface CopyCaptionButtonProps extends Pick<ButtonProps, 'variant' | 'size' | 'style'> {
  card: VideoCard
}

/** Copies the caption in one tap, or opens the Export sheet when that has a warning about it. */
export function CopyCaptionButton({
  card,
  size = 'large',
  ...props
}: CopyCaptionButtonProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const buttonProps = { label: 'Copy caption', size, ...props }

  return (
    <>
      {isCaptionReady(card) ? (
        <CopyButton text={buildCaptionText(card)} {...buttonProps} />
      ) : (
        <Button icon="copy" onPress={() => setIsSheetOpen(true)} {...buttonProps} />
      )}
      {isSheetOpen && <ExportSheet card={card} onClose={() => setIsSheetOpen(false)} />}
    </>
  )
}
