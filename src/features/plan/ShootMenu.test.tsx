import { screen } from '@testing-library/react-native'
import { addDays } from 'date-fns/addDays'

import { groupShoots } from '@/domain/planning/shoots'
import { useCardStore } from '@/store/state/cardStore'
import { listRecords } from '@/store/state/records'
import { buildScheduledCard, toTimestamp } from '@test/factories'
import { openTab, pressButton, pressRadio, renderApp, user } from '@test/renderApp'

const SHOOT_TIME = '2027-01-11T10:00'

/** A shoot on Monday, with a post on each Wednesday from 13 January. */
const CARDS = Array.from({ length: 12 }, (_, index) =>
  buildScheduledCard(SHOOT_TIME, {
    shootOrder: index,
    reminderOffsetMin: index === 0 ? 1440 : 60,
    postAt: addDays(new Date('2027-01-13T18:00'), index * 7).toISOString(),
  }),
)

async function openShootMenu() {
  await openTab('Calendar')
  await pressRadio(/^Monday 11 January/)
  await pressButton('More: shoot at 10:00')
}

async function selectThursdayForShoot() {
  await openShootMenu()
  await pressButton('Move shoot')
  await pressRadio(/^Thursday 14 January/)
}

async function moveShootToThursday() {
  await selectThursdayForShoot()
  await pressButton('Save')
}

describe('Move shoot', () => {
  it('moves twelve cards in at most six taps', async () => {
    await renderApp({ cards: CARDS })
    const press = jest.spyOn(user, 'press')

    await moveShootToThursday()

    expect(screen.getByRole('radio', { name: 'Thursday 14 January, 12 to shoot' })).toBeChecked()
    expect(press.mock.calls.length).toBeLessThanOrEqual(6)
  })

  it('keeps the order and each card’s reminder', async () => {
    await renderApp({ cards: CARDS })

    await moveShootToThursday()

    expect(groupShoots(listRecords(useCardStore))).toMatchObject([
      { cards: CARDS.map(({ id, reminderOffsetMin }) => ({ id, reminderOffsetMin })) },
    ])
  })

  it('is one store update', async () => {
    await renderApp({ cards: CARDS })
    const listener = jest.fn()
    const unsubscribe = useCardStore.subscribe(listener)

    await moveShootToThursday()
    unsubscribe()

    expect(listener).toHaveBeenCalledTimes(1)
  })

  it('moves the posting dates that it passes', async () => {
    await renderApp({ cards: CARDS.slice(0, 1) })

    await moveShootToThursday()

    expect(listRecords(useCardStore)).toMatchObject([{ postAt: toTimestamp('2027-01-20T18:00') }])
  })

  it('keeps the posting dates when the offer is declined', async () => {
    await renderApp({ cards: CARDS.slice(0, 1) })
    await selectThursdayForShoot()

    await user.press(screen.getByRole('checkbox', { name: /^Move 1 posting date too/ }))
    await pressButton('Save')

    expect(listRecords(useCardStore)).toMatchObject([{ postAt: toTimestamp('2027-01-13T18:00') }])
  })

  it('leaves a fully filmed card on its date', async () => {
    await renderApp({
      cards: [...CARDS.slice(0, 1), buildScheduledCard(SHOOT_TIME, { status: 'shot' })],
    })

    await moveShootToThursday()

    expect(screen.getByRole('radio', { name: 'Monday 11 January, 1 shot' })).toBeOnTheScreen()
  })

  it('is reverted by one Undo', async () => {
    await renderApp({ cards: CARDS })
    await moveShootToThursday()

    await pressButton('Undo')

    expect(groupShoots(listRecords(useCardStore))).toMatchObject([{ cards: CARDS }])
  })
})

describe('Plan order and posting', () => {
  it('keeps each card’s reminder', async () => {
    await renderApp({ cards: CARDS.slice(0, 2) })
    await openShootMenu()

    await pressButton('Plan order and posting')
    await pressButton('Save plan')

    expect(groupShoots(listRecords(useCardStore))).toMatchObject([
      { cards: [{ reminderOffsetMin: 1440 }, { reminderOffsetMin: 60 }] },
    ])
  })
})
