import { act, screen } from '@testing-library/react-native'

import {
  enterLoginCode,
  renderChat,
  submitEmail,
  submitPrompt,
  typePrompt,
} from '@test/chatActions'
import {
  buildBrand,
  buildGeneratedCard,
  buildPreferences,
  buildProEntitlement,
  buildQuota,
  buildReply,
  buildSecondBrand,
} from '@test/factories'
import { buildErrorResponse, buildGenerateResponse, REPLY_TEXT } from '@test/fakes/apiServer'
import { openTab, pressButton, pressRadio, restartApp } from '@test/renderApp'

const CARD = buildGeneratedCard()
const TWO_BRANDS = [buildBrand(), buildSecondBrand()]

async function switchBrand(name: RegExp) {
  await pressButton(/switch brand/)
  await pressRadio(name)
}

describe('acceptance check 2: generation and quota', () => {
  it('shows the reply with its card', async () => {
    await renderChat()

    await submitPrompt()

    expect(await screen.findByText(REPLY_TEXT)).toBeOnTheScreen()
    expect(screen.getByText(CARD.hook)).toBeOnTheScreen()
  })

  it('adds a saved card to the Library', async () => {
    await renderChat()
    await submitPrompt()

    await pressButton('Save to library')
    await openTab('Library')

    expect(await screen.findByText(CARD.title)).toBeOnTheScreen()
  })

  it('shows 2 left on the meter', async () => {
    const { api } = await renderChat({ quota: buildQuota({ used: 0 }) })
    api.server.respondOnce('/generate', buildGenerateResponse({ quota: buildQuota({ used: 1 }) }))

    await submitPrompt()
    await openTab('Home')

    expect(await screen.findByText('2 of 3 AI cards left this month')).toBeOnTheScreen()
  })
})

describe('acceptance check 10: offline chat', () => {
  it('disables the input and shows the banner', async () => {
    const { network } = await renderChat()
    typePrompt('A video about fringes')

    await act(async () => network.store.setState({ isOnline: false }))

    expect(screen.getByRole('alert', { name: 'No connection, AI unavailable' })).toBeOnTheScreen()
    expect(screen.getByLabelText('Message')).toBeDisabled()
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled()
  })

  it('can send the draft once the connection returns', async () => {
    const { network } = await renderChat()
    typePrompt('A video about fringes')
    await act(async () => network.store.setState({ isOnline: false }))

    await act(async () => network.store.setState({ isOnline: true }))

    expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled()
  })
})

describe('AI notice', () => {
  const preferences = buildPreferences({ aiConsentAt: null })

  it('says what the AI receives', async () => {
    await renderChat({ preferences })

    await submitPrompt()

    expect(screen.getByText(/^Your brand, this chat and any card you attach/)).toBeOnTheScreen()
  })

  it('sends nothing and keeps the prompt when the user declines', async () => {
    const { api } = await renderChat({ preferences })
    await submitPrompt('About red hair')

    await pressButton('Not now')

    expect(api.generateCards).not.toHaveBeenCalled()
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('About red hair')
  })

  it('sends the prompt when the user agrees', async () => {
    await renderChat({ preferences })
    await submitPrompt()

    await pressButton('Agree and continue')

    expect(await screen.findByText(REPLY_TEXT)).toBeOnTheScreen()
  })

  it('is not shown again after a restart', async () => {
    const services = await renderChat({ preferences })
    await submitPrompt()
    await pressButton('Agree and continue')
    await restartApp(services)
    await openTab('Chat')

    await submitPrompt()

    expect(services.api.generateCards).toHaveBeenCalledTimes(2)
  })
})

describe('several brands', () => {
  async function receiveReplyAfterSwitch() {
    const { api } = await renderChat({ brands: TWO_BRANDS, entitlement: buildProEntitlement() })
    const sendResponse = api.server.deferResponse('/generate')
    await submitPrompt()
    await switchBrand(/Corner Bakery/)
    await act(async () => sendResponse())
  }

  it('does not show a reply in the chat of another brand', async () => {
    await receiveReplyAfterSwitch()

    expect(screen.queryByText(REPLY_TEXT)).not.toBeOnTheScreen()
  })

  it('delivers a reply to the brand that requested it', async () => {
    await receiveReplyAfterSwitch()

    await switchBrand(/Studio Luna/)

    expect(screen.getByText(REPLY_TEXT)).toBeOnTheScreen()
  })

  it('keeps a draft per brand', async () => {
    await renderChat({ brands: TWO_BRANDS, entitlement: buildProEntitlement() })
    typePrompt('About red hair')
    await switchBrand(/Corner Bakery/)
    typePrompt('About sourdough')

    await switchBrand(/Studio Luna/)

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('About red hair')
  })
})

describe('extra brand after a downgrade', () => {
  const { id: brandId } = buildSecondBrand()
  const data = {
    brands: TWO_BRANDS,
    messages: [buildReply({ brandId })],
    preferences: buildPreferences({ activeBrandId: brandId }),
  }

  it('replaces the input with the reason for the lock', async () => {
    await renderChat(data)

    expect(screen.getByText(/free plan writes for your first brand, Studio Luna/)).toBeOnTheScreen()
    expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen()
  })

  it('still saves a preview', async () => {
    await renderChat(data)

    await pressButton('Save to library')

    expect(screen.getByText('Saved')).toBeOnTheScreen()
  })
})

describe('report', () => {
  const reply = buildReply()

  it('asks first and says that the reply is emailed', async () => {
    const { api } = await renderChat({ messages: [reply] })

    await pressButton('Report this reply')

    expect(screen.getByText(/emailed to Hookline support/)).toBeOnTheScreen()
    expect(api.reportReply).not.toHaveBeenCalled()
  })

  it('sends the reply with its cards', async () => {
    const { api } = await renderChat({ messages: [reply] })
    await pressButton('Report this reply')

    await pressButton('Send report')

    expect(await screen.findByText('Report sent. Thank you.')).toBeOnTheScreen()
    expect(api.reportReply).toHaveBeenCalledWith({ reply: reply.text, cards: [CARD] })
  })

  it('shows a failure in the sheet', async () => {
    const { api } = await renderChat({ messages: [reply] })
    api.server.respondOnce('/reports', buildErrorResponse(503, 'mail_unavailable'))
    await pressButton('Report this reply')

    await pressButton('Send report')

    expect(await screen.findByRole('alert', { name: /couldn’t send the email/ })).toBeOnTheScreen()
  })

  it('is sent after a signed-out user signs in', async () => {
    await renderChat({ account: null, messages: [reply] })
    await pressButton('Report this reply')
    await pressButton('Sign in and report')

    await submitEmail()
    await enterLoginCode()

    expect(await screen.findByText('Report sent. Thank you.')).toBeOnTheScreen()
  })
})
