import { test as baseTest, expect } from '@playwright/test'

import { separateClicks } from './separateClicks'

/** Playwright's `test`, which also fails on an error in the browser console. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors: string[] = []
    page.on('pageerror', (error) => errors.push(error.message))
    page.on('console', (message) => {
      // Chromium logs every 4xx and 5xx response, including those that the app handles.
      const isHttpStatusLog = message.text().startsWith('Failed to load resource')
      if (message.type() === 'error' && !isHttpStatusLog) errors.push(message.text())
    })
    // When PREVIEW_URL names a running Metro server, an edit must not reload the page mid-test.
    await page.routeWebSocket(/\/(hot|message)/, () => undefined)
    await separateClicks(page)

    await runTest(page)

    expect(errors).toEqual([])
  },
})

export { expect }
