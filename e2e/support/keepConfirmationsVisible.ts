import type { Page } from '@playwright/test'

/** The durations of "Copied", of a short toast, and of a long toast or Undo. */
const CONFIRMATION_DURATIONS_MS = [2500, 3000, 5000]

/**
 * Ignores each later `setTimeout` with one of these durations, so that a confirmation cannot expire
 * before a slow machine has used it.
 */
export async function keepConfirmationsVisible(page: Page): Promise<void> {
  await page.evaluate((durationsMs) => {
    const startTimer = window.setTimeout
    window.setTimeout = (handler, delayMs, ...args) =>
      durationsMs.includes(delayMs) ? 0 : startTimer(handler, delayMs, ...args)
  }, CONFIRMATION_DURATIONS_MS)
}
