import type { MailMessage } from '../mail/mailer.js'

export function buildLoginEmail(to: string, code: string, lifetimeMin: number): MailMessage {
  const instruction = 'Enter this code in Hookline to sign in.'
  const footer = `It expires in ${lifetimeMin} minutes. If you didn’t ask for it, you can ignore this email.`

  return {
    to,
    subject: `${code} is your Hookline code`,
    text: `${instruction}\n\n${code}\n\n${footer}\n`,
    html: `<!doctype html>
<html lang="en">
  <body style="margin:0;padding:32px 16px;background:#F7F0E7;color:#1C1814;font:16px/1.5 system-ui,sans-serif">
    <div style="max-width:420px;margin:0 auto;padding:32px;border-radius:20px;background:#FFFDFA">
      <h1 style="margin:0 0 8px;font-size:22px">Your Hookline code</h1>
      <p style="margin:0">${instruction}</p>
      <p style="margin:24px 0;color:#0955C9;font-size:36px;font-weight:700;letter-spacing:6px">${code}</p>
      <p style="margin:0;color:#5F574E;font-size:14px">${footer}</p>
    </div>
  </body>
</html>`,
  }
}
