import { createTransport } from 'nodemailer'
import { ApiError } from '../http/api-error.js'

/** For the whole SMTP session. The app's request timeout is 30 s. */
const SMTP_TIMEOUT_MS = 20_000

export interface MailMessage {
  to: string
  subject: string
  text: string
  html?: string
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<void>
}

export function createSmtpMailer(
  smtpUrl: string,
  from: string,
  timeoutMs = SMTP_TIMEOUT_MS,
): Mailer {
  const transport = createTransport(smtpUrl)

  return {
    async sendMail(message) {
      try {
        await transport.sendMail({ ...message, from, signal: AbortSignal.timeout(timeoutMs) })
      } catch (error) {
        throw new ApiError('mail_unavailable', 'The SMTP server did not accept the message', {
          cause: error,
        })
      }
    },
  }
}
