import { buildBrand, buildPreferences, buildPreview, buildReply } from '@test/factories'

import { captureScreen, openApp, pressButton, PRO_ENTITLEMENT } from '../support'
import { holdGenerationRequests, openChat, setFailureMode, submitPrompt } from '../support/chat'

const NEW_CHAT = { isSignedIn: true, messages: [] }

captureScreen('chat-empty', async (page) => {
  await openChat(page, { messages: [] })
  await page.getByText('What’s your next video?').waitFor()
})

captureScreen('chat-pending', async (page) => {
  await openChat(page, NEW_CHAT)
  await holdGenerationRequests(page)
  await submitPrompt(page)
  await page.getByText('Writing your card').waitFor()
})

captureScreen('chat-reply', async (page) => {
  await openChat(page, NEW_CHAT)
  await submitPrompt(page)
  await page.getByLabel('Save to library').waitFor()
})

captureScreen('chat-three-cards', async (page) => {
  await openChat(page, { ...NEW_CHAT, entitlement: PRO_ENTITLEMENT })
  await pressButton(page, '1 card · 30 s')
  await page.getByRole('radio', { name: '3 cards' }).click()
  await submitPrompt(page)
  await page.getByLabel('Save to library').first().click()
})

captureScreen('chat-quota-exhausted', async (page) => {
  await openChat(page, NEW_CHAT)
  await pressButton(page, '1 card · 30 s')
  await page.getByRole('radio', { name: '3 cards' }).click()
  await submitPrompt(page)
  await page.getByText('0 AI cards left').waitFor()
})

captureScreen('chat-history', async (page) => {
  await openChat(page)
  await page.getByLabel('Save to library').waitFor()
})

captureScreen('chat-preview', async (page) => {
  await openChat(page)
  await pressButton(page, 'Read all')
})

captureScreen('chat-options', async (page) => {
  await openChat(page, NEW_CHAT)
  await submitPrompt(page)
  await page.getByText('2 AI cards left').waitFor()
  await pressButton(page, '1 card · 30 s')
})

captureScreen('chat-new-chat', async (page) => {
  await openApp(page)
  await pressButton(page, 'New chat')
  await page.getByLabel('Help me fill the quiet hours').waitFor()
})

captureScreen('chat-template', async (page) => {
  await openChat(page, { messages: [] })
  await pressButton(page, 'Templates')
  await pressButton(page, /, Free,/)
  await pressButton(page, 'Write with AI')
  await page.getByLabel('Remove template').waitFor()
})

captureScreen('chat-longest-content', async (page) => {
  const preview = buildPreview({ title: 'Fringes '.repeat(15), hook: 'Cut it dry '.repeat(13) })
  await openChat(page, {
    brands: [
      buildBrand({ name: 'Studio Luna Colour and Balayage Specialists of the Old Harbour' }),
    ],
    cards: [],
    messages: [buildReply({ cards: [preview] })],
  })
  await page.getByRole('textbox', { name: 'Message' }).fill('A very long brief. '.repeat(212))
})

captureScreen('chat-ai-notice', async (page) => {
  await openChat(page, { messages: [], preferences: buildPreferences({ aiConsentAt: null }) })
  await submitPrompt(page)
})

captureScreen('chat-error', async (page) => {
  await openChat(page, NEW_CHAT)
  await setFailureMode(page, 'malformed_json')
  await submitPrompt(page)
  await page.getByRole('button', { name: 'Retry' }).waitFor()
})

captureScreen('chat-pro-rate-limit', async (page) => {
  await openChat(page, { isSignedIn: true, entitlement: PRO_ENTITLEMENT })
  await setFailureMode(page, 'rate_limited')
  await submitPrompt(page)
  await page.getByText('Try again at').waitFor()
})

captureScreen('chat-pro-renewal', async (page) => {
  await openChat(page, { ...NEW_CHAT, entitlement: PRO_ENTITLEMENT })
  await setFailureMode(page, 'quota_exhausted')
  await submitPrompt(page)
  await page.getByText('They reset on').waitFor()
})

captureScreen('chat-offline', async (page) => {
  await openChat(page, { fakes: { network: { isOnline: false } } })
  await page.getByText('No connection, AI unavailable').waitFor()
})

captureScreen('chat-locked', async (page) => {
  await openChat(page)
  await pressButton(page, /switch brand/)
  await page.getByRole('radio').last().click()
  await page.getByText('AI is locked for this brand').waitFor()
})

captureScreen('chat-report', async (page) => {
  await openChat(page, NEW_CHAT)
  await submitPrompt(page)
  await page.getByLabel('Report this reply').click()
})
