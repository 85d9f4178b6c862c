import { act, screen } from '@testing-library/react-native'

import { deleteBrand } from '@/store/state/brandStore'
import { useMessageStore } from '@/store/state/messageStore'
import { getGenerateRequests, renderChat, submitPrompt, typePrompt } from '@test/chatActions'
import { BRAND_ID, buildQuota } from '@test/factories'
import { buildErrorResponse, REPLY_TEXT } from '@test/fakes/apiServer'
import { advanceTime, openTab, pressButton, pressTwice, restartApp } from '@test/renderApp'

describe.each([
  ['from the model', buildErrorResponse(502, 'invalid_model_output'), /couldn’t be used/],
  ['in the response', { status: 200, body: '{"reply": "Here is' }, /didn’t get through/],
])(
  'acceptance check 4: invalid AI output (malformed JSON %s)',
  (_source, response, expectedMessage) => {
    it('shows an error with Retry and leaves the quota unchanged', async () => {
      const { api } = await renderChat()
      api.server.respondOnce('/generate', response)

      await submitPrompt()

      expect(await screen.findByRole('alert', { name: expectedMessage })).toBeOnTheScreen()
      expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen()
      expect(screen.getByText(/3 AI cards left/)).toBeOnTheScreen()
    })

    it('shows the reply without duplicating the prompt on Retry', async () => {
      const { api } = await renderChat()
      api.server.respondOnce('/generate', response)
      await submitPrompt('About red hair')

      await pressButton('Retry')

      expect(await screen.findByText(REPLY_TEXT)).toBeOnTheScreen()
      expect(screen.getAllByText('About red hair')).toHaveLength(1)
    })
  },
)

describe('a charged request', () => {
  it('keeps its requestId when it is retried after a timeout', async () => {
    const { api } = await renderChat()
    api.server.deferResponse('/generate')
    await submitPrompt()
    await advanceTime(30_000)

    await pressButton('Retry')

    const [request, retriedRequest] = getGenerateRequests(api)
    expect(retriedRequest).toEqual(request)
  })

  it('can be retried after a restart, although it used the last card', async () => {
    const services = await renderChat({ quota: buildQuota({ used: 2 }) })
    services.api.server.deferResponse('/generate')
    await submitPrompt()
    services.api.server.setQuota(buildQuota({ used: 3 }))
    await restartApp(services)
    await openTab('Chat')
    await screen.findByText(/0 AI cards left/)

    await pressButton('Retry')

    expect(await screen.findByText(REPLY_TEXT)).toBeOnTheScreen()
  })

  it('leaves a preview that can be saved after a restart', async () => {
    const services = await renderChat()
    await submitPrompt()
    await restartApp(services)
    await openTab('Chat')

    await pressButton('Save to library')

    expect(screen.getByText('Saved')).toBeOnTheScreen()
  })

  it('gets a new requestId after a 409', async () => {
    const { api } = await renderChat()
    api.server.respondOnce('/generate', buildErrorResponse(409, 'request_id_conflict'))
    await submitPrompt()

    await pressButton('Send as new request')

    const requestIds = getGenerateRequests(api).map((request) => request.requestId)
    expect(new Set(requestIds).size).toBe(2)
  })

  it('is not sent when its message cannot be stored', async () => {
    const { api, storage } = await renderChat()
    jest.spyOn(storage, 'multiSet').mockRejectedValue(new Error('Disk is full'))

    await submitPrompt()

    expect(await screen.findByRole('alert', { name: /^Not sent/ })).toBeOnTheScreen()
    expect(api.generateCards).not.toHaveBeenCalled()
  })

  it('stores no reply for a brand that was deleted meanwhile', async () => {
    const { api } = await renderChat()
    const sendResponse = api.server.deferResponse('/generate')
    await submitPrompt()
    await act(async () => deleteBrand(BRAND_ID))

    await act(async () => sendResponse())

    expect(useMessageStore.getState().size).toBe(0)
  })
})

describe('double tap', () => {
  it('sends one request from Send', async () => {
    const { api } = await renderChat()
    typePrompt('About red hair')

    await pressTwice('Send')

    expect(api.generateCards).toHaveBeenCalledTimes(1)
  })

  it.each([
    ['Retry', buildErrorResponse(503, 'model_unavailable')],
    ['Send as new request', buildErrorResponse(409, 'request_id_conflict')],
  ])('sends one request from %s', async (buttonName, response) => {
    const { api } = await renderChat()
    api.server.respondOnce('/generate', response)
    await submitPrompt()
    api.generateCards.mockClear()

    await pressTwice(buttonName)

    expect(api.generateCards).toHaveBeenCalledTimes(1)
  })
})
