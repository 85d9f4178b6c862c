import { screen } from '@testing-library/react-native'

import type { StoredData } from '@/store/storage/readStoredData'
import { buildBrand, buildCard, buildSecondBrand } from '@test/factories'
import { createFakeServices } from '@test/fakes/services'
import { navigateTo, openTab, pressButton, pressRadio, renderApp, user } from '@test/renderApp'

const fringeCard = buildCard({
  title: 'Fringe mistakes',
  status: 'shot',
  favourite: true,
  createdAt: '2027-01-03T09:00:00.000Z',
})
const balayageCard = buildCard({
  title: 'Balayage',
  caption: 'Perché dura di più',
  status: 'scheduled',
  scheduledAt: '2027-01-10T09:00:00.000Z',
  createdAt: '2027-01-02T09:00:00.000Z',
})
const salonCard = buildCard({
  title: 'Salon tour',
  status: 'shot',
  createdAt: '2027-01-01T09:00:00.000Z',
})
const archivedCard = buildCard({ title: 'Summer offer', status: 'archived' })
const cards = [salonCard, archivedCard, fringeCard, balayageCard]

async function renderLibrary(data: Partial<StoredData> = {}, services = createFakeServices()) {
  await renderApp({ cards, ...data }, services)
  await openTab('Library')
  return services
}

function getRowTitles() {
  const rows = screen.queryAllByRole('button', {
    name: /, (Idea|Scripted|Scheduled|Shot|Archived)/,
  })
  return rows.map((row) => row.props.accessibilityLabel.split(',')[0])
}

async function enterQuery(query: string) {
  await user.paste(screen.getByRole('searchbox'), query)
}

async function toggleFavouritesOnly() {
  await user.press(screen.getByRole('checkbox', { name: 'Favourites' }))
}

async function chooseSheetFilter(name: string) {
  await pressButton('Filters')
  await pressRadio(name)
  await pressButton(/^Show \d+ card/)
}

describe('list', () => {
  it('shows the unarchived cards, newest first', async () => {
    await renderLibrary()

    expect(getRowTitles()).toEqual(['Fringe mistakes', 'Balayage', 'Salon tour'])
  })

  it('counts the cards and those still to shoot', async () => {
    await renderLibrary()

    expect(screen.getByText('3 cards · 1 to shoot')).toBeOnTheScreen()
  })

  it('opens a card', async () => {
    await renderLibrary()

    await pressButton(/^Balayage,/)

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Balayage')
  })

  it('opens the Chat from the empty state', async () => {
    await renderLibrary({ cards: [] })

    await pressButton('Write with AI')

    expect(screen.getByRole('tab', { name: 'Chat' })).toBeSelected()
  })
})

describe('with one card', () => {
  it('hides the search field and the filters', async () => {
    await renderLibrary({ cards: [salonCard] })

    expect(screen.queryByRole('searchbox')).not.toBeOnTheScreen()
    expect(screen.queryByRole('radio', { name: 'Shot' })).not.toBeOnTheScreen()
  })

  it('keeps the card reachable when it is archived', async () => {
    await renderLibrary({ cards: [archivedCard] })

    await pressRadio('Archived')

    expect(getRowTitles()).toEqual(['Summer offer'])
  })

  it('shows a filter that another screen requested', async () => {
    await renderLibrary({ cards: [salonCard] })

    await navigateTo('Tabs', { screen: 'Library', params: { filters: { status: 'shot' } } })

    expect(screen.getByRole('radio', { name: 'Shot' })).toBeChecked()
  })
})

describe('search and filters', () => {
  it('finds accented text in a caption', async () => {
    await renderLibrary()

    await enterQuery('PERCHE')

    expect(getRowTitles()).toEqual(['Balayage'])
  })

  it('shows "No matches" when nothing is found', async () => {
    await renderLibrary()

    await enterQuery('sourdough')

    expect(screen.getByRole('heading', { name: 'No matches' })).toBeOnTheScreen()
  })

  it('offers the archive when only an archived card matches', async () => {
    await renderLibrary()
    await enterQuery('summer')

    await pressButton('Show archived')

    expect(getRowTitles()).toEqual(['Summer offer'])
  })

  it('says when the archive has more matches', async () => {
    await renderLibrary({ cards: [archivedCard, buildCard({ title: 'Summer hair' })] })

    await enterQuery('summer')

    expect(screen.getByText('1 more in your archive')).toBeOnTheScreen()
  })

  it('combines a status with favourites', async () => {
    await renderLibrary()

    await pressRadio('Shot')
    await toggleFavouritesOnly()

    expect(getRowTitles()).toEqual(['Fringe mistakes'])
  })

  it('filters by shoot date', async () => {
    await renderLibrary()

    await chooseSheetFilter('Has a date')

    expect(getRowTitles()).toEqual(['Balayage'])
  })

  it('filters by brand', async () => {
    const bakery = buildSecondBrand()
    const bakeryCard = buildCard({ title: 'Sourdough', brandId: bakery.id })
    await renderLibrary({ brands: [buildBrand(), bakery], cards: [...cards, bakeryCard] })

    await chooseSheetFilter(bakery.name)

    expect(getRowTitles()).toEqual(['Sourdough'])
  })

  it('clears the search and the filters together', async () => {
    await renderLibrary()
    await enterQuery('fringe')
    await pressRadio('Shot')

    await pressButton('Clear filters')

    expect(getRowTitles()).toHaveLength(3)
  })

  it('clears the filters when another screen requests none', async () => {
    await renderLibrary()
    await pressRadio('Scheduled')
    await openTab('Home')

    await navigateTo('Tabs', { screen: 'Library', params: { filters: {} } })

    expect(getRowTitles()).toHaveLength(3)
  })

  it('replaces the filters each time another screen requests a status', async () => {
    await renderLibrary()
    await navigateTo('Tabs', { screen: 'Library', params: { filters: { status: 'scheduled' } } })
    await toggleFavouritesOnly()
    await openTab('Home')

    await navigateTo('Tabs', { screen: 'Library', params: { filters: { status: 'scheduled' } } })

    expect(getRowTitles()).toEqual(['Balayage'])
  })
})

describe('acceptance check 10: offline Library', () => {
  it('searches the Library while offline', async () => {
    const services = createFakeServices()
    services.network.store.setState({ isOnline: false })
    await renderLibrary({}, services)

    await enterQuery('fringe')

    expect(getRowTitles()).toEqual(['Fringe mistakes'])
  })
})
