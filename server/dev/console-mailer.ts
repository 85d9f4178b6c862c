import type { Mailer } from '../src/mail/mailer.js'

export const consoleMailer: Mailer = {
  sendMail({ to, subject, text }) {
    console.log(`To: ${to}\nSubject: ${subject}\n\n${text}`)
    return Promise.resolve()
  },
}
