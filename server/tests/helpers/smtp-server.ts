import { once } from 'node:events'
import { simpleParser } from 'mailparser'
import { SMTPServer } from 'smtp-server'

export async function startSmtpServer(options = {}) {
  const messages = []
  const errors = []
  let isRejecting = false

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      callback(isRejecting ? new Error(`Mailbox ${address} is unavailable`) : undefined)
    },
    onData(stream, _session, callback) {
      simpleParser(stream, (error, message) => {
        messages.push(message)
        callback(error)
      })
    },
    ...options,
  })
  // A client that rejects the certificate causes an error event.
  server.on('error', (error) => errors.push(error))
  const listener = server.listen(0, '127.0.0.1')
  await once(listener, 'listening')

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    messages,
    errors,
    getLatestCode: () => messages.at(-1).text.match(/\d{6}/)[0],
    rejectMessages() {
      isRejecting = true
    },
    close: () => new Promise((resolve) => server.close(resolve)),
  }
}
