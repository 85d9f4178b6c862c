import { screen } from '@testing-library/react-native'

import { getCards } from '@/store/state/cardStore'
import type { StoredData } from '@/store/storage/readStoredData'
import { CARD_ID, changeText, renderCard } from '@test/cardActions'
import { buildBrand, buildCard, buildSecondBrand, buildSteps } from '@test/factories'
import {
  navigateTo,
  openTab,
  pressButton,
  pressRadio,
  pressTwice,
  renderApp,
  user,
} from '@test/renderApp'

const ONE_SCRIPT =
  '**Title:** Cold rinse\n**Hook (0-3s):** "Stop."\n**Body:** Rinse cool.\nVisual: The tap\nMusic: piano'
const TWO_SCRIPTS = `${ONE_SCRIPT}\n\nTitle: Fringe\nHook: Wait.\nBody: Cut it dry.`

async function pasteText(text: string, data: Partial<StoredData> = {}) {
  const services = await renderApp(data)
  services.sharing.readClipboardText.mockResolvedValue(text)
  await navigateTo('Paste')
  await pressButton('Paste from clipboard')
}

function listTitles() {
  return Array.from(getCards().values(), (card) => card.title).sort()
}

describe('the Paste a script screen', () => {
  it('opens from the Library', async () => {
    await renderApp({ cards: [buildCard()] })
    await openTab('Library')

    await pressButton('Paste a script')

    expect(screen.getByRole('heading', { name: 'Paste a script' })).toBeOnTheScreen()
  })

  it('opens a single added card with its fields filled', async () => {
    await pasteText(ONE_SCRIPT)

    await pressButton('Add card')

    expect(screen.getByLabelText('Hook')).toHaveDisplayValue('Stop.')
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Music: piano')
  })

  it('shows several added cards in the Library, in the order of the text', async () => {
    await pasteText(TWO_SCRIPTS)

    await pressButton('Add 2 cards')

    const [firstRow, secondRow] = screen.getAllByRole('button', { name: /^(Cold rinse|Fringe),/ })
    expect(firstRow).toHaveAccessibleName(/^Cold rinse/)
    expect(secondRow).toHaveAccessibleName(/^Fringe/)
  })

  it('removes the added cards on Undo', async () => {
    await pasteText(TWO_SCRIPTS)
    await pressButton('Add 2 cards')

    await pressButton('Undo')

    expect(listTitles()).toEqual([])
  })

  it('adds each card once on a double tap', async () => {
    await pasteText(TWO_SCRIPTS)

    await pressTwice('Add 2 cards')

    expect(listTitles()).toEqual(['Cold rinse', 'Fringe'])
  })

  it('does not add a video that is left out', async () => {
    await pasteText(TWO_SCRIPTS)

    await user.press(screen.getByRole('checkbox', { name: 'Include Cold rinse' }))
    await pressButton('Add card')

    expect(listTitles()).toEqual(['Fringe'])
  })

  it('shows the fields of a video on a press of its cover', async () => {
    await pasteText(TWO_SCRIPTS)

    await pressButton('Show Fringe')

    expect(screen.getByText('Cut it dry.')).toBeOnTheScreen()
  })

  it('shows the spare hooks of an exported card', async () => {
    await pasteText('Tip\nBrand: Luna\nSpeaking time: 0:01\n\nHOOK\nStop.\n\nOTHER HOOKS\n• Why?')

    expect(screen.getByRole('heading', { name: '1 other hook' })).toBeOnTheScreen()
  })

  it('adds the text as edited', async () => {
    await pasteText(ONE_SCRIPT)
    await pressButton('Edit text')

    await changeText('Your text', ONE_SCRIPT.replace('Cold', 'Cool'))
    await pressButton('Preview')
    await pressButton('Add card')

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Cool rinse')
  })

  it('adds the cards to the chosen brand', async () => {
    const bakery = buildSecondBrand()
    await pasteText(ONE_SCRIPT, { brands: [buildBrand(), bakery] })

    await pressRadio(bakery.name)
    await pressButton('Add card')

    expect([...getCards().values()]).toMatchObject([{ brandId: bakery.id }])
  })

  it('keeps the chosen brand after an edit of the text', async () => {
    const bakery = buildSecondBrand()
    await pasteText(ONE_SCRIPT, { brands: [buildBrand(), bakery] })
    await pressRadio(bakery.name)

    await pressButton('Edit text')
    await pressButton('Preview')

    expect(screen.getByRole('radio', { name: bakery.name })).toBeChecked()
  })

  it('asks before it discards typed text', async () => {
    await pasteText('')
    await changeText('Your text', 'Hook: Stop.')

    await pressButton('Close')

    expect(screen.getByRole('heading', { name: 'Discard this text?' })).toBeOnTheScreen()
  })

  it('says when the clipboard is empty', async () => {
    await pasteText('')

    expect(screen.getByRole('alert', { name: /^Nothing was pasted/ })).toBeOnTheScreen()
  })

  it('names the limit that a text exceeds', async () => {
    await pasteText('a'.repeat(100_001))

    expect(screen.getByRole('alert', { name: /up to 100,000 characters/ })).toBeOnTheScreen()
  })
})

describe('pasting into the script of a card', () => {
  const emptyFields = { title: '', hook: '', script: '', steps: [] }

  it('keeps the text as pasted until the offer is accepted', async () => {
    await renderCard(emptyFields)

    await changeText('Script', ONE_SCRIPT)

    expect(screen.getByLabelText('Script')).toHaveDisplayValue(ONE_SCRIPT)
  })

  it('makes no offer for prose', async () => {
    await renderCard(emptyFields)

    await changeText('Script', 'Hot water lifts the cuticle.\nRinse cool.')

    expect(screen.queryByRole('button', { name: 'Sort it' })).not.toBeOnTheScreen()
  })

  it('fills the fields of the card when the offer is accepted', async () => {
    await renderCard(emptyFields)
    await changeText('Script', ONE_SCRIPT)

    await pressButton('Sort it')
    await pressButton('Update card')

    expect([...getCards().values()]).toMatchObject([
      { id: CARD_ID, hook: 'Stop.', script: 'Rinse cool.' },
    ])
  })

  it('adds a card for each further video', async () => {
    await renderCard(emptyFields)
    await changeText('Script', TWO_SCRIPTS)

    await pressButton('Sort it')
    await pressButton('Update card and add 1')

    expect(listTitles()).toEqual(['Cold rinse', 'Fringe'])
  })

  it('restores the pasted text on Undo', async () => {
    await renderCard(emptyFields)
    await changeText('Script', ONE_SCRIPT)
    await pressButton('Sort it')
    await pressButton('Update card')

    await pressButton('Undo')

    expect(getCards().get(CARD_ID)).toMatchObject({ ...emptyFields, script: ONE_SCRIPT })
  })

  it('refuses an update that would exceed the step limit', async () => {
    await renderCard({ ...emptyFields, steps: buildSteps(Array(50).fill('Wash')) })
    await changeText('Script', ONE_SCRIPT)
    await pressButton('Sort it')

    await pressButton('Update card')

    expect(screen.getByRole('alert', { name: /51 steps. The limit is 50/ })).toBeOnTheScreen()
  })
})
