import { BRAND_ID, buildMessage, buildPreview, buildReply } from '@test/factories'

import { deleteCards, getCards, updateCard } from './cardStore'
import {
  failInterruptedMessages,
  isMessageFailed,
  savePreview,
  useMessageStore,
} from './messageStore'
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

    expect(isMessageFailed(message.id)).toBe(false)
  })
})

describe('savePreview', () => {
  const preview = buildPreview()
  const reply = buildReply({ cards: [preview], templateId: 'hairdresser-before-after' })

  beforeEach(() => putRecords(useMessageStore, [reply]))

  it('creates a scripted AI card with the brand and template of the reply', () => {
    savePreview(reply.id, preview)

    expect(getCards().get(preview.id)).toMatchObject({
      brandId: BRAND_ID,
      hook: preview.hook,
      source: 'ai',
      status: 'scripted',
      templateId: 'hairdresser-before-after',
    })
  })

  it('links the card to the message', () => {
    savePreview(reply.id, preview)

    expect(useMessageStore.getState().get(reply.id)?.cardIds).toEqual([preview.id])
  })

  it('keeps one card, with its edits, when called twice', () => {
    savePreview(reply.id, preview)
    updateCard(preview.id, (card) => ({ ...card, title: 'Edited' }))

    savePreview(reply.id, preview)

    expect([...getCards().values()]).toMatchObject([{ title: 'Edited' }])
  })

  it('saves a preview again after its card was deleted', () => {
    savePreview(reply.id, preview)
    deleteCards(() => true)

    savePreview(reply.id, preview)

    expect(getCards().has(preview.id)).toBe(true)
  })
})
