import { act, screen } from '@testing-library/react-native'

import { CALENDAR_URL, getCardUrl, WIDGET_PAYWALL_URL } from '@/domain/deepLinks'
import { navigationRef } from '@/navigation/navigationRef'
import { useBrandStore } from '@/store/state/brandStore'
import { putRecords } from '@/store/state/records'
import { buildBrand, buildCard } from '@test/factories'
import { createFakeServices } from '@test/fakes/services'
import { launchApp, navigateTo, pressButton, renderApp } from '@test/renderApp'

async function renderWithFailedRead() {
  const services = createFakeServices()
  jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('Database is locked'))
  await renderApp({}, services)
}

function causeRenderError() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation()
  act(() => putRecords(useBrandStore, [buildBrand({ name: { isRenderable: false } })]))
  act(() => putRecords(useBrandStore, [buildBrand()]))
}

describe('startup', () => {
  it('shows an error instead of Onboarding when storage cannot be read', async () => {
    await renderWithFailedRead()

    expect(screen.getByRole('heading', { name: 'Your cards couldn’t be opened' })).toBeOnTheScreen()
  })

  it('opens Home when the retried read succeeds', async () => {
    await renderWithFailedRead()

    await pressButton('Retry')

    expect(await screen.findByRole('heading', { name: 'Home' })).toBeOnTheScreen()
  })

  it('asks for an update when storage has a newer format', async () => {
    const services = createFakeServices()
    services.storage.values.set('format-version', '3')

    await launchApp(services)

    expect(screen.getByRole('heading', { name: 'Update Hookline' })).toBeOnTheScreen()
  })
})

describe('a render error', () => {
  it('offers a way back to Home', async () => {
    await renderApp()
    causeRenderError()

    await pressButton('Back to Home')

    expect(await screen.findByRole('heading', { name: 'Home' })).toBeOnTheScreen()
  })

  it('does not reopen the link that launched the app', async () => {
    const services = createFakeServices()
    services.links.initialUrl = CALENDAR_URL
    await renderApp({}, services)
    causeRenderError()

    await pressButton('Back to Home')

    expect(await screen.findByRole('heading', { name: 'Home' })).toBeOnTheScreen()
  })
})

describe('deep links', () => {
  it('opens the card of the link that launched the app', async () => {
    const card = buildCard()
    const services = createFakeServices()
    services.links.initialUrl = getCardUrl(card.id)

    await renderApp({ cards: [card] }, services)

    expect(await screen.findByDisplayValue(card.hook)).toBeOnTheScreen()
  })

  it('returns to a card that is already in the stack', async () => {
    const card = buildCard()
    const { links } = await renderApp({ cards: [card] })
    await navigateTo('CardDetail', { cardId: card.id })
    await navigateTo('Teleprompter', { cardId: card.id })

    await act(async () => links.receiveUrl(getCardUrl(card.id)))

    expect(navigationRef.getRootState().routes).toMatchObject([
      { name: 'Tabs' },
      { name: 'CardDetail' },
    ])
  })

  it.each([
    [CALENDAR_URL, 'Calendar'],
    [WIDGET_PAYWALL_URL, 'Hookline Pro'],
  ])('opens %s in the running app', async (url, heading) => {
    const { links } = await renderApp()

    await act(async () => links.receiveUrl(url))

    expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen()
  })
})
