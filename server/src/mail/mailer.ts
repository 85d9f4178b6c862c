import { createTransport } from 'nodemailer'
import { ApiError } from '../http/api-error.js'

/** nodemailer's defaults run to minutes, and the app's request timeout is 30 s. */
const SMTP_TIMEOUT_MS = 8_000

export interface MailMessage {
  to: string
  subject: string
  text: string
  html?: string
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<void>
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  })

  return {
    async sendMail(message) {
      try {
        await transport.sendMail({ ...message, from })
      } catch (error) {
        throw new ApiError('mail_unavailable', 'The SMTP server did not accept the message', {
          cause: error,
        })
      }
    },
  }
}
