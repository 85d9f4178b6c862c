import type { GeneratedCard, Idea } from '../generation/card-schemas.js'
import type { MailMessage } from '../mail/mailer.js'
import type { ReportRequest } from './schemas.js'

function formatCard(card: GeneratedCard): string {
  return [
    `Card: ${card.title}`,
    `Hook: ${card.hook}`,
    ...(card.spareHooks ?? []).map((hook) => `Spare hook: ${hook}`),
    ...card.steps.map((step, index) => `Step ${index + 1}: ${step}`),
    `Script: ${card.script}`,
    `Caption: ${card.caption}`,
    `Hashtags: ${card.hashtags.join(' ')}`,
  ].join('\n')
}

function formatIdea({ title, format }: Idea): string {
  return `Idea: ${title}\nFormat: ${format}`
}

/** The report is client input, so it appears in no header and the message has no HTML part. */
export function buildReportEmail(
  to: string,
  userId: string,
  { reply, cards = [], ideas = [] }: ReportRequest,
): MailMessage {
  return {
    to,
    subject: 'A Hookline user reported an AI reply',
    text: [
      `User: ${userId}`,
      `Reply: ${reply}`,
      ...cards.map(formatCard),
      ...ideas.map(formatIdea),
    ].join('\n\n'),
  }
}
