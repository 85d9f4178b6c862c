import { act, screen } from '@testing-library/react-native'
import { BackHandler, Platform } from 'react-native'

import type { VideoCard } from '@/domain/cards/card'
import { getCards, useCardStore } from '@/store/state/cardStore'
import { indexById, listRecords } from '@/store/state/records'
import type { StoredData } from '@/store/storage/readStoredData'
import { buildCard, buildClip } from '@test/factories'
import { navigateTo, openTab, pressButton, pressRadio, renderApp, user } from '@test/renderApp'

const shotCard = buildCard({ title: 'Salon tour', status: 'shot' })
const cards = [shotCard, buildCard({ title: 'Balayage' }), buildCard({ title: 'Box dye' })]

function buildCards(count: number, overrides?: Partial<VideoCard>) {
  return Array.from({ length: count }, () => buildCard(overrides))
}

async function renderLibrary(data: Partial<StoredData> = {}) {
  const services = await renderApp({ cards, ...data })
  await openTab('Library')
  return services
}

async function selectAll() {
  await pressButton('Select')
  await pressButton(/^Select all/)
}

async function archiveSelection() {
  await pressButton('Status')
  await pressRadio(/^Archived/)
}

async function planSelection() {
  await pressButton('Plan')
  await pressButton('Save plan')
}

const BULK_ACTIONS = [
  ['Plan', planSelection],
  ['Status', archiveSelection],
  ['Delete', () => pressButton('Delete')],
] as const

async function toggleRow(title: string) {
  await user.press(screen.getByRole('checkbox', { name: new RegExp(`^${title},`) }))
}

afterEach(() => jest.restoreAllMocks())

describe('selecting', () => {
  it('is not offered for a single card', async () => {
    await renderLibrary({ cards: [shotCard] })

    expect(screen.queryByRole('button', { name: 'Select' })).not.toBeOnTheScreen()
  })

  it('starts with the card of a long press', async () => {
    await renderLibrary()

    await user.longPress(screen.getByRole('button', { name: /^Balayage,/ }))

    expect(screen.getByRole('checkbox', { name: /^Balayage,/ })).toBeChecked()
  })

  it('deselects a selected card on a press', async () => {
    await renderLibrary()
    await selectAll()

    await toggleRow('Balayage')

    expect(screen.getByRole('heading', { name: '2 selected' })).toBeOnTheScreen()
  })

  it('limits Select all to the current filter', async () => {
    await renderLibrary()
    await pressRadio('Scripted')
    await selectAll()

    await user.press(screen.getByRole('checkbox', { name: 'All' }))

    expect(screen.getByRole('checkbox', { name: /^Salon tour,/ })).not.toBeChecked()
  })

  it('replaces the tab bar', async () => {
    await renderLibrary()

    await pressButton('Select')

    expect(screen.queryAllByRole('tab')).toEqual([])
  })

  it('ends with Done', async () => {
    await renderLibrary()
    await selectAll()

    await pressButton('Done')

    expect(screen.getByRole('tab', { name: 'Library' })).toBeSelected()
  })

  it('ends with Android’s back button', async () => {
    await renderLibrary()
    jest.replaceProperty(Platform, 'OS', 'android')
    const addListener = jest.spyOn(BackHandler, 'addEventListener')
    await pressButton('Select')

    await act(async () => addListener.mock.lastCall?.[1]())

    expect(screen.getByRole('tab', { name: 'Library' })).toBeSelected()
  })

  it('ends when a link opens another screen', async () => {
    await renderLibrary()
    await selectAll()

    await navigateTo('CardDetail', { cardId: shotCard.id })
    await pressButton('Back')

    expect(screen.getByRole('heading', { name: 'Library' })).toBeOnTheScreen()
  })
})

describe('the actions', () => {
  it('are disabled until a card is selected', async () => {
    await renderLibrary()

    await pressButton('Select')

    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled()
  })

  it('leave out a selected card that a filter hides', async () => {
    await renderLibrary()
    await selectAll()
    await pressRadio('Scripted')

    await pressButton('Delete')

    expect(listRecords(useCardStore)).toEqual([shotCard])
  })

  it.each(BULK_ACTIONS)('make one store update for %s', async (_name, runAction) => {
    await renderLibrary()
    await selectAll()
    const listener = jest.fn()
    const unsubscribe = useCardStore.subscribe(listener)

    await runAction()
    unsubscribe()

    expect(listener).toHaveBeenCalledTimes(1)
  })

  it.each(BULK_ACTIONS)('have one Undo for %s', async (_name, runAction) => {
    await renderLibrary()
    await selectAll()
    await runAction()

    await pressButton('Undo')

    expect(getCards()).toEqual(indexById(cards))
  })

  it('ask before deleting an unsaved clip', async () => {
    await renderLibrary({ clips: [buildClip(shotCard.id, { state: 'kept' })] })
    await selectAll()

    await pressButton('Delete')

    expect(screen.getByRole('heading', { name: 'Delete 3 cards?' })).toBeOnTheScreen()
  })

  it('set every card to Scheduled after asking for a date', async () => {
    await renderLibrary()
    await selectAll()

    await pressButton('Status')
    await pressRadio(/^Scheduled/)
    await pressButton(/^Save/)

    expect(listRecords(useCardStore)).toMatchObject(cards.map(() => ({ status: 'scheduled' })))
  })

  it('export one PDF with every card', async () => {
    const { sharing } = await renderLibrary()
    await selectAll()

    await pressButton('Export')
    await pressButton('PDF')

    const [[{ html }]] = sharing.sharePdf.mock.calls
    expect(cards.filter(({ title }) => html.includes(`${title}</h1>`))).toEqual(cards)
  })

  it('refuse to export more than 100 cards', async () => {
    await renderLibrary({ cards: buildCards(101) })
    await selectAll()

    await pressButton('Export')

    expect(screen.getByRole('alert')).toHaveTextContent(/up to 100 cards/)
    expect(screen.queryByRole('button', { name: 'PDF' })).not.toBeOnTheScreen()
  })
})

describe('the tap count from the Library tab', () => {
  it('is at most 12 to give 12 cards a shoot and three posting days a week', async () => {
    await renderLibrary({ cards: buildCards(12) })
    const press = jest.spyOn(user, 'press')

    await selectAll()
    await planSelection()

    const plannedCards = listRecords(useCardStore).filter((card) => card.scheduledAt && card.postAt)
    expect(plannedCards).toHaveLength(12)
    expect(new Set(plannedCards.map((card) => new Date(card.postAt).getDay())).size).toBe(3)
    expect(press.mock.calls.length).toBeLessThanOrEqual(12)
  })

  it('is at most 6 to archive 36 published cards', async () => {
    await renderLibrary({ cards: [...cards, ...buildCards(36, { status: 'published' })] })
    const press = jest.spyOn(user, 'press')

    await pressRadio('Published')
    await selectAll()
    await archiveSelection()

    expect(listRecords(useCardStore).filter((card) => card.status === 'archived')).toHaveLength(36)
    expect(press.mock.calls.length).toBeLessThanOrEqual(6)
  })
})
