import { act, screen } from '@testing-library/react-native'

import type { VideoCard } from '@/domain/cards/card'
import { getPostUrl } from '@/domain/deepLinks'
import type { StoredData } from '@/store/storage/readStoredData'
import { SYNC_DELAY_MS } from '@/store/sync/debouncedSync'
import { buildBrand, buildCard, buildClip, buildScheduledCard, toTimestamp } from '@test/factories'
import { createFakeServices } from '@test/fakes/services'
import { advanceTime, navigateTo, pressButton, pressRadio, renderApp } from '@test/renderApp'

const PLANNED_CARD = buildCard({ status: 'shot', postAt: toTimestamp('2027-01-13T18:00') })
const PUBLISHED_CARD = buildCard({
  status: 'published',
  publishedAt: toTimestamp('2027-01-08T18:00'),
})

async function renderCard(card: VideoCard, data: Partial<StoredData> = {}) {
  const services = createFakeServices()
  services.permissions.store.setState({ notifications: 'granted' })
  await renderApp({ cards: [card], ...data }, services)
  await navigateTo('CardDetail', { cardId: card.id })
  return services
}

async function savePostingDay(dayLabel: string) {
  await pressButton(/^Post on/)
  await pressRadio(dayLabel)
  await pressButton('Save')
  await advanceTime(SYNC_DELAY_MS)
}

describe('a posting date', () => {
  it('schedules a reminder', async () => {
    const { notifications } = await renderCard(buildCard())

    await savePostingDay('Friday 15 January')

    expect(notifications.getReminders()).toMatchObject([
      { triggerAt: new Date('2027-01-15T18:00') },
    ])
  })

  it('changes no status', async () => {
    await renderCard(buildCard())

    await savePostingDay('Friday 15 January')

    expect(screen.getByRole('button', { name: 'Status, Scripted' })).toBeOnTheScreen()
  })

  it('defaults to the brand’s first posting time after the shoot', async () => {
    const brand = buildBrand({ postingSchedule: { weekdays: [1], hours: 12, minutes: 30 } })
    await renderCard(buildScheduledCard('2027-01-12T09:00'), { brands: [brand] })

    await pressButton(/^Post on/)
    await pressButton('Save')

    expect(screen.getByLabelText(/^Post on, Mon 18 Jan, 12:30/)).toBeOnTheScreen()
  })

  it('has a warning when it is before the shoot', async () => {
    await renderCard(buildScheduledCard('2027-01-20T09:00'))

    await savePostingDay('Friday 15 January')

    expect(screen.getByText('Before the shoot')).toBeOnTheScreen()
  })

  it('can be cleared', async () => {
    await renderCard(PLANNED_CARD)

    await pressButton(/^Post on/)
    await pressButton('Clear date')

    expect(screen.getByLabelText('Post on, Add a date')).toBeOnTheScreen()
  })
})

describe('the posting date of a partly filmed card', () => {
  const card = buildScheduledCard('2027-01-20T09:00', { status: 'shot' })
  const clips = [buildClip(card.id)]

  it('defaults to the day after its next shoot', async () => {
    await renderCard(card, { clips })

    await pressButton(/^Post on/)

    expect(screen.getByRole('radio', { name: 'Thursday 21 January' })).toBeChecked()
  })

  it('has a warning when it is before that shoot', async () => {
    await renderCard(card, { clips })

    await savePostingDay('Friday 15 January')

    expect(screen.getByText('Before the shoot')).toBeOnTheScreen()
  })
})

describe('a posting reminder', () => {
  async function openReminder(card: VideoCard) {
    const { notifications } = await renderCard(card)
    await act(async () => notifications.openUrl(getPostUrl(card.id)))
    return notifications
  }

  it.each(['shot', 'scripted'] as const)(
    'opens a %s card at Copy caption and Mark published',
    async (status) => {
      await openReminder({ ...PLANNED_CARD, status })

      expect(await screen.findByRole('button', { name: 'Mark published' })).toBeOnTheScreen()
      expect(screen.getByRole('button', { name: 'Copy caption' })).toBeOnTheScreen()
    },
  )

  it('is cancelled by Mark published', async () => {
    const notifications = await openReminder(PLANNED_CARD)
    await advanceTime(SYNC_DELAY_MS)
    expect(notifications.getReminders()).toHaveLength(1)

    await pressButton('Mark published')
    await advanceTime(SYNC_DELAY_MS)

    expect(notifications.getReminders()).toEqual([])
  })
})

describe('a publication date', () => {
  it('can be changed', async () => {
    await renderCard(PUBLISHED_CARD)

    await pressButton(/^Published on/)
    await pressRadio('Sunday 3 January')
    await pressButton('Save')

    expect(screen.getByLabelText('Published on, Sun 3 Jan, 18:00')).toBeOnTheScreen()
  })

  it('becomes the current time when its time of day is still to come today', async () => {
    await renderCard(PUBLISHED_CARD)

    await pressButton(/^Published on/)
    await pressRadio('Today')
    await pressButton('Save')

    expect(screen.getByLabelText('Published on, Today, 10:00')).toBeOnTheScreen()
  })

  it('cannot be in the future', async () => {
    await renderCard(PUBLISHED_CARD)

    await pressButton(/^Published on/)
    await pressRadio('Friday 15 January')

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled()
  })
})
