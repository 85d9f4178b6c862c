import { act, screen, within } from '@testing-library/react-native'

import { getSectorTemplates } from '@/domain/templates'
import {
  enterLoginCode,
  renderChat,
  submitEmail,
  submitPrompt,
  typePrompt,
} from '@test/chatActions'
import { buildGeneratedCard, buildMessage, buildQuota, buildReply } from '@test/chatFactories'
import { NOW } from '@test/clock'
import {
  buildBrand,
  buildPreferences,
  buildProEntitlement,
  buildSecondBrand,
} from '@test/factories'
import { buildErrorResponse, buildJsonResponse, REPLY_TEXT } from '@test/fakes/apiServer'
import { navigateTo, openTab, pressButton, restartApp, user } from '@test/renderApp'

const CARD = buildGeneratedCard()
const TWO_BRANDS = [buildBrand(), buildSecondBrand()]

async function selectOption(name: RegExp) {
  await user.press(screen.getByRole('radio', { name }))
}

async function switchBrand(name: RegExp) {
  await pressButton(/switch brand/)
  await selectOption(name)
}

async function selectTemplate({ proOnly }: { proOnly: boolean }) {
  const template = getSectorTemplates('hairdresser').find((item) => item.proOnly === proOnly)
  await navigateTo('Tabs', { screen: 'Chat', params: { templateId: template?.id } })
  return template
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
    await renderChat({ quota: buildQuota({ used: 0 }) })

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

describe('input', () => {
  it('is filled by a starter prompt of the sector, without sending it', async () => {
    const { api } = await renderChat({ brands: [buildBrand({ sector: 'retail' })] })

    await pressButton('Show how we pack an order')

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Show how we pack an order')
    expect(api.generateCards).not.toHaveBeenCalled()
  })

  it('shows the excess of a long paste and disables Send', async () => {
    await renderChat()

    typePrompt('a'.repeat(4010))

    expect(screen.getByText(/10 over/)).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled()
  })

  it('disables Send while a reply is pending', async () => {
    const { api } = await renderChat()
    api.server.deferResponse('/generate')
    await submitPrompt()

    typePrompt('Another idea')

    expect(screen.getByRole('progressbar', { name: 'Writing your card' })).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled()
  })
})

describe('options', () => {
  it('requests one card of 30 seconds by default', async () => {
    const { api } = await renderChat()

    await submitPrompt()

    expect(api.generateCards.mock.lastCall).toMatchObject([{ cardCount: 1, targetDurationSec: 30 }])
  })

  it('requests the chosen number of cards and length', async () => {
    const { api } = await renderChat()
    await pressButton('1 card')
    await selectOption(/^3 cards/)
    await pressButton('30 seconds')
    await selectOption(/^60 seconds/)

    await submitPrompt()

    expect(api.generateCards.mock.lastCall).toMatchObject([{ cardCount: 3, targetDurationSec: 60 }])
  })

  it('disables a number of cards above the remaining quota', async () => {
    await renderChat({ quota: buildQuota({ used: 1 }) })

    await pressButton('1 card')

    expect(screen.getByRole('radio', { name: /^2 cards/ })).toBeEnabled()
    expect(screen.getByRole('radio', { name: /^3 cards/ })).toBeDisabled()
  })

  it('offers a manual card at zero quota', async () => {
    await renderChat({ quota: buildQuota({ used: 3 }) })

    await pressButton('Write one myself')

    expect(await screen.findByLabelText('Hook')).toHaveDisplayValue('')
  })

  it('returns to one card after sending', async () => {
    await renderChat({ entitlement: buildProEntitlement() })
    await pressButton('1 card')
    await selectOption(/^3 cards/)

    await submitPrompt()

    expect(screen.getByRole('button', { name: '1 card' })).toBeOnTheScreen()
  })
})

describe('template', () => {
  it('pre-fills the input', async () => {
    await renderChat()

    const template = await selectTemplate({ proOnly: false })

    expect(screen.getByLabelText('Message')).toHaveProp('value', template?.promptSeed)
  })

  it('sends the template id', async () => {
    const { api } = await renderChat()
    const template = await selectTemplate({ proOnly: false })

    await pressButton('Send')

    expect(api.generateCards.mock.lastCall).toMatchObject([{ templateId: template?.id }])
  })

  it('keeps the typed text when the template is removed', async () => {
    await renderChat()
    typePrompt('About red hair')
    await selectTemplate({ proOnly: false })

    await pressButton('Remove template')

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('About red hair')
  })

  it('is removed when the user deletes all the text', async () => {
    await renderChat()
    await selectTemplate({ proOnly: false })

    typePrompt('')

    expect(screen.queryByRole('button', { name: 'Remove template' })).not.toBeOnTheScreen()
  })

  it('opens the Paywall when a free user sends a Pro template', async () => {
    await renderChat()
    await selectTemplate({ proOnly: true })

    await pressButton('Send')

    expect(await screen.findByRole('heading', { name: 'Hookline Pro' })).toBeOnTheScreen()
  })
})

describe('replies', () => {
  it('shows a question that comes without cards', async () => {
    const { api } = await renderChat()
    const body = { reply: 'Which service is it for?', cards: [], quota: buildQuota() }
    api.server.respondOnce('/generate', buildJsonResponse(body))

    await submitPrompt()

    expect(await screen.findByText('Which service is it for?')).toBeOnTheScreen()
  })

  it('shows the steps, script and caption of a preview on Read all', async () => {
    await renderChat({ messages: [buildReply()] })

    await pressButton('Read all')

    const sheet = within(screen.getByLabelText(CARD.title))
    for (const text of [...CARD.steps, CARD.script, CARD.caption]) {
      expect(sheet.getByText(text)).toBeOnTheScreen()
    }
  })

  it('opens a saved card', async () => {
    await renderChat({ messages: [buildReply()] })
    await pressButton('Save to library')

    await pressButton('Open card')

    expect(await screen.findByDisplayValue(CARD.hook)).toBeOnTheScreen()
  })

  it('renders only the latest of 10,000 messages', async () => {
    const messages = Array.from({ length: 10_000 }, (_, index) =>
      buildMessage({ text: `Idea ${index}`, createdAt: new Date(+NOW + index).toISOString() }),
    )

    await renderChat({ messages })

    expect(screen.getByText('Idea 9999')).toBeOnTheScreen()
    expect(screen.getAllByText(/^Idea \d+$/).length).toBeLessThan(30)
  })
})

describe('AI notice', () => {
  const preferences = buildPreferences({ aiConsentAt: null })

  it('names the content and the billing fields of the request', async () => {
    await renderChat({ preferences })

    await submitPrompt()

    expect(screen.getByText(/brand profile.*20 messages.*latest cards.*template/)).toBeOnTheScreen()
    expect(screen.getByText(/plan, purchase date and time zone/)).toBeOnTheScreen()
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
  it('delivers a reply to the brand that asked for it', async () => {
    const { api } = await renderChat({ brands: TWO_BRANDS, entitlement: buildProEntitlement() })
    const sendResponse = api.server.deferResponse('/generate')
    await submitPrompt()
    await switchBrand(/Corner Bakery/)

    await act(async () => sendResponse())

    expect(screen.queryByText(REPLY_TEXT)).not.toBeOnTheScreen()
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

    expect(await screen.findByRole('alert', { name: /could not send the email/ })).toBeOnTheScreen()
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
