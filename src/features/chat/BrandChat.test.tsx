import { screen, within } from '@testing-library/react-native'

import { getSectorTemplates } from '@/domain/templates'
import { renderChat, submitPrompt, typePrompt } from '@test/chatActions'
import { NOW } from '@test/clock'
import {
  buildBrand,
  buildGeneratedCard,
  buildMessage,
  buildProEntitlement,
  buildQuota,
  buildReply,
} from '@test/factories'
import { buildJsonResponse } from '@test/fakes/apiServer'
import { navigateTo, pressButton, pressRadio } from '@test/renderApp'

const CARD = buildGeneratedCard()

async function selectTemplate({ proOnly }: { proOnly: boolean }) {
  const template = getSectorTemplates('hairdresser').find((item) => item.proOnly === proOnly)
  await navigateTo('Tabs', { screen: 'Chat', params: { templateId: template?.id } })
  return template
}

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
    await pressRadio(/^3 cards/)
    await pressButton('30 seconds')
    await pressRadio(/^60 seconds/)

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
    await pressRadio(/^3 cards/)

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
