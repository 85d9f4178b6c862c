import type { GeneratedCard } from '../generation/schemas.js'
import type { MailMessage } from '../mail/mailer.js'
import type { ReportRequest } from './schemas.js'

function formatCard(card: GeneratedCard): string {
  return [
    `Card: ${card.title}`,
    `Hook: ${card.hook}`,
    ...card.steps.map((step, index) => `Step ${index + 1}: ${step}`),
    `Script: ${card.script}`,
    `Caption: ${card.caption}`,
    `Hashtags: ${card.hashtags.join(' ')}`,
  ].join('\n')
}

/** The report is client input, so it appears in no header and the message has no HTML part. */
export function buildReportEmail(
  to: string,
  userId: string,
  { reply, cards = [] }: ReportRequest,
): MailMessage {
  return {
    to,
    subject: 'A Hookline user reported an AI reply',
    text: [`User: ${userId}`, `Reply: ${reply}`, ...cards.map(formatCard)].join('\n\n'),
  }
}
