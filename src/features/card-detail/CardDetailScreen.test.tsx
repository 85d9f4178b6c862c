import { screen } from '@testing-library/react-native'

import { getCards } from '@/store/state/cardStore'
import { CARD_ID, renderCard } from '@test/cardActions'
import { buildBrand, buildProEntitlement, buildSecondBrand } from '@test/factories'
import { navigateTo, pressButton, pressRadio, pressTwice, renderApp, user } from '@test/renderApp'

const EXPIRED_ENTITLEMENT = buildProEntitlement({
  expiresAt: '2027-01-01T09:00:00.000Z',
  willRenew: false,
})

async function chooseStatus(name: RegExp) {
  await pressButton(/^Status,/)
  await pressRadio(name)
}

describe('status', () => {
  it('moves an idea to scripted on its first script', async () => {
    await renderCard({ status: 'idea', script: '' })

    await user.paste(screen.getByLabelText('Script'), 'R')

    expect(screen.getByRole('button', { name: 'Status, Scripted' })).toBeOnTheScreen()
  })

  it('applies a chosen status', async () => {
    await renderCard()

    await chooseStatus(/^Published/)

    expect(screen.getByRole('button', { name: 'Status, Published' })).toBeOnTheScreen()
  })

  it('moves an archived card to scheduled once a date is saved', async () => {
    await renderCard({ status: 'archived' })
    await chooseStatus(/^Scheduled/)

    await pressButton('Save')

    expect(screen.getByRole('button', { name: 'Status, Scheduled' })).toBeOnTheScreen()
  })

  it('keeps the status when Scheduled is chosen but no date is saved', async () => {
    await renderCard({ status: 'archived' })
    await chooseStatus(/^Scheduled/)

    await pressButton('Close')

    expect(screen.getByRole('button', { name: 'Status, Archived' })).toBeOnTheScreen()
  })

  it('offers a reminder when Scheduled is chosen for a shot card', async () => {
    await renderCard({ status: 'shot' })

    await chooseStatus(/^Scheduled/)

    expect(screen.getByText('Reminder')).toBeOnTheScreen()
  })

  it('does not mark a shoot as overdue within an hour of its time', async () => {
    await renderCard({ status: 'scheduled', scheduledAt: '2027-01-09T08:30:00.000Z' })

    expect(screen.getByLabelText('Shoot on, Today, 09:30')).toBeOnTheScreen()
  })

  it('marks a missed shoot as overdue', async () => {
    await renderCard({ status: 'scheduled', scheduledAt: '2027-01-08T09:00:00.000Z' })

    expect(screen.getByLabelText('Shoot on, Yesterday, 10:00, Overdue')).toBeOnTheScreen()
  })
})

describe('actions', () => {
  it('marks the card as a favourite', async () => {
    await renderCard()

    await user.press(screen.getByRole('switch', { name: 'Favourite' }))

    expect(screen.getByRole('switch', { name: 'Favourite' })).toBeChecked()
  })

  it('opens a duplicate', async () => {
    await renderCard({ title: 'Box dye' })

    await pressButton('More')
    await pressButton('Duplicate')

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Box dye (copy)')
  })

  it('creates one duplicate on a double tap', async () => {
    await renderCard()
    await pressButton('More')

    await pressTwice('Duplicate')

    expect(getCards().size).toBe(2)
  })

  it('deletes the card', async () => {
    await renderCard()

    await pressButton('More')
    await pressButton('Delete')

    expect(getCards().size).toBe(0)
  })

  it('returns to the tabs after a deletion', async () => {
    await renderCard()

    await pressButton('More')
    await pressButton('Delete')

    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen()
  })

  it('moves the card to another brand', async () => {
    const bakery = buildSecondBrand()
    await renderCard({}, { brands: [buildBrand(), bakery] })

    await pressButton('More')
    await pressButton('Move to another brand')
    await pressRadio(bakery.name)

    expect(getCards().get(CARD_ID)?.brandId).toBe(bakery.id)
  })
})

describe('the action bar', () => {
  it('has no Copy caption before the shoot', async () => {
    await renderCard({ status: 'scripted' })

    expect(screen.queryByRole('button', { name: 'Copy caption' })).not.toBeOnTheScreen()
  })

  it('copies the caption and hashtags of a shot card', async () => {
    const services = await renderCard({ status: 'shot', caption: 'Book now', hashtags: ['#bob'] })

    await pressButton('Copy caption')

    expect(services.sharing.copyText).toHaveBeenCalledWith('Book now\n\n#bob')
  })

  it('opens the Export sheet on Copy caption when there is no caption', async () => {
    await renderCard({ status: 'shot', caption: '', hashtags: [] })

    await pressButton('Copy caption')

    expect(screen.getByText('No caption yet')).toBeOnTheScreen()
  })

  it('opens the Export sheet on Copy caption when the caption exceeds a limit', async () => {
    await renderCard({ status: 'shot', hashtags: ['#a', '#b', '#c', '#d', '#e', '#f'] })

    await pressButton('Copy caption')

    expect(screen.getByText(/^Remove 1 hashtag/)).toBeOnTheScreen()
  })

  it.each(['Teleprompter', 'Record'])('keeps %s after the shoot', async (name) => {
    await renderCard({ status: 'shot' })

    expect(screen.getByRole('button', { name })).toBeOnTheScreen()
  })
})

describe('without Pro', () => {
  it('opens the Paywall from Record', async () => {
    await renderCard()

    await pressButton('Record')

    expect(await screen.findByRole('heading', { name: 'Hookline Pro' })).toBeOnTheScreen()
  })

  it('keeps a card of an extra brand editable after a downgrade', async () => {
    const bakery = buildSecondBrand()
    const data = { brands: [buildBrand(), bakery], entitlement: EXPIRED_ENTITLEMENT }
    await renderCard({ brandId: bakery.id }, data)

    await user.paste(screen.getByLabelText('Hook'), 'Fresh at six.')

    expect(getCards().get(CARD_ID)?.hook).toBe('Fresh at six.')
  })
})

describe('a link to a deleted card', () => {
  it('says that the card was deleted', async () => {
    await renderApp()

    await navigateTo('CardDetail', { cardId: CARD_ID })

    expect(screen.getByRole('heading', { name: 'This card was deleted' })).toBeOnTheScreen()
  })

  it('opens the Library on Open Library', async () => {
    await renderApp()
    await navigateTo('CardDetail', { cardId: CARD_ID })

    await pressButton('Open Library')

    expect(screen.getByRole('tab', { name: 'Library' })).toBeSelected()
  })
})
