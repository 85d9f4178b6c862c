import { act, screen } from '@testing-library/react-native'

import type { ChatMessage, SendFailure } from '@/domain/chat/message'
import {
  findPaywall,
  getGenerateRequests,
  renderChat,
  submitPrompt,
  typePrompt,
} from '@test/chatActions'
import {
  buildBrand,
  buildMessage,
  buildPreferences,
  buildQuota,
  buildSecondBrand,
} from '@test/factories'
import { buildErrorResponse, REPLY_TEXT } from '@test/fakes/apiServer'
import { advanceTime, pressButton } from '@test/renderApp'

function buildFailedPrompt(reason: SendFailure['reason'], overrides: Partial<ChatMessage> = {}) {
  return buildMessage({
    text: 'About red hair',
    status: 'failed',
    failure: { reason },
    ...overrides,
  })
}

describe('Retry', () => {
  function renderLockedChat(reason: SendFailure['reason']) {
    const brand = buildSecondBrand()
    return renderChat({
      brands: [buildBrand(), brand],
      messages: [buildFailedPrompt(reason, { brandId: brand.id })],
      preferences: buildPreferences({ activeBrandId: brand.id }),
    })
  }

  it('opens the Paywall for an uncharged prompt of a locked brand', async () => {
    await renderLockedChat('invalidOutput')

    await pressButton('Retry')

    expect(await findPaywall()).toBeOnTheScreen()
  })

  it('sends a prompt of a locked brand that may have been charged', async () => {
    await renderLockedChat('network')

    await pressButton('Retry')

    expect(await screen.findByText(REPLY_TEXT)).toBeOnTheScreen()
  })

  it('sends the stored cardCount although fewer cards remain', async () => {
    const options = { cardCount: 3, targetDurationSec: 60 } as const
    const messages = [buildFailedPrompt('network', { options })]
    const { api } = await renderChat({ messages, quota: buildQuota({ used: 2 }) })

    await pressButton('Retry')

    expect(getGenerateRequests(api)).toMatchObject([options])
  })

  it('sends nothing while another prompt is pending', async () => {
    const { api } = await renderChat({ messages: [buildFailedPrompt('network')] })
    api.server.deferResponse('/generate')
    await submitPrompt()

    await pressButton('Retry')

    expect(api.generateCards).toHaveBeenCalledTimes(1)
  })
})

describe('charge notice', () => {
  it('says that no card was used when the server reports a model error', async () => {
    const { api } = await renderChat()
    api.server.respondOnce('/generate', buildErrorResponse(504, 'model_timeout'))

    await submitPrompt()

    expect(await screen.findByRole('alert', { name: /didn’t use an AI card/ })).toBeOnTheScreen()
  })

  it.each([502, 504])('says that a charge is possible after a %i from a proxy', async (status) => {
    const { api } = await renderChat()
    api.server.respondOnce('/generate', { status, body: '<html></html>' })

    await submitPrompt()

    expect(await screen.findByRole('alert', { name: /Retry is free/ })).toBeOnTheScreen()
  })

  it('says that a charge is possible when the retry of a lost reply fails', async () => {
    const { api } = await renderChat({ messages: [buildFailedPrompt('network')] })
    api.server.respondOnce('/generate', buildErrorResponse(503, 'model_unavailable'))

    await pressButton('Retry')

    expect(
      await screen.findByRole('alert', { name: /unavailable.*Retry is free/ }),
    ).toBeOnTheScreen()
  })
})

describe('Edit', () => {
  it('moves the prompt to the input, before the typed text', async () => {
    await renderChat({ messages: [buildFailedPrompt('invalidOutput')] })
    typePrompt('For winter')

    await pressButton('Edit')

    expect(screen.getByLabelText('Message')).toHaveProp('value', 'About red hair\nFor winter')
    expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen()
  })

  it('asks first when the prompt may have been charged', async () => {
    await renderChat({ messages: [buildFailedPrompt('network')] })

    await pressButton('Edit')

    expect(screen.getByRole('heading', { name: 'Give up this reply?' })).toBeOnTheScreen()
  })
})

describe('Remove', () => {
  it('deletes the prompt', async () => {
    await renderChat({ messages: [buildFailedPrompt('invalidOutput')] })

    await pressButton('Remove')

    expect(screen.queryByText('About red hair')).not.toBeOnTheScreen()
  })
})

describe('a request that fails while the app is in the background', () => {
  async function failInBackground() {
    const services = await renderChat()
    services.api.server.deferResponse('/generate')
    await submitPrompt()
    await act(async () => services.lifecycle.setActive(false))
    await advanceTime(30_000)
    return services
  }

  it('is repeated with the same requestId on return', async () => {
    const { api, lifecycle } = await failInBackground()

    await act(async () => lifecycle.setActive(true))

    const [request, repeatedRequest] = getGenerateRequests(api)
    expect(repeatedRequest).toEqual(request)
  })

  it('is repeated only once', async () => {
    const { api, lifecycle } = await failInBackground()
    api.server.disconnectOnce('/generate')
    await act(async () => lifecycle.setActive(true))

    await act(async () => lifecycle.simulateForeground())

    expect(api.generateCards).toHaveBeenCalledTimes(2)
  })
})
