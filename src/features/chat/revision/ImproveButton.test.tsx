import { act, fireEvent, screen } from '@testing-library/react-native'

import type { VideoCard } from '@/domain/cards/card'
import { setCardFields } from '@/store/state/cardStore'
import { findPaywall, getGenerateRequests, renderChat, submitPrompt } from '@test/chatActions'
import {
  buildBrand,
  buildCard,
  buildGeneratedCard,
  buildPreferences,
  buildPreview,
  buildProEntitlement,
  buildReply,
  buildSecondBrand,
} from '@test/factories'
import { navigateTo, openTab, pressButton } from '@test/renderApp'

async function renderCardDetail(overrides: Partial<VideoCard> = {}) {
  const card = buildCard({ source: 'manual', ...overrides })
  const brands = [buildBrand(), buildSecondBrand()]
  const { api } = await renderChat({ brands, cards: [card], entitlement: buildProEntitlement() })
  await navigateTo('CardDetail', { cardId: card.id })
  return { api, card }
}

describe('on a library card', () => {
  it('sends the edited text', async () => {
    const { api } = await renderCardDetail()
    fireEvent.changeText(screen.getByLabelText('Hook'), 'Stop washing on day one.')
    await pressButton('Improve with AI')
    await pressButton('Shorter')

    await pressButton('Send')

    expect(getGenerateRequests(api)).toMatchObject([
      {
        attachedCard: { hook: 'Stop washing on day one.' },
        messages: [{ text: 'Make it shorter' }],
      },
    ])
  })

  it('sends an edit that was made after attaching', async () => {
    const { api, card } = await renderCardDetail()
    await pressButton('Improve with AI')
    act(() => setCardFields(card.id, { caption: 'Book online.' }))

    await submitPrompt('Make it shorter')

    expect(getGenerateRequests(api)).toMatchObject([{ attachedCard: { caption: 'Book online.' } }])
  })

  it('retries with the text of the first attempt', async () => {
    const { api, card } = await renderCardDetail()
    api.server.disconnectOnce('/generate')
    await pressButton('Improve with AI')
    await submitPrompt('Make it shorter')
    act(() => setCardFields(card.id, { caption: 'Book online.' }))

    await pressButton('Retry')

    const [request, retriedRequest] = getGenerateRequests(api)
    expect(retriedRequest).toEqual(request)
  })

  it('never sends the notes', async () => {
    const { api } = await renderCardDetail({ notes: 'Door code 4711' })
    await pressButton('Improve with AI')

    await submitPrompt('Make it shorter')

    expect(JSON.stringify(getGenerateRequests(api)[0])).not.toContain('Door code')
  })

  it('opens the chat of the card’s brand', async () => {
    const { api } = await renderCardDetail({ brandId: buildSecondBrand().id })
    await pressButton('Improve with AI')

    await submitPrompt('Make it shorter')

    expect(getGenerateRequests(api)).toMatchObject([{ brand: { name: 'Corner Bakery' } }])
  })

  it('says that it uses one AI card', async () => {
    await renderCardDetail()

    await pressButton('Improve with AI')

    expect(await screen.findByText('· uses 1 AI card')).toBeOnTheScreen()
  })

  it('names the limit that the card exceeds', async () => {
    await renderCardDetail({ script: 'a'.repeat(2340) })

    await pressButton('Improve with AI')

    expect(
      await screen.findByRole('alert', { name: /2,000 characters in a script.*2,340/ }),
    ).toBeOnTheScreen()
  })

  it('sends no card above a limit', async () => {
    const { api } = await renderCardDetail({ script: 'a'.repeat(2340) })
    await pressButton('Improve with AI')

    await submitPrompt('Make it shorter')

    expect(api.generateCards).not.toHaveBeenCalled()
  })

  it('is Write with AI on a card without a script, which needs no instruction', async () => {
    const { api } = await renderCardDetail({ script: '', status: 'idea' })
    await pressButton('Write with AI')

    await pressButton('Send')

    expect(getGenerateRequests(api)).toMatchObject([{ attachedCard: { script: '' } }])
  })

  it('is detached by New chat', async () => {
    await renderCardDetail()
    await pressButton('Improve with AI')
    await openTab('Home')

    await pressButton('New chat')

    expect(await screen.findByPlaceholderText('What do you want to say?')).toBeOnTheScreen()
  })
})

describe('on a preview', () => {
  const preview = buildPreview()
  const messages = [buildReply({ cards: [preview] })]

  it('sends the text of the preview', async () => {
    const { api } = await renderChat({ messages })
    await pressButton('Improve with AI')

    await submitPrompt('Make it shorter')

    expect(getGenerateRequests(api)[0]?.attachedCard).toEqual(buildGeneratedCard())
  })

  it('is offered in the input once the saved card is edited', async () => {
    const { api } = await renderChat({ messages })
    await pressButton('Save to library')
    act(() => setCardFields(preview.id, { hook: 'My own hook' }))
    await pressButton('Attach edited card')

    await submitPrompt('Make it shorter')

    expect(getGenerateRequests(api)).toMatchObject([{ attachedCard: { hook: 'My own hook' } }])
  })

  it('is not offered in the input for an unedited card', async () => {
    await renderChat({ messages })

    await pressButton('Save to library')

    expect(screen.queryByRole('button', { name: 'Attach edited card' })).not.toBeOnTheScreen()
  })
})

describe('for a locked brand', () => {
  function renderLockedChat() {
    const brand = buildSecondBrand()
    return renderChat({
      brands: [buildBrand(), brand],
      messages: [buildReply({ brandId: brand.id })],
      preferences: buildPreferences({ activeBrandId: brand.id }),
    })
  }

  it('opens the Paywall', async () => {
    await renderLockedChat()

    await pressButton('Improve with AI')

    expect(await findPaywall()).toBeOnTheScreen()
  })

  it('attaches the card after a purchase', async () => {
    await renderLockedChat()
    await pressButton('Improve with AI')

    await pressButton(/^Start .*free trial/)
    await pressButton('Continue')

    expect(await screen.findByPlaceholderText('What should change?')).toBeOnTheScreen()
  })
})
