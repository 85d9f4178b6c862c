import type { Page } from '@playwright/test'

import { buildBrand, buildCard, buildSteps } from '@test/factories'

import { expect, keepConfirmationsVisible, openApp, openTab, pressButton, test } from './support'
import { dragByMouse, dragByTouch } from './support/touch'

const card = buildCard({
  title: 'Box dye',
  script: 'Rinse well',
  steps: buildSteps(['Before shot', 'Foils', 'After shot']),
  createdAt: '2027-01-02T09:00:00.000Z',
})
const olderCard = buildCard({ title: 'Salon tour', createdAt: '2027-01-01T09:00:00.000Z' })

function getRow(page: Page, title: string) {
  return page.getByRole('button', { name: `${title},` })
}

function getInput(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true })
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { brands: [buildBrand()], cards: [card, olderCard], clips: [], messages: [] })
  await openTab(page, 'Library')
})

test.describe('Library', () => {
  test('a swipe to the right marks a favourite', async ({ page }) => {
    await dragByTouch(getRow(page, 'Box dye'), { x: 140, y: 0 })

    await expect(getRow(page, 'Box dye')).toHaveAccessibleName(/Favourite$/)
  })

  test('releasing a swipe does not open the card', async ({ page }) => {
    const row = getRow(page, 'Box dye')

    await dragByMouse(row, { x: 140, y: 0 })

    await expect(row).toHaveAccessibleName(/Favourite$/)
    await expect(getInput(page, 'Title')).toBeHidden()
  })

  test('a swipe to the left deletes only that card', async ({ page }) => {
    await dragByTouch(getRow(page, 'Box dye'), { x: -180, y: 0 })

    await expect(getRow(page, 'Box dye')).toBeHidden()
    await expect(getRow(page, 'Salon tour')).toBeInViewport({ ratio: 1 })
  })

  test('Undo returns a swiped card to its position', async ({ page }) => {
    await keepConfirmationsVisible(page)
    await dragByTouch(getRow(page, 'Box dye'), { x: -180, y: 0 })

    await pressButton(page, 'Undo')

    await expect(getRow(page, 'Box dye')).toBeInViewport({ ratio: 1 })
  })
})

test.describe('Card detail', () => {
  test.beforeEach(async ({ page }) => {
    await getRow(page, 'Box dye').click()
  })

  test('dragging a step by its handle reorders it', async ({ page }) => {
    await dragByTouch(page.getByLabel('Reorder step 1'), { x: 0, y: 120 })

    await expect(getInput(page, 'Step 3')).toHaveValue('Before shot')
  })

  test('return in a step focuses a new step below it', async ({ page }) => {
    await getInput(page, 'Step 1').press('Enter')

    await expect(getInput(page, 'Step 2')).toBeFocused()
    await expect(getInput(page, 'Step 2')).toHaveValue('')
  })

  for (const [name, expectedText] of [
    ['Script', 'Rinse really well'],
    ['Step 1', 'Before really shot'],
  ] as const) {
    test(`the cursor keeps its position when typing in the middle of ${name}`, async ({ page }) => {
      const input = getInput(page, name)
      await input.click()
      await input.press('End')
      await input.press('Control+ArrowLeft')

      await page.keyboard.type('really ')

      await expect(input).toHaveValue(expectedText)
    })
  }

  test('an edit survives an immediate reload', async ({ page }) => {
    await getInput(page, 'Caption').fill('Book today')

    await page.reload()
    await openTab(page, 'Library')
    await getRow(page, 'Box dye').click()

    await expect(getInput(page, 'Caption')).toHaveValue('Book today')
  })
})
