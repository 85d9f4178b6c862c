import { getCardTitle, type Step } from '@/domain/cards/card'
import { isBlankStep } from '@/domain/cards/steps'

import { formatStarredTakes, getDocumentDetails, type CardDocument } from './cardDocument'
import { getContentPlanRows, type ContentPlan } from './contentPlan'

const CARD_SEPARATOR = '\n\n---\n\n'

/** The title comes first, because notes and reminders apps use the first line as the name. */
export function buildPlainText(cardDocument: CardDocument): string {
  const { card, brandName } = cardDocument
  const details = getDocumentDetails(cardDocument).map(({ label, value }) => `${label}: ${value}`)
  const blocks = [
    [getCardTitle(card), `Brand: ${brandName}`, ...details].join('\n'),
    formatSection('HOOK', card.hook),
    formatSection('OTHER HOOKS', formatBulletList(card.spareHooks)),
    formatSection('STEPS', formatSteps(card.steps)),
    formatSection('STARRED TAKES', formatStarredTakes(cardDocument)),
    formatSection('SCRIPT', card.script),
    formatSection('CAPTION', card.caption),
    formatSection('HASHTAGS', card.hashtags.join(' ')),
    formatSection('NOTES', card.notes),
  ]
  return blocks.filter(Boolean).join('\n\n')
}

export function buildContentPlanText(plan: ContentPlan): string {
  const rows = getContentPlanRows(plan).map(({ title, status, shootDate, postDate }, index) => {
    const cells = [title, status, shootDate && `Shoot ${shootDate}`, postDate && `Post ${postDate}`]
    return `${index + 1}. ${cells.filter(Boolean).join(' | ')}`
  })
  const table = formatSection('CONTENT PLAN', rows.join('\n'))
  return [table, ...plan.documents.map(buildPlainText)].join(CARD_SEPARATOR)
}

function formatSection(heading: string, text: string): string {
  return text.trim() === '' ? '' : `${heading}\n${text.trim()}`
}

/** An item's further lines are indented, so that none of them reads as another item. */
function formatBulletList(items: readonly string[]): string {
  return items.map((item) => `• ${item.trim().replaceAll('\n', '\n  ')}`).join('\n')
}

function formatSteps(steps: readonly Step[]): string {
  return steps
    .filter((step) => !isBlankStep(step))
    .map((step) => `${step.done ? '☑' : '☐'} ${step.text.trim()}`)
    .join('\n')
}
