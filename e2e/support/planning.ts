import type { Page } from '@playwright/test'

import { NOW } from '@test/clock'

import { openApp, type AppOptions } from './openApp'

/** Opens the app with a clock that starts at `NOW`, so that dates do not depend on the day of the run. */
export async function openAppAtFixedTime(page: Page, options?: AppOptions): Promise<void> {
  await page.clock.install({ time: NOW })
  await openApp(page, options)
}

/** Selects a day in the visible month grid by its date, such as "12 January". */
export async function selectDay(page: Page, date: string): Promise<void> {
  await page.getByRole('radio', { name: `day ${date}` }).click()
}
