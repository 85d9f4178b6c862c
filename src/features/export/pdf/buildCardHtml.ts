import { CARD_LIMITS, getCardTitle, type Step, type VideoCard } from '@/domain/cards/card'
import { isBlankStep } from '@/domain/cards/steps'
import { formatDuration } from '@/domain/dates'
import {
  formatStarredTakes,
  getDocumentDetails,
  type CardDocument,
} from '@/domain/export/cardDocument'
import { splitMarks } from '@/domain/script/blanks'
import { splitDirections } from '@/domain/script/directions'
import { getScriptLines } from '@/domain/script/scriptLines'
import { getCoverGradient } from '@/theme/covers'

import { escapeHtml, renderArticle, renderDocument } from './html'

export function buildCardHtml(cardDocument: CardDocument): string {
  return renderDocument(getCardTitle(cardDocument.card), renderCard(cardDocument))
}

/** The user's text has `dir="auto"`, so right-to-left text keeps its order and alignment. */
export function renderCard(cardDocument: CardDocument): string {
  const { card } = cardDocument

  return renderArticle(getCoverGradient(card.id), [
    renderHeader(cardDocument),
    renderHook(card.hook.trim()),
    renderSection('Steps', renderSteps(card.steps)),
    renderSection('Starred takes', renderParagraphs(formatStarredTakes(cardDocument))),
    renderSection('Script', renderScript(card)),
    renderSection('Caption', renderParagraphs(card.caption.trim())),
    renderSection('Hashtags', renderHashtags(card.hashtags)),
    renderSection('Notes', renderParagraphs(card.notes.trim())),
  ])
}

function renderHeader(cardDocument: CardDocument): string {
  const details = getDocumentDetails(cardDocument).map(
    ({ label, value }) => `<span class="detail">${label} <b>${value}</b></span>`,
  )
  return `<header>
    <p class="brand" dir="auto">${escapeHtml(cardDocument.brandName)}</p>
    ${renderLargeText('h1', getCardTitle(cardDocument.card))}
    ${details.join('')}
  </header>`
}

function renderHook(hook: string): string {
  return hook && `<div class="hook"><h2>Hook</h2>${renderLargeText('p', hook)}</div>`
}

function renderLargeText(tagName: 'h1' | 'p', text: string): string {
  const className = text.length > CARD_LIMITS.hook ? 'long' : ''
  return `<${tagName} class="${className}" dir="auto">${renderBlanks(text)}</${tagName}>`
}

function renderSection(heading: string, contentHtml: string): string {
  return contentHtml && `<section><h2>${heading}</h2>${contentHtml}</section>`
}

function renderSteps(steps: readonly Step[]): string {
  const itemsHtml = steps
    .filter((step) => !isBlankStep(step))
    .map(
      ({ text, done }) =>
        `<li class="${done ? 'done' : ''}" dir="auto">${escapeHtml(text.trim())}</li>`,
    )
    .join('')
  return itemsHtml && `<ul>${itemsHtml}</ul>`
}

function renderScript(card: VideoCard): string {
  return getScriptLines(card)
    .map(({ text, startSec }) => {
      const textHtml = renderDirections(text)
      if (startSec === null) return `<p class="direction-line" dir="auto">${textHtml}</p>`

      const timeHtml = `<span class="start-time">${formatDuration(startSec)}</span>`
      return `<p class="script-line" dir="auto">${timeHtml}${textHtml}</p>`
    })
    .join('')
}

function renderDirections(line: string): string {
  return splitDirections(line)
    .map(({ text, isDirection }) =>
      isDirection ? `<span class="direction">${escapeHtml(text)}</span>` : renderBlanks(text),
    )
    .join('')
}

/** Escapes `text` and highlights its {blanks}. */
function renderBlanks(text: string): string {
  return splitMarks(text)
    .map((segment) => {
      const html = escapeHtml(segment.text)
      return segment.kind === 'blank' ? `<mark>${html}</mark>` : html
    })
    .join('')
}

function renderParagraphs(text: string): string {
  return text && `<p class="paragraphs">${renderBlanks(text)}</p>`
}

function renderHashtags(hashtags: readonly string[]): string {
  const hashtagsHtml = hashtags.map((hashtag) => `<bdi>${escapeHtml(hashtag)}</bdi>`).join(' ')
  return hashtagsHtml && `<p class="hashtags">${hashtagsHtml}</p>`
}
