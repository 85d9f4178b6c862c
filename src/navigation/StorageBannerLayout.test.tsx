import { act, screen } from '@testing-library/react-native'

import { updatePreferences } from '@/store/state/preferencesStore'
import { WRITE_DELAY_MS } from '@/store/storage/writeQueue'
import { BRAND_ID, buildCard } from '@test/factories'
import { advanceTime, openTab, pressButton, renderApp, restartApp } from '@test/renderApp'

const WRITE_ERROR_TITLE = 'Your latest changes aren’t saved yet'
const card = buildCard()

async function restartWithCorruptValue(key: string) {
  const services = await renderApp({ cards: [card] })
  services.storage.values.set(key, '{"id":')
  await restartApp(services)
}

async function renderWithFailedWrite() {
  const { storage } = await renderApp()
  jest.spyOn(storage, 'multiSet').mockRejectedValueOnce(new Error('Disk full'))
  act(() => updatePreferences({ appearance: 'dark' }))
  await advanceTime(WRITE_DELAY_MS)
}

describe('a corrupt value', () => {
  it('is counted in a banner', async () => {
    await restartWithCorruptValue('card:corrupt')

    expect(screen.getByText('1 saved item couldn’t be opened')).toBeOnTheScreen()
  })

  it('is named when it held the preferences', async () => {
    await restartWithCorruptValue('preferences')

    expect(screen.getByText(/^Your preferences are back to their defaults/)).toBeOnTheScreen()
  })

  it('is named when it held a brand', async () => {
    await restartWithCorruptValue(`brand:${BRAND_ID}`)

    expect(screen.getByText(/its cards are under “Recovered brand”/)).toBeOnTheScreen()
  })

  it('leaves the cards in the Library when it held the only brand', async () => {
    await restartWithCorruptValue(`brand:${BRAND_ID}`)

    await openTab('Library')

    expect(await screen.findByText(card.title)).toBeOnTheScreen()
  })
})

describe('a failed write', () => {
  it('is shown to the user', async () => {
    await renderWithFailedWrite()

    expect(screen.getByText(WRITE_ERROR_TITLE)).toBeOnTheScreen()
  })

  it('is no longer shown after a successful retry', async () => {
    await renderWithFailedWrite()

    await pressButton('Retry')

    expect(screen.queryByText(WRITE_ERROR_TITLE)).not.toBeOnTheScreen()
  })
})
