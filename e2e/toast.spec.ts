import type { Page } from '@playwright/test'

import { expect, keepConfirmationsVisible, openTab, pressButton, test } from './support'
import { openChat, submitPrompt } from './support/chat'
import { openShootCard, SHOOT_CARD } from './support/shoot'
import { doubleTap } from './support/touch'

/** Each leads from Card detail to a screen whose controls are at the bottom. */
const ROUTES: Record<string, (page: Page) => Promise<void>> = {
  'the Teleprompter': (page) => pressButton(page, 'Teleprompter'),
  'the Camera': (page) => pressButton(page, 'Record'),
  'a short sheet': (page) => pressButton(page, 'More'),
  'a tall sheet': (page) => pressButton(page, /^Shoot on/),
  Chat: async (page) => {
    await pressButton(page, 'Back')
    await openTab(page, 'Chat')
  },
}

async function openHashtagEditor(page: Page) {
  await openShootCard(page)
  await keepConfirmationsVisible(page)
  await pressButton(page, /^Edit hashtags/)
}

function getHashtag(page: Page, index: number) {
  return page.getByRole('button', { name: `Remove ${SHOOT_CARD.hashtags[index]}` })
}

/** Returns the labels of the controls below the toast, except those that scroll with a screen. */
function listCoveredControls(page: Page) {
  return page.getByRole('button', { name: 'Undo' }).evaluate((undoButton) => {
    const { left, right, top, bottom } = undoButton.parentElement.getBoundingClientRect()
    const elements = [left, (left + right) / 2, right].flatMap((x) =>
      [top, (top + bottom) / 2, bottom].flatMap((y) => document.elementsFromPoint(x, y)),
    )
    const isInScrollView = (element) =>
      element !== null &&
      (getComputedStyle(element).overflowY === 'auto' || isInScrollView(element.parentElement))
    return elements
      .filter((element) => element.matches('button, textarea, [aria-checked], [role=slider]'))
      .filter((element) => element !== undoButton && !element.closest('[aria-hidden=true]'))
      .filter((element) => element.closest('[role=dialog]') || !isInScrollView(element))
      .map((element) => element.ariaLabel)
  })
}

test.use({ reducedMotion: 'reduce' })

for (const [name, openScreen] of Object.entries(ROUTES)) {
  test(`a toast covers no control of ${name}`, async ({ page }) => {
    await openHashtagEditor(page)
    await getHashtag(page, 0).click()

    await openScreen(page)

    await page
      .getByRole('button', { name: /^(Close|Templates)$/ })
      .last()
      .click({ trial: true })
    await expect.poll(() => listCoveredControls(page)).toEqual([])
  })
}

test('a toast does not cover the buttons of the last reply in Chat', async ({ page }) => {
  await openChat(page, { isSignedIn: true, messages: [] })
  await keepConfirmationsVisible(page)
  await submitPrompt(page)
  await pressButton(page, 'Save to library')
  await pressButton(page, 'Improve with AI')
  await submitPrompt(page, 'Make it shorter')

  await pressButton(page, 'Update card')

  const openButton = page.getByRole('button', { name: 'Open card' }).last()
  const undoBox = await page.getByRole('button', { name: 'Undo' }).boundingBox()
  await expect
    .poll(() => openButton.evaluate((button) => button.getBoundingClientRect().bottom))
    .toBeLessThan(undoBox.y)
})

test('a double tap on a hashtag removes only that one', async ({ page }) => {
  await openHashtagEditor(page)

  await doubleTap(getHashtag(page, 0))

  await expect(page.getByRole('alert')).toHaveText('Hashtag removed')
  await expect(getHashtag(page, 1)).toBeVisible()
})
