import { act, screen } from '@testing-library/react-native'

import { WRITE_DELAY_MS } from '@/store/storage/writeQueue'
import { CARD_ID, changeText, renderCard } from '@test/cardActions'
import { advanceTime, navigateTo, restartApp } from '@test/renderApp'

describe('text fields', () => {
  it.each(['Title', 'Hook', 'Step 1', 'Script', 'Caption', 'Notes'])(
    'keeps an edit of %s after a restart',
    async (label) => {
      const services = await renderCard()
      await changeText(label, 'Edited text')

      await restartApp(services)
      await navigateTo('CardDetail', { cardId: CARD_ID })

      expect(screen.getByLabelText(label)).toHaveDisplayValue('Edited text')
    },
  )

  it('stores the last keystroke when the app moves to the background', async () => {
    const services = await renderCard()
    await changeText('Caption', 'Book today')

    await act(async () => services.lifecycle.setActive(false))

    expect(services.storage.values.get(`card:${CARD_ID}`)).toContain('Book today')
  })

  it('writes one storage key for an edit', async () => {
    const services = await renderCard()
    await advanceTime(WRITE_DELAY_MS)
    const multiSet = jest.spyOn(services.storage, 'multiSet')

    await changeText('Script', 'Rinse cool.')
    await advanceTime(WRITE_DELAY_MS)

    expect(multiSet.mock.calls).toEqual([[[[`card:${CARD_ID}`, expect.any(String)]]]])
  })

  it('updates the speaking time while typing, without counting directions', async () => {
    await renderCard({ hook: 'One two three four five' })

    await changeText('Script', 'Six seven [hold up the bottle] eight nine ten')

    expect(screen.getByText('0:04')).toBeOnTheScreen()
  })

  it('shows the word count and the duration of the hook', async () => {
    await renderCard({ hook: 'One two three four five', script: 'Six seven' })

    expect(screen.getByText('7 words · hook takes 2 s')).toBeOnTheScreen()
  })

  it('converts the line breaks and bullets of Word', async () => {
    await renderCard()

    await changeText('Script', 'Rinse cool.\v\uF0B7 Pat dry.')

    expect(screen.getByLabelText('Script')).toHaveDisplayValue('Rinse cool.\n• Pat dry.')
  })

  it('keeps a script past 2,000 characters and warns', async () => {
    await renderCard()

    await changeText('Script', 'a'.repeat(2050))

    expect(screen.getByText('2,050 / 2,000 · 50 over')).toBeOnTheScreen()
  })

  it('keeps a hook past 150 characters and warns', async () => {
    await renderCard()

    await changeText('Hook', 'a'.repeat(151))

    expect(screen.getByText('Long hook: 151 / 150')).toBeOnTheScreen()
  })

  it('rejects a paste past 20,000 characters with a message', async () => {
    await renderCard({ script: 'Rinse cool.' })

    await changeText('Script', 'a'.repeat(20_001))

    expect(screen.getByRole('alert', { name: /up to 20,000 characters/ })).toBeOnTheScreen()
    expect(screen.getByLabelText('Script')).toHaveDisplayValue('Rinse cool.')
  })
})
