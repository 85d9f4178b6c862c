import type { Page } from '@playwright/test'

import type { VideoCard } from '@/domain/cards/card'
import { buildBrand, buildCard } from '@test/factories'

import { captureScreen, openApp, openTab, pressButton, PRO_ENTITLEMENT } from '../support'
import { holdGenerationRequests, openChat, setFailureMode } from '../support/chat'

const PRO_CHAT = {
  isSignedIn: true,
  entitlement: PRO_ENTITLEMENT,
  brands: [buildBrand()],
  cards: [],
  clips: [],
  messages: [],
}

async function openCard(page: Page, overrides: Partial<VideoCard> = {}) {
  const card = buildCard({
    script:
      'Hot water lifts the cuticle, and the colour you paid for goes down the drain. Here is what I tell every client. Wait two days before the first wash. Then finish with a cool rinse.',
    spareHooks: ['Still rinsing with hot water?', 'Three habits fade your colour in a week.'],
    ...overrides,
  })
  await openApp(page, { ...PRO_CHAT, cards: [card] })
  await openTab(page, 'Library')
  await page.getByRole('button', { name: card.title }).first().click()
}

async function requestIdeas(page: Page) {
  await openChat(page, PRO_CHAT)
  await pressButton(page, 'Ideas')
  await pressButton(page, 'Send')
  await pressButton(page, 'Select all')
}

async function startWriting(page: Page) {
  await pressButton(page, 'Write 12 AI cards')
  await pressButton(page, 'Start writing')
}

captureScreen('card-spare-hooks', async (page) => {
  await openCard(page)
  await pressButton(page, '2 other hooks')
})

captureScreen('chat-revision', async (page) => {
  await openCard(page)
  await pressButton(page, 'Improve with AI')
  await pressButton(page, 'Shorter')
  await pressButton(page, 'Send')
  await page.getByLabel('Update card').waitFor()
})

captureScreen('chat-written-idea', async (page) => {
  await openCard(page, {
    status: 'idea',
    hook: '',
    script: '',
    caption: '',
    steps: [],
    hashtags: [],
  })
  await pressButton(page, 'Write with AI')
  await pressButton(page, 'Send')
  await page.getByLabel('Update card').waitFor()
})

captureScreen('chat-card-too-long', async (page) => {
  await openCard(page, { script: 'Rinse cool. '.repeat(200) })
  await pressButton(page, 'Improve with AI')
  await page.getByText('so shorten it first').waitFor()
})

captureScreen('chat-ideas-theme', async (page) => {
  await openChat(page, PRO_CHAT)
  await pressButton(page, 'Ideas')
})

captureScreen('chat-ideas', async (page) => {
  await requestIdeas(page)
  await page.getByRole('checkbox').nth(2).click()
})

captureScreen('chat-ideas-cost', async (page) => {
  await requestIdeas(page)
  await pressButton(page, 'Write 12 AI cards')
})

captureScreen('chat-batch-running', async (page) => {
  await requestIdeas(page)
  await holdGenerationRequests(page)
  await startWriting(page)
  await page.getByLabel('Stop').waitFor()
})

captureScreen('chat-batch-failed', async (page) => {
  await requestIdeas(page)
  await setFailureMode(page, 'server_error')
  await startWriting(page)
  await page.getByLabel('Resume').waitFor()
})

captureScreen('chat-batch-complete', async (page) => {
  await requestIdeas(page)
  await startWriting(page)
  await page.getByLabel('Plan 12 videos').waitFor()
})
