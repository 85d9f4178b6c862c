import type { Page } from '@playwright/test'

import { createSampleData } from '@dev/sampleData'
import { NOW } from '@test/clock'
import {
  buildBrand,
  buildCard,
  buildProEntitlement,
  buildScheduledCard,
  buildSecondBrand,
} from '@test/factories'

import { captureScreen, expect, keepConfirmationsVisible, pressButton } from '../support'
import { openAppAtFixedTime } from '../support/planning'

const CARD_ID = '00000000-0000-4000-8000-0000000000a1'

async function waitForText(page: Page, text: string | RegExp) {
  await expect(page.getByText(text).first()).toBeVisible()
}

captureScreen('home-next-video', async (page) => {
  await openAppAtFixedTime(page)
  await waitForText(page, /Next video/)
})

captureScreen('home-sections', async (page) => {
  await openAppAtFixedTime(page)
  await page
    .getByRole('heading', { name: 'Overdue' })
    .evaluate((heading) => heading.scrollIntoView())
})

captureScreen('home-due-posts', async (page) => {
  const cards = [
    buildCard({ id: CARD_ID, postAt: NOW.toISOString() }),
    buildCard({ status: 'shot', postAt: '2027-01-07T17:00:00.000Z' }),
    buildScheduledCard('2027-01-07T16:30', { brandId: buildSecondBrand().id }),
  ]
  const brands = [buildBrand(), buildSecondBrand()]
  await openAppAtFixedTime(page, { brands, cards, clips: [], messages: [] })
  await waitForText(page, /Post today/)
})

captureScreen('home-first-video', async (page) => {
  await openAppAtFixedTime(page, { cards: [], clips: [] })
  await waitForText(page, 'Plan your first video')
})

captureScreen('home-caught-up', async (page) => {
  await openAppAtFixedTime(page, {
    brands: [buildBrand()],
    messages: [],
    cards: [buildCard({ id: CARD_ID, status: 'shot' })],
    clips: [],
  })
  await waitForText(page, 'You’re all caught up')
})

captureScreen('home-script-without-date', async (page) => {
  await openAppAtFixedTime(page, { cards: [buildCard({ id: CARD_ID })], clips: [] })
  await waitForText(page, 'Shoot now')
})

captureScreen('home-backlog', async (page) => {
  const cards = createSampleData(NOW).cards.filter(({ status }) =>
    ['idea', 'scripted'].includes(status),
  )
  await openAppAtFixedTime(page, { cards, clips: [] })
  await expect(page.getByRole('heading', { name: 'No date yet' })).toBeVisible()
})

captureScreen('home-due-without-script', async (page) => {
  const scheduledAt = NOW.toISOString()
  const card = buildCard({ id: CARD_ID, status: 'scheduled', scheduledAt, hook: '', script: '' })
  await openAppAtFixedTime(page, { cards: [card], clips: [] })
  await waitForText(page, /Due now/)
})

captureScreen('home-idea', async (page) => {
  const card = buildCard({ id: CARD_ID, status: 'idea', hook: '', script: '', steps: [] })
  await openAppAtFixedTime(page, { cards: [card], clips: [] })
  await waitForText(page, 'Write script')
})

captureScreen('home-overdue-long-text', async (page) => {
  const card = buildScheduledCard('2026-12-30T16:30', {
    id: CARD_ID,
    title: 'Everything that we wish every client knew before their very first balayage appointment',
    hook: 'If you have ever left a salon with the perfect colour and watched it turn brassy within a fortnight, these three habits are the reason why.',
  })
  await openAppAtFixedTime(page, { cards: [card], clips: [], entitlement: buildProEntitlement() })
  await waitForText(page, /Overdue ·/)
})

captureScreen('home-rescheduled', async (page) => {
  const card = buildScheduledCard('2027-01-07T16:30', { id: CARD_ID })
  await openAppAtFixedTime(page, { cards: [card], clips: [] })
  await keepConfirmationsVisible(page)
  await pressButton(page, /Move to tomorrow/)
  await waitForText(page, /Moved to tomorrow/)
})
