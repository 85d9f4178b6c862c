import { buildScheduledCard } from '@test/factories'

import { expect, openTab, pressButton, test } from './support'
import { createBacklog, openAppAtFixedTime, openPlanSheet, selectDay } from './support/planning'
import { dragByMouse, dragByTouch, startTouchDrag } from './support/touch'

test('a swipe to the left on the grid shows the next month', async ({ page }) => {
  await openAppAtFixedTime(page)
  await openTab(page, 'Calendar')
  const sunday = page.getByRole('radio', { name: 'Sunday 17 January' })

  await dragByMouse(sunday, { x: -250, y: 0 })

  await expect(page.getByRole('heading', { name: 'February 2027' })).toBeVisible()
})

test('dragging a card in the Plan sheet changes its posting date', async ({ page }) => {
  await openAppAtFixedTime(page, { cards: createBacklog(2), clips: [] })
  await openPlanSheet(page)

  await dragByTouch(page.getByLabel('Reorder Why your colour fades'), { x: 0, y: 70 })

  await expect(page.getByRole('dialog')).toContainText('Box dye to balayagePost Mon 11 Jan')
})

test('dragging a card to the edge of the Plan sheet scrolls its list', async ({ page }) => {
  await openAppAtFixedTime(page, { cards: createBacklog(12), clips: [] })
  await openPlanSheet(page)
  await pressButton(page, /^9 more/)

  await startTouchDrag(page.getByLabel('Reorder Why your colour fades'), { x: 0, y: 240 })

  await expect(page.getByText('Post Fri 5 Feb')).toBeInViewport()
})

test.describe('in a window that is 320 pt wide', () => {
  test.use({ viewport: { width: 320, height: 568 } })

  test('a day of the Calendar is at least 44 pt wide', async ({ page }) => {
    await openAppAtFixedTime(page)
    await openTab(page, 'Calendar')

    const box = await page.getByRole('radio', { name: 'Tuesday 12 January' }).boundingBox()

    expect(box?.width).toBeGreaterThanOrEqual(44)
  })

  test('selecting a day scrolls its agenda above the tab bar', async ({ page }) => {
    await openAppAtFixedTime(page)
    await openTab(page, 'Calendar')
    const tabBox = await page.getByRole('tab', { name: 'Calendar' }).boundingBox()

    await page.getByRole('radio', { name: 'Tuesday 12 January' }).click({ scroll: 'none' })

    const shootButton = page.getByRole('button', { name: 'Shoot all' })
    await expect
      .poll(() => shootButton.evaluate((button) => button.getBoundingClientRect().top))
      .toBeLessThan(tabBox.y)
  })

  test('a posting day is at least 44 pt wide', async ({ page }) => {
    await openAppAtFixedTime(page, { cards: createBacklog(2), clips: [] })
    await openPlanSheet(page)

    const box = await page.getByRole('checkbox', { name: 'Monday' }).boundingBox()

    expect(box?.width).toBeGreaterThanOrEqual(44)
  })
})

test.describe('in a time zone behind UTC', () => {
  test.use({ timezoneId: 'America/Los_Angeles' })

  test('the Calendar lists a late shoot on its local day', async ({ page }) => {
    const card = buildScheduledCard('2027-01-31T23:30-08:00')
    await openAppAtFixedTime(page, { cards: [card], clips: [] })
    await openTab(page, 'Calendar')

    await selectDay(page, '31 January')

    await expect(page.getByText('Shoot at 23:30')).toBeVisible()
    await expect(page.getByRole('radio', { name: '31 January, 1 to shoot' })).toBeChecked()
  })
})
