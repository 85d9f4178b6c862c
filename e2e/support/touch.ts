import type { Locator } from '@playwright/test'

const MOVE_COUNT = 12

/**
 * Drags a finger from the centre of `target` by `offset`, with one move per frame, and returns a
 * function that lifts it.
 */
export async function startTouchDrag(
  target: Locator,
  offset: { x: number; y: number },
): Promise<() => Promise<void>> {
  const centre = await findCentre(target)
  const session = await target.page().context().newCDPSession(target.page())

  for (let index = 0; index <= MOVE_COUNT; index += 1) {
    const x = centre.x + (offset.x * index) / MOVE_COUNT
    const y = centre.y + (offset.y * index) / MOVE_COUNT
    const type = index === 0 ? 'touchStart' : 'touchMove'
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] })
    await target.page().evaluate(() => new Promise(requestAnimationFrame))
  }

  return async () => {
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
  }
}

export async function dragByTouch(
  target: Locator,
  offset: { x: number; y: number },
): Promise<void> {
  const endTouch = await startTouchDrag(target, offset)
  await endTouch()
}

/** Playwright's `dragTo` waits with the button down, which can become a long press. */
export async function dragByMouse(
  target: Locator,
  offset: { x: number; y: number },
): Promise<void> {
  const centre = await findCentre(target)
  const { mouse } = target.page()

  await mouse.move(centre.x, centre.y)
  await mouse.down()
  await mouse.move(centre.x + offset.x, centre.y + offset.y, { steps: MOVE_COUNT })
  await mouse.up()
}

/** Taps the centre of `target` twice, 150 ms apart by the touches' timestamps. */
export async function doubleTap(target: Locator): Promise<void> {
  const touchPoints = [await findCentre(target)]
  const session = await target.page().context().newCDPSession(target.page())
  const startSec = Date.now() / 1000

  for (const timestamp of [startSec, startSec + 0.15]) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints, timestamp })
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp })
    await target.page().evaluate(() => new Promise(requestAnimationFrame))
  }
}

async function findCentre(target: Locator): Promise<{ x: number; y: number }> {
  await target.scrollIntoViewIfNeeded()
  // A trial action waits until `target` has stopped moving. By default, each of its retries scrolls
  // `target` to another alignment, which would make the position depend on the retry count.
  await target.tap({ trial: true, scroll: 'none' })
  const box = await target.boundingBox()
  if (box === null) throw new Error('target has no bounding box')
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 }
}
