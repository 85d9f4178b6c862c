import { getCardTitle, type Step } from '@/domain/cards/card'
import { isBlankStep } from '@/domain/cards/steps'

import { getDocumentDetails, type CardDocument } from './cardDocument'

/** The title comes first, because notes and reminders apps use the first line as the name. */
export function buildPlainText(cardDocument: CardDocument): string {
  const { card, brandName } = cardDocument
  const details = getDocumentDetails(cardDocument).map(({ label, value }) => `${label}: ${value}`)
  const blocks = [
    [getCardTitle(card), brandName, ...details].join('\n'),
    formatSection('HOOK', card.hook),
    formatSection('STEPS', formatSteps(card.steps)),
    formatSection('SCRIPT', card.script),
    formatSection('CAPTION', card.caption),
    formatSection('HASHTAGS', card.hashtags.join(' ')),
  ]
  return blocks.filter(Boolean).join('\n\n')
}

function formatSection(heading: string, text: string): string {
  return text.trim() === '' ? '' : `${heading}\n${text.trim()}`
}

function formatSteps(steps: readonly Step[]): string {
  return steps
    .filter((step) => !isBlankStep(step))
    .map((step) => `${step.done ? '☑' : '☐'} ${step.text.trim()}`)
    .join('\n')
}
