import { formatCard, formatIdea } from '../generation/plain-text.js'
import type { MailMessage } from '../mail/mailer.js'
import type { ReportRequest } from './schemas.js'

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
