import { useMutation } from '@tanstack/react-query'

import { getCardTitle, type VideoCard } from '@/domain/cards/card'
import { createFileName } from '@/domain/export/fileName'
import { buildPlainText } from '@/domain/export/plainText'
import { useShowError } from '@/hooks/useShowError'
import { formatAbsoluteDateTime } from '@/services/locale'
import { useServices } from '@/services/ServicesContext'
import { useBrandStore } from '@/store/state/brandStore'

import { buildCardHtml } from './pdf/buildCardHtml'

export type ExportFormat = 'pdf' | 'textFile' | 'text'

const ERROR_MESSAGES: Record<ExportFormat, string> = {
  pdf: 'Couldn’t share the PDF. Try again.',
  textFile: 'Couldn’t share the text file. Try again.',
  text: 'Couldn’t open the share sheet. Try again.',
}

interface CardSharing {
  shareCard: (format: ExportFormat) => void
  /** The format that is being prepared, or whose share sheet is open. */
  pendingFormat: ExportFormat | null
}

export function useShareCard(card: VideoCard): CardSharing {
  const { sharing } = useServices()
  const showError = useShowError()
  const brandName = useBrandStore((brands) => brands.get(card.brandId)?.name ?? '')

  function openShareSheet(format: ExportFormat): Promise<void> {
    const cardDocument = { card, brandName, formatAbsoluteDateTime }
    switch (format) {
      case 'pdf':
        return sharing.sharePdf({
          fileName: createFileName(getCardTitle(card), 'pdf'),
          html: buildCardHtml(cardDocument),
        })
      case 'textFile':
        return sharing.shareFile({
          fileName: createFileName(getCardTitle(card), 'txt'),
          mimeType: 'text/plain',
          content: buildPlainText(cardDocument),
        })
      case 'text':
        return sharing.shareText(buildPlainText(cardDocument))
    }
  }

  const { mutate, isPending, variables } = useMutation({
    mutationFn: openShareSheet,
    onError: (error, format) => showError(ERROR_MESSAGES[format], error),
  })

  return { shareCard: mutate, pendingFormat: isPending ? variables : null }
}
