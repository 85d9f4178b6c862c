import { useMutation } from '@tanstack/react-query'

import { getCardTitle, type VideoCard } from '@/domain/cards/card'
import { getCardTakes } from '@/domain/clips/takes'
import type { CardDocument } from '@/domain/export/cardDocument'
import { listBrandNames, sortForContentPlan } from '@/domain/export/contentPlan'
import { createFileName } from '@/domain/export/fileName'
import { buildContentPlanText, buildPlainText } from '@/domain/export/plainText'
import { useShowError } from '@/hooks/useShowError'
import { formatAbsoluteDateTime, formatShortAbsoluteDateTime } from '@/services/locale'
import { useServices } from '@/services/ServicesContext'
import { useBrandStore } from '@/store/state/brandStore'
import { selectCardClips, useClipStore } from '@/store/state/clipStore'

import { buildCardHtml } from './pdf/buildCardHtml'
import { buildContentPlanHtml } from './pdf/buildContentPlanHtml'

export type ExportFormat = 'pdf' | 'textFile' | 'text'

/** One card alone, or a selection, whose document starts with a table. */
export type ExportSource = { card: VideoCard } | { cards: readonly VideoCard[] }

const ERROR_MESSAGES: Record<ExportFormat, string> = {
  pdf: 'Couldn’t share the PDF. Try again.',
  textFile: 'Couldn’t share the text file. Try again.',
  text: 'Couldn’t open the share sheet. Try again.',
}

interface PreparedDocument {
  title: string
  buildHtml: () => string
  buildText: () => string
}

interface CardSharing {
  shareCards: (format: ExportFormat) => void
  /** The format that is being prepared, or whose share sheet is open. */
  pendingFormat: ExportFormat | null
}

export function useShareCards(source: ExportSource): CardSharing {
  const { sharing } = useServices()
  const showError = useShowError()

  function openShareSheet(format: ExportFormat): Promise<void> {
    const { title, buildHtml, buildText } = prepareDocument(source)
    switch (format) {
      case 'pdf':
        return sharing.sharePdf({ fileName: createFileName(title, 'pdf'), html: buildHtml() })
      case 'textFile':
        return sharing.shareFile({
          fileName: createFileName(title, 'txt'),
          mimeType: 'text/plain',
          content: buildText(),
        })
      case 'text':
        return sharing.shareText(buildText())
    }
  }

  const { mutate, isPending, variables } = useMutation({
    mutationFn: openShareSheet,
    onError: (error, format) => showError(ERROR_MESSAGES[format], error),
  })

  return { shareCards: mutate, pendingFormat: isPending ? variables : null }
}

function prepareDocument(source: ExportSource): PreparedDocument {
  if ('card' in source) {
    const cardDocument = createCardDocument(source.card)
    return {
      title: getCardTitle(source.card),
      buildHtml: () => buildCardHtml(cardDocument),
      buildText: () => buildPlainText(cardDocument),
    }
  }

  const documents = sortForContentPlan(source.cards).map(createCardDocument)
  const plan = { documents, formatShortAbsoluteDateTime }
  return {
    title: ['Content plan', ...listBrandNames(plan)].join(' '),
    buildHtml: () => buildContentPlanHtml(plan),
    buildText: () => buildContentPlanText(plan),
  }
}

function createCardDocument(card: VideoCard): CardDocument {
  const brandName = useBrandStore.getState().get(card.brandId)?.name ?? ''
  const takes = getCardTakes(card, selectCardClips(useClipStore.getState(), card.id))
  return { card, brandName, takes, formatAbsoluteDateTime }
}
