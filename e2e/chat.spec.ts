import type { Route } from '@playwright/test'
import { addMinutes } from 'date-fns/addMinutes'

import { buildBrand, buildCard, buildMessage, buildReply } from '@test/factories'

import { expect, openApp, openTab, pressButton, PRO_ENTITLEMENT, test } from './support'
import { openChat, setFailureMode, submitPrompt } from './support/chat'

const MESSAGE_COUNT = 10_000
const LATEST_TEXT = `Idea ${MESSAGE_COUNT}`

function buildLongConversation() {
  return Array.from({ length: MESSAGE_COUNT }, (_, index) => {
    const createdAt = addMinutes(new Date(), index - MESSAGE_COUNT).toISOString()
    const fields = { text: `Idea ${index + 1}`, cards: [], createdAt }
    return index % 2 === 0 ? buildMessage(fields) : buildReply(fields)
  })
}

test('New chat focuses the input', async ({ page }) => {
  await openApp(page)

  await pressButton(page, 'New chat')

  await expect(page.getByRole('textbox', { name: 'Message' })).toBeFocused()
})

test('the Chat opens at the start of the latest reply when it is taller than the list', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 })

  await openChat(page)

  await expect(page.getByText('This one opens with a surprise')).toBeInViewport({ ratio: 1 })
})

test('a prompt that fails shows its Retry in a short window', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 })
  await openChat(page, { isSignedIn: true, entitlement: PRO_ENTITLEMENT })
  await setFailureMode(page, 'rate_limited')

  await submitPrompt(page)

  await expect(page.getByRole('button', { name: 'Retry' })).toBeInViewport({ ratio: 1 })
})

test('the model receives the current text of an edited card', async ({ page }) => {
  const card = buildCard()
  const editedCaption = 'Rinse with cold water for ten seconds.'
  await openApp(page, { isSignedIn: true, brands: [buildBrand()], cards: [card], messages: [] })
  await openTab(page, 'Library')
  await page.getByRole('button', { name: card.title }).first().click()
  await page.getByRole('textbox', { name: 'Caption' }).fill(editedCaption)
  await pressButton(page, 'Improve with AI')

  await submitPrompt(page, 'Give it a stronger hook')

  // The fake model changes the hook, and copies the other fields from its request.
  await pressButton(page, new RegExp(`^${card.title}, from`))
  await expect(page.getByRole('dialog').getByText(editedCaption)).toBeVisible()
})

test.describe('a chat with 10,000 messages', () => {
  test.beforeEach(async ({ page }) => {
    await openChat(page, { isSignedIn: true, messages: buildLongConversation() })
    await expect(page.getByText(LATEST_TEXT)).toBeInViewport()
  })

  test('keeps the latest message visible when the input grows', async ({ page }) => {
    await page.getByRole('textbox', { name: 'Message' }).fill('One\nTwo\nThree\nFour\nFive')

    await expect(page.getByText(LATEST_TEXT)).toBeInViewport({ ratio: 1 })
  })

  test('scrolls to the reply when a prompt is sent from older messages', async ({ page }) => {
    await page.getByText(LATEST_TEXT).hover()
    await page.mouse.wheel(0, -5000)
    await expect(page.getByText(LATEST_TEXT)).not.toBeInViewport()

    await submitPrompt(page)

    await expect(page.getByRole('button', { name: 'Save to library' })).toBeInViewport({ ratio: 1 })
  })

  test('shows a reply that arrived while another tab was open', async ({ page }) => {
    const pendingRoutes: Route[] = []
    await page.route('**/generate', (route) => pendingRoutes.push(route))
    await submitPrompt(page)
    await openTab(page, 'Home')
    await expect.poll(() => pendingRoutes.length).toBe(1)
    await pendingRoutes[0]?.continue()
    await expect(page.getByText('2 of 3 AI cards left this month')).toBeVisible()

    await openTab(page, 'Chat')

    await expect(page.getByRole('button', { name: 'Save to library' })).toBeInViewport({ ratio: 1 })
  })
})
