import { buildMessage } from '@test/factories'

import { failInterruptedMessages, useMessageStore } from './messageStore'
import { putRecords } from './records'

describe('failInterruptedMessages', () => {
  it('marks a message that was being sent as interrupted', () => {
    const message = buildMessage({ status: 'sending' })
    putRecords(useMessageStore, [message])

    failInterruptedMessages()

    expect(useMessageStore.getState().get(message.id)).toMatchObject({
      status: 'failed',
      failure: { reason: 'interrupted' },
    })
  })

  it('ignores a sent message', () => {
    const message = buildMessage()
    putRecords(useMessageStore, [message])

    failInterruptedMessages()

    expect(useMessageStore.getState().get(message.id)).toBe(message)
  })
})
