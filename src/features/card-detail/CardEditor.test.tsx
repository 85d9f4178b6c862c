import { act, fireEvent, screen } from '@testing-library/react-native'
import { Keyboard } from 'react-native'

import type { VideoCard } from '@/domain/cards/card'
import { getCards } from '@/store/state/cardStore'
import { WRITE_DELAY_MS } from '@/store/storage/writeQueue'
import { buildCard, buildSteps } from '@test/factories'
import { advanceTime, navigateTo, pressButton, renderApp, restartApp, user } from '@test/renderApp'

const CARD_ID = '00000000-0000-4000-8000-0000000000c1'

async function renderCard(fields: Partial<VideoCard> = {}) {
  const services = await renderApp({ cards: [buildCard({ id: CARD_ID, ...fields })] })
  await navigateTo('CardDetail', { cardId: CARD_ID })
  return services
}

/** Unlike `user.paste`, this leaves the input focused. */
async function changeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text)
  await advanceTime(0)
}

function getStepTexts() {
  return getCards()
    .get(CARD_ID)
    ?.steps.map((step) => step.text)
}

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

describe('hashtags', () => {
  it('converts typed words to chips on return', async () => {
    await renderCard({ hashtags: [] })

    await user.type(screen.getByLabelText('Add hashtags'), 'bob, #cut', { submitEditing: true })

    expect(screen.getAllByRole('button', { name: /^Remove #(bob|cut)$/ })).toHaveLength(2)
  })

  it('saves a hashtag that is still being typed, without its earlier prefixes', async () => {
    await renderCard({ hashtags: ['#hair'] })

    await user.type(screen.getByLabelText('Add hashtags'), 'bob', { skipBlur: true })

    expect(getCards().get(CARD_ID)?.hashtags).toEqual(['#hair', '#bob'])
  })

  it('does not modify the card when the empty input loses focus', async () => {
    await renderCard()
    const card = getCards().get(CARD_ID)

    fireEvent(screen.getByLabelText('Add hashtags'), 'blur')

    expect(getCards().get(CARD_ID)).toBe(card)
  })

  it('dismisses the keyboard on return in the empty input', async () => {
    await renderCard()
    const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear()

    fireEvent(screen.getByLabelText('Add hashtags'), 'submitEditing')

    expect(dismiss).toHaveBeenCalled()
  })

  it('removes a hashtag', async () => {
    await renderCard({ hashtags: ['#hair', '#bob'] })

    await pressButton('Remove #hair')

    expect(getCards().get(CARD_ID)?.hashtags).toEqual(['#bob'])
  })

  it('leaves the hashtags past the 30th in the input with a message', async () => {
    await renderCard({ hashtags: Array.from({ length: 29 }, (_, index) => `#tag${index}`) })

    await user.paste(screen.getByLabelText('Add hashtags'), 'last extra')

    expect(screen.getByLabelText('Add hashtags')).toHaveDisplayValue('#extra')
    expect(screen.getByRole('alert', { name: /1 hashtag not added/ })).toBeOnTheScreen()
  })
})

describe('steps', () => {
  const steps = buildSteps(['Before', 'After'])

  it('adds a step at the end', async () => {
    await renderCard({ steps })

    await pressButton('Add step')
    await changeText('Step 3', 'Smile')

    expect(getStepTexts()).toEqual(['Before', 'After', 'Smile'])
  })

  it('does not focus a new step before the list has positioned it', async () => {
    await renderCard({ steps })

    await pressButton('Add step')

    expect(screen.getByLabelText('Step 3')).not.toHaveProp('autoFocus', true)
  })

  it('adds a step below the current one on return', async () => {
    await renderCard({ steps })

    fireEvent(screen.getByLabelText('Step 1'), 'submitEditing')
    await changeText('Step 2', 'During')

    expect(getStepTexts()).toEqual(['Before', 'During', 'After'])
  })

  it('removes a blank step when the screen closes', async () => {
    await renderCard({ steps })
    await pressButton('Add step')

    await pressButton('Back')

    expect(getStepTexts()).toEqual(['Before', 'After'])
  })

  it('counts a ticked step', async () => {
    await renderCard({ steps })

    await user.press(screen.getByRole('checkbox', { name: 'Step 2 done' }))

    expect(screen.getByText('1 of 2 steps')).toBeOnTheScreen()
  })

  it('removes the focused step', async () => {
    await renderCard({ steps })
    fireEvent(screen.getByLabelText('Step 1'), 'focus')

    await pressButton('Remove step 1')

    expect(getStepTexts()).toEqual(['After'])
  })

  it('restores a removed step at its index on Undo', async () => {
    await renderCard({ steps })
    fireEvent(screen.getByLabelText('Step 1'), 'focus')
    await pressButton('Remove step 1')

    await pressButton('Undo')

    expect(getStepTexts()).toEqual(['Before', 'After'])
  })

  it('moves a step with an accessibility action', async () => {
    await renderCard({ steps })

    fireEvent(screen.getByLabelText('Reorder step 2'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' },
    })

    expect(getStepTexts()).toEqual(['After', 'Before'])
  })
})
