import type { Page } from '@playwright/test'

import { buildFakeVideo } from '@dev/fakes/clipFiles'
import { buildBrand, buildCard, buildClip } from '@test/factories'

import {
  captureScreen,
  expect,
  keepConfirmationsVisible,
  openApp,
  openTab,
  pressButton,
  type AppOptions,
} from '../support'
import { dragByTouch, startTouchDrag } from '../support/touch'

async function openLibrary(page: Page, options?: AppOptions) {
  await openApp(page, options)
  await openTab(page, 'Library')
  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible()
}

function getFirstRow(page: Page) {
  return page.getByRole('button', { name: /, (Idea|Scripted|Scheduled|Shot|Published)/ }).first()
}

captureScreen('library-empty', (page) => openLibrary(page, { cards: [], clips: [] }))

captureScreen('library-list', async (page) => {
  await openLibrary(page)
  await expect(getFirstRow(page)).toBeVisible()
})

captureScreen('library-filter-sheet', async (page) => {
  await openLibrary(page)
  await pressButton(page, 'Filters')
  await page.getByRole('radio', { name: 'Has a date' }).click()
})

captureScreen('library-filtered', async (page) => {
  await openLibrary(page)
  await pressButton(page, 'Filters')
  await page.getByRole('dialog').getByRole('radio', { name: 'Published' }).click()
  await page.getByRole('radio', { name: 'Studio Luna' }).click()
  await pressButton(page, /^Show \d+ card/)
  await expect(getFirstRow(page)).toHaveAccessibleName(/, Published/)
})

captureScreen('library-no-matches', async (page) => {
  await openLibrary(page)
  await page.getByRole('searchbox').fill('wedding updo')
  await expect(page.getByText('No matches')).toBeVisible()
})

captureScreen('library-only-archived', (page) =>
  openLibrary(page, { brands: [buildBrand()], cards: [buildCard({ status: 'archived' })] }),
)

captureScreen('library-swipe-favourite', async (page) => {
  await openLibrary(page)
  await startTouchDrag(getFirstRow(page), { x: 130, y: 0 })
})

captureScreen('library-swipe-delete', async (page) => {
  await openLibrary(page)
  await startTouchDrag(getFirstRow(page), { x: -130, y: 0 })
})

captureScreen('library-undo', async (page) => {
  await openLibrary(page)
  await keepConfirmationsVisible(page)
  await dragByTouch(getFirstRow(page), { x: -155, y: 0 })
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible()
})

captureScreen('library-unsaved-take', async (page) => {
  const card = buildCard()
  const clips = [buildClip(card.id, { state: 'kept' })]
  const fakes = {
    clipFiles: { files: clips.map(buildFakeVideo) },
    mediaLibrary: { shouldFail: true },
  }
  await openLibrary(page, { brands: [buildBrand()], cards: [card], clips, fakes })
  await dragByTouch(getFirstRow(page), { x: -155, y: 0 })
  await expect(page.getByRole('dialog')).toBeVisible()
})

async function selectAll(page: Page, options?: AppOptions) {
  await openLibrary(page, options)
  await pressButton(page, 'Select')
  await pressButton(page, /^Select all/)
}

captureScreen('library-selection', async (page) => {
  await openLibrary(page)
  await pressButton(page, 'Select')
  for (const index of [0, 1, 2]) await page.getByRole('checkbox', { name: /, / }).nth(index).click()
})

captureScreen('library-selection-empty', async (page) => {
  await openLibrary(page)
  await pressButton(page, 'Select')
})

captureScreen('library-selection-status', async (page) => {
  await selectAll(page)
  await pressButton(page, 'Status')
})

captureScreen('library-selection-export', async (page) => {
  await selectAll(page)
  await pressButton(page, 'Export')
})

captureScreen('library-selection-over-limit', async (page) => {
  const cards = Array.from({ length: 101 }, () => buildCard())
  await selectAll(page, { brands: [buildBrand()], cards, clips: [] })
  await pressButton(page, 'Export')
})

captureScreen('library-undo-above-sheet', async (page) => {
  await openLibrary(page)
  await keepConfirmationsVisible(page)
  await dragByTouch(getFirstRow(page), { x: -155, y: 0 })
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible()
  await pressButton(page, 'Filters')
})
