import type { Page } from '@playwright/test'

import type { VideoCard } from '@/domain/cards/card'
import { createSampleData } from '@dev/sampleData'
import { NOW } from '@test/clock'
import { buildCard } from '@test/factories'

import { openTab, pressButton } from './actions'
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

/** Returns scripted cards without dates, with the text of the sample data. */
export function createBacklog(cardCount: number): VideoCard[] {
  return createSampleData(NOW)
    .cards.slice(0, cardCount)
    .map(({ id, title, hook }) => buildCard({ id, title, hook }))
}

/** Opens the Plan sheet for every card in the Library. */
export async function openPlanSheet(page: Page): Promise<void> {
  await openTab(page, 'Library')
  await pressButton(page, 'Select')
  await pressButton(page, /^Select all/)
  await pressButton(page, 'Plan')
}
