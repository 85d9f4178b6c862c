import { cleanPastedText } from '@/domain/pastedText'
import type { CoverGradient } from '@/theme/covers'

import { STYLE_SHEET } from './styleSheet'

/** Returns a self-contained document for printing. */
export function renderDocument(title: string, bodyHtml: string): string {
  return `<!DOCTYPE html>
    <html>
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>${escapeHtml(title)}</title>
        <style>${STYLE_SHEET}</style>
      </head>
      <body>${bodyHtml}</body>
    </html>`
}

/** An article starts on a new page and has its own accent colours. */
export function renderArticle([accent, darkAccent]: CoverGradient, partsHtml: string[]): string {
  const style = `--accent: ${accent}; --dark-accent: ${darkAccent}`
  return `<article style="${style}">${partsHtml.join('')}</article>`
}

/** For element content only. No attribute holds the user's text. */
export function escapeHtml(text: string): string {
  return cleanPastedText(text)
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
}
