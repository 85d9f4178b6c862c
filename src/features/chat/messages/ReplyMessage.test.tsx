import { screen, within } from '@testing-library/react-native'

import { getCards } from '@/store/state/cardStore'
import {
  getGenerateRequests,
  renderChat,
  selectTemplate,
  selectThreeCards,
  submitPrompt,
} from '@test/chatActions'
import { NOW } from '@test/clock'
import { buildGeneratedCard, buildMessage, buildPreview, buildReply } from '@test/factories'
import { buildGenerateResponse } from '@test/fakes/apiServer'
import { pressButton } from '@test/renderApp'

const CARD = buildGeneratedCard()
const QUESTION_RESPONSE = buildGenerateResponse({ reply: 'Which service is it for?', cards: [] })

describe('replies', () => {
  it('shows a question that comes without cards', async () => {
    const { api } = await renderChat()
    api.server.respondOnce('/generate', QUESTION_RESPONSE)

    await submitPrompt()

    expect(await screen.findByText('Which service is it for?')).toBeOnTheScreen()
  })

  it('sends the answer to a question with the template and card count of the prompt', async () => {
    const { api } = await renderChat()
    api.server.respondOnce('/generate', QUESTION_RESPONSE)
    const template = await selectTemplate({ proOnly: false })
    await selectThreeCards()
    await pressButton('Send')

    await submitPrompt('Balayage')

    expect(getGenerateRequests(api)[1]).toMatchObject({ templateId: template?.id, cardCount: 3 })
  })

  it('says when there are fewer cards than requested', async () => {
    await renderChat()
    await selectThreeCards()

    await submitPrompt()

    expect(await screen.findByText(/^You got 1 of the 3 cards/)).toBeOnTheScreen()
  })

  it('shows the steps, script and caption of a preview on Read all', async () => {
    await renderChat({ messages: [buildReply()] })

    await pressButton('Read all')

    const sheet = within(screen.getByLabelText(CARD.title))
    for (const text of [...CARD.steps, CARD.script, CARD.caption]) {
      expect(sheet.getByText(text)).toBeOnTheScreen()
    }
  })

  it('saves the spare hooks with a card', async () => {
    const { api } = await renderChat()
    const spareHooks = ['Still cutting it wet?', 'Three snips ruin a fringe.']
    api.server.respondOnce('/generate', buildGenerateResponse({ cards: [{ ...CARD, spareHooks }] }))
    await submitPrompt()

    await pressButton('Save to library')

    expect([...getCards().values()]).toMatchObject([{ spareHooks }])
  })

  it('saves three cards with Save all', async () => {
    await renderChat({
      messages: [buildReply({ cards: [buildPreview(), buildPreview(), buildPreview()] })],
    })

    await pressButton('Save all')

    expect(getCards().size).toBe(3)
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
