import { act, screen } from '@testing-library/react-native'

import { getCards } from '@/store/state/cardStore'
import type { StoredData } from '@/store/storage/readStoredData'
import { findPaywall, getGenerateRequests, renderChat, submitPrompt } from '@test/chatActions'
import {
  buildGeneratedCard,
  buildIdeas,
  buildProEntitlement,
  buildQuota,
  buildReply,
} from '@test/factories'
import { buildErrorResponse, buildGenerateResponse } from '@test/fakes/apiServer'
import type { FakeServices } from '@test/fakes/services'
import { openTab, pressButton, restartApp, user } from '@test/renderApp'

const PRO_DATA = { entitlement: buildProEntitlement() }

function renderIdeas(ideaCount: number, data: Partial<StoredData> = PRO_DATA) {
  return renderChat({
    ...data,
    messages: [buildReply({ cards: [], ideas: buildIdeas(ideaCount) })],
  })
}

function buildTopicsResponse(topicIndexes: number[], quota = buildQuota({ plan: 'monthly' })) {
  const cards = topicIndexes.map((topicIndex) => ({ ...buildGeneratedCard(), topicIndex }))
  return buildGenerateResponse({ cards, quota })
}

async function writeAllIdeas() {
  await pressButton('Select all')
  await pressButton(/^Write \d+ AI cards/)
  await pressButton('Start writing')
}

function getRequestedTitles(api: FakeServices['api']) {
  return getGenerateRequests(api).map(({ topics }) => topics?.map(({ title }) => title))
}

describe('Ideas', () => {
  it('requests 12 ideas on the typed theme', async () => {
    const { api } = await renderChat()
    await pressButton('Ideas')

    await submitPrompt('January')

    expect(getGenerateRequests(api)).toMatchObject([
      { ideaCount: 12, messages: [{ text: 'Ideas: January' }] },
    ])
  })

  it('lists the ideas of a request without a theme', async () => {
    const { api } = await renderChat()
    api.server.respondOnce('/generate', buildGenerateResponse({ cards: [], ideas: buildIdeas(12) }))
    await pressButton('Ideas')
    await pressButton('Send')

    await pressButton('Show 7 more')

    expect(screen.getAllByRole('checkbox')).toHaveLength(12)
  })

  it('says when the daily limit ends', async () => {
    const { api } = await renderChat(PRO_DATA)
    const response = buildErrorResponse(429, 'reply_limit_reached')
    api.server.respondOnce('/generate', { ...response, headers: { 'retry-after': '3570' } })
    await pressButton('Ideas')

    await pressButton('Send')

    expect(await screen.findByRole('alert', { name: /daily limit.*at 11:00/ })).toBeOnTheScreen()
  })
})

describe('Save as ideas', () => {
  it('adds an idea card for each ticked idea', async () => {
    await renderIdeas(3)
    await user.press(screen.getByRole('checkbox', { name: /^Idea 2/ }))

    await pressButton('Save as ideas')

    expect([...getCards().values()]).toMatchObject([{ title: 'Idea 2', status: 'idea' }])
  })

  it('leaves no duplicate when the ideas are written later', async () => {
    const { api } = await renderIdeas(2)
    api.server.respondOnce('/generate', buildTopicsResponse([0, 1]))
    await pressButton('Select all')
    await pressButton('Save as ideas')

    await writeAllIdeas()

    expect([...getCards().values()].map(({ status }) => status)).toEqual(['scripted', 'scripted'])
  })
})

describe('Write AI cards', () => {
  it('says what it costs and what remains', async () => {
    await renderIdeas(4)
    await pressButton('Select all')

    await pressButton('Write 4 AI cards')

    expect(screen.getByText(/^This uses 4, so you’ll have 46 AI cards left/)).toBeOnTheScreen()
  })

  it('requests up to three topics at a time, including one that got no card', async () => {
    const { api } = await renderIdeas(4)
    api.server.respondOnce('/generate', buildTopicsResponse([0, 2]))
    api.server.respondOnce('/generate', buildTopicsResponse([0, 1]))

    await writeAllIdeas()

    expect(getRequestedTitles(api)).toEqual([
      ['Idea 1', 'Idea 2', 'Idea 3'],
      ['Idea 2', 'Idea 4'],
    ])
  })

  it('keeps the cards of the pending request after Stop, and sends no other', async () => {
    const { api } = await renderIdeas(4)
    const sendResponse = api.server.deferResponse('/generate', buildTopicsResponse([0, 1, 2]))
    await writeAllIdeas()

    await pressButton('Stop')
    await act(async () => sendResponse())

    expect(getCards().size).toBe(3)
  })

  it('repeats the interrupted request after a restart', async () => {
    const services = await renderIdeas(4)
    services.api.server.deferResponse('/generate')
    await writeAllIdeas()
    await restartApp(services)
    await openTab('Chat')

    await pressButton('Resume')

    const [request, repeatedRequest] = getGenerateRequests(services.api)
    expect(repeatedRequest).toEqual(request)
  })

  it('continues with the remaining ideas after Retry', async () => {
    const { api } = await renderIdeas(4)
    api.server.respondOnce('/generate', buildErrorResponse(503, 'model_unavailable'))
    await writeAllIdeas()

    await pressButton('Retry')

    expect(await screen.findByText('4 of 4 cards written')).toBeOnTheScreen()
  })

  it('opens the Paywall with the finished cards saved when the free quota ends', async () => {
    const { api } = await renderIdeas(4, {})
    api.server.respondOnce('/generate', buildTopicsResponse([0, 1, 2], buildQuota({ used: 3 })))

    await writeAllIdeas()

    expect(await findPaywall()).toBeOnTheScreen()
    expect(getCards().size).toBe(3)
  })

  it('stops at a reply without cards', async () => {
    const { api } = await renderIdeas(4)
    api.server.respondOnce('/generate', buildTopicsResponse([]))

    await writeAllIdeas()

    expect(api.generateCards).toHaveBeenCalledTimes(1)
  })

  it('ends by offering the Plan sheet', async () => {
    await renderIdeas(2)
    await writeAllIdeas()

    await pressButton('Plan 2 videos')

    expect(screen.getByRole('button', { name: 'Save plan' })).toBeOnTheScreen()
  })
})

describe('the ideas of a request whose response was lost', () => {
  async function renderLostRequest() {
    const { api } = await renderIdeas(5)
    api.server.disconnectOnce('/generate')
    await writeAllIdeas()
  }

  it('are checked together', async () => {
    await renderLostRequest()
    await pressButton('Clear')

    await user.press(screen.getByRole('checkbox', { name: /^Idea 2/ }))

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3)
  })

  it('are unchecked together', async () => {
    await renderLostRequest()

    await user.press(screen.getByRole('checkbox', { name: /^Idea 2/ }))

    expect(screen.getByRole('button', { name: 'Write 2 AI cards' })).toBeOnTheScreen()
  })

  it('are excluded from the minimum cost', async () => {
    await renderLostRequest()

    await pressButton('Write 5 AI cards')

    expect(
      screen.getByText(/^3 cards may already have been counted.*uses 2 to 5/),
    ).toBeOnTheScreen()
  })
})
