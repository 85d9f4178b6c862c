import { fireEvent, screen } from '@testing-library/react-native'

import type { VideoCard } from '@/domain/cards/card'
import { useBrandStore } from '@/store/state/brandStore'
import { getCards } from '@/store/state/cardStore'
import { SYNC_DELAY_MS } from '@/store/sync/debouncedSync'
import { BRAND_ID, buildBrand, buildCard, buildSecondBrand, toTimestamp } from '@test/factories'
import { advanceTime, openTab, pressButton, pressRadio, renderApp, user } from '@test/renderApp'

const FIRST_CARD = buildCard({ title: 'Box dye', createdAt: '2027-01-05T09:00:00.000Z' })
const SECOND_CARD = buildCard({ title: 'Fringe mistakes' })

async function renderSheet(cards: VideoCard[], brands = [buildBrand()]) {
  const services = await renderApp({ brands, cards })
  await openTab('Library')
  await pressButton('Select')
  await pressButton(/^Select all/)
  await pressButton('Plan')
  return services
}

function getStoredCards(...cards: VideoCard[]) {
  return cards.map((card) => getCards().get(card.id))
}

async function toggleWeekday(name: string) {
  await user.press(screen.getByRole('checkbox', { name }))
}

describe('PlanSheet', () => {
  it('shows each card’s posting date before saving', async () => {
    await renderSheet([FIRST_CARD, SECOND_CARD])

    await toggleWeekday('Monday')

    expect(screen.getByText('Post Wed 13 Jan')).toBeOnTheScreen()
    expect(screen.getByText('Post Fri 15 Jan')).toBeOnTheScreen()
  })

  it('schedules one reminder for the shoot and one for each post', async () => {
    const { notifications } = await renderSheet([FIRST_CARD, SECOND_CARD])

    await pressButton('Save plan')
    await advanceTime(SYNC_DELAY_MS)

    expect(notifications.getReminders().map(({ title }) => title)).toEqual([
      'Shoot 2 videos',
      'Post “Box dye”',
      'Post “Fringe mistakes”',
    ])
  })

  it('starts posting after the chosen shoot date', async () => {
    await renderSheet([FIRST_CARD, SECOND_CARD])

    await pressButton(/^Shoot on/)
    await pressRadio('Friday 22 January')
    await pressButton('Save')

    expect(screen.getByText('Post Mon 25 Jan')).toBeOnTheScreen()
  })

  it('starts posting on the chosen day', async () => {
    await renderSheet([FIRST_CARD, SECOND_CARD])

    await pressButton('Starting, After the shoot')
    await pressRadio('Friday 29 January')

    expect(screen.getByText('Post Mon 1 Feb')).toBeOnTheScreen()
  })

  it('has no reorder handle for one card', async () => {
    await renderSheet([FIRST_CARD, { ...SECOND_CARD, status: 'published' }])

    expect(screen.getByText('Post Mon 11 Jan')).toBeOnTheScreen()
    expect(screen.queryByLabelText('Reorder Box dye')).not.toBeOnTheScreen()
  })

  it('films and posts in the changed order', async () => {
    await renderSheet([FIRST_CARD, SECOND_CARD])

    fireEvent(screen.getByLabelText('Reorder Fringe mistakes'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' },
    })
    await pressButton('Save plan')

    expect(getStoredCards(SECOND_CARD, FIRST_CARD)).toMatchObject([
      { shootOrder: 0, postAt: toTimestamp('2027-01-11T18:00') },
      { shootOrder: 1, postAt: toTimestamp('2027-01-13T18:00') },
    ])
  })

  it.each([
    ['Skip the shoot', { scheduledAt: null, postAt: toTimestamp('2027-01-11T18:00') }],
    ['Skip posting days', { scheduledAt: toTimestamp('2027-01-10T10:00'), postAt: null }],
  ])('saves only the other date after "%s"', async (buttonName, expected) => {
    await renderSheet([FIRST_CARD, SECOND_CARD])

    await pressButton(buttonName)
    await pressButton('Save plan')

    expect(getStoredCards(FIRST_CARD)).toMatchObject([expected])
  })

  it('stores the weekdays and the time on the brand', async () => {
    await renderSheet([FIRST_CARD, SECOND_CARD])
    await toggleWeekday('Monday')
    await pressButton('Time, 18:00')
    await pressRadio('Hour 07')
    await pressButton('Done')

    await pressButton('Save plan')

    expect(useBrandStore.getState().get(BRAND_ID)?.postingSchedule).toEqual({
      weekdays: [3, 5],
      hours: 7,
      minutes: 0,
    })
  })

  it('plans each brand with its own posting schedule', async () => {
    const bakery = buildSecondBrand({ postingSchedule: { weekdays: [6], hours: 8, minutes: 0 } })
    const bakeryCard = buildCard({ brandId: bakery.id })
    await renderSheet([FIRST_CARD, bakeryCard], [buildBrand(), bakery])

    await pressButton('Next brand')
    await pressButton('Save plan')

    expect(getStoredCards(FIRST_CARD, bakeryCard)).toMatchObject([
      { postAt: toTimestamp('2027-01-11T18:00') },
      { postAt: toTimestamp('2027-01-16T08:00') },
    ])
  })

  it('says that a published card is skipped', async () => {
    await renderSheet([FIRST_CARD, buildCard({ status: 'published' })])

    expect(screen.getByText('1 published or archived card skipped')).toBeOnTheScreen()
  })

  it('has nothing to save when every card is published', async () => {
    await renderSheet([buildCard({ status: 'published' }), buildCard({ status: 'published' })])

    expect(screen.getByRole('heading', { name: 'Nothing to plan' })).toBeOnTheScreen()
  })

  it('is reverted by one Undo', async () => {
    await renderSheet([FIRST_CARD, SECOND_CARD])
    await pressButton('Save plan')

    await pressButton('Undo')

    expect(getStoredCards(FIRST_CARD, SECOND_CARD)).toEqual([FIRST_CARD, SECOND_CARD])
  })
})
