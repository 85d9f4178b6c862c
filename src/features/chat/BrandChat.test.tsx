import { screen } from '@testing-library/react-native'

import {
  getGenerateRequests,
  renderChat,
  selectTemplate,
  selectThreeCards,
  submitPrompt,
  typePrompt,
} from '@test/chatActions'
import { buildBrand, buildProEntitlement, buildQuota, buildReply } from '@test/factories'
import { openTab, pressButton, pressRadio, restartApp } from '@test/renderApp'

describe('input', () => {
  it('is filled by a starter prompt of the sector', async () => {
    await renderChat({ brands: [buildBrand({ sector: 'retail' })] })

    await pressButton('Show how we pack an order')

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Show how we pack an order')
  })

  it('sends no request for a starter prompt', async () => {
    const { api } = await renderChat()

    await pressButton('Show what happens at a first appointment')

    expect(api.generateCards).not.toHaveBeenCalled()
  })

  it('offers the starter prompts below earlier messages after New chat', async () => {
    await renderChat({ messages: [buildReply()] })
    await openTab('Home')

    await pressButton('New chat')

    expect(await screen.findByRole('button', { name: /at a first appointment/ })).toBeOnTheScreen()
  })

  it('keeps the draft and its options after a restart', async () => {
    const services = await renderChat()
    typePrompt('About red hair')
    await selectThreeCards()
    await restartApp(services)
    await openTab('Chat')

    await pressButton('Send')

    expect(getGenerateRequests(services.api)).toMatchObject([
      { messages: [{ text: 'About red hair' }], cardCount: 3 },
    ])
  })

  it('shows the excess of a long paste', async () => {
    await renderChat()

    typePrompt('a'.repeat(4010))

    expect(screen.getByText(/10 over/)).toBeOnTheScreen()
  })

  it('disables Send for a prompt over the limit', async () => {
    await renderChat()

    typePrompt('a'.repeat(4010))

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
    await selectThreeCards()
    await pressButton('3 cards · 30 s')
    await pressRadio('60 s')

    await submitPrompt()

    expect(api.generateCards.mock.lastCall).toMatchObject([{ cardCount: 3, targetDurationSec: 60 }])
  })

  it('disables a number of cards above the remaining quota', async () => {
    await renderChat({ quota: buildQuota({ used: 1 }) })

    await pressButton('1 card · 30 s')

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
    await selectThreeCards()

    await submitPrompt()

    expect(screen.getByRole('button', { name: '1 card · 30 s' })).toBeOnTheScreen()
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

  it('replaces an edited template and keeps the added words', async () => {
    await renderChat({ entitlement: buildProEntitlement() })
    const firstTemplate = await selectTemplate({ proOnly: false })
    typePrompt(`${firstTemplate?.promptSeed.slice(0, -1)} on copper curls.`)

    const secondTemplate = await selectTemplate({ proOnly: true })

    const expectedText = `${secondTemplate?.promptSeed}\non copper curls`
    expect(screen.getByLabelText('Message')).toHaveProp('value', expectedText)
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
