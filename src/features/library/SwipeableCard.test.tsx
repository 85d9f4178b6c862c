import { fireEvent, screen } from '@testing-library/react-native'

import type { Clip } from '@/domain/clips/clip'
import { buildCard, buildClip } from '@test/factories'
import { advanceTime, openTab, pressButton, renderApp } from '@test/renderApp'

const salonCard = buildCard({ title: 'Salon tour', status: 'shot', steps: [] })
const balayageCard = buildCard({ title: 'Balayage' })

async function renderRows(clips: Clip[] = []) {
  await renderApp({ cards: [salonCard, balayageCard], clips })
  await openTab('Library')
}

async function runRowAction(title: string, actionName: 'favourite' | 'delete') {
  const row = screen.getByRole('button', { name: new RegExp(`^${title},`) })
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } })
  await advanceTime(0)
}

describe('row actions', () => {
  it('marks a card as a favourite', async () => {
    await renderRows()

    await runRowAction('Balayage', 'favourite')

    expect(screen.getByRole('button', { name: /^Balayage,.*Favourite$/ })).toBeOnTheScreen()
  })

  it('deletes only its own card', async () => {
    await renderRows()

    await runRowAction('Salon tour', 'delete')

    expect(screen.queryByText('Salon tour')).not.toBeOnTheScreen()
    expect(screen.getByText('Balayage')).toBeOnTheScreen()
  })

  it('restores a deleted card with its clips on Undo', async () => {
    await renderRows([buildClip(salonCard.id), buildClip(salonCard.id)])
    await runRowAction('Salon tour', 'delete')

    await pressButton('Undo')

    expect(screen.getByRole('button', { name: 'Salon tour, Shot, 2 takes' })).toBeOnTheScreen()
  })

  it('counts several quick deletions in one toast', async () => {
    await renderRows()

    await runRowAction('Salon tour', 'delete')
    await runRowAction('Balayage', 'delete')

    expect(screen.getByText('2 cards deleted')).toBeOnTheScreen()
  })

  it('stops offering Undo after 5 s', async () => {
    await renderRows()
    await runRowAction('Salon tour', 'delete')

    await advanceTime(5000)

    expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen()
  })

  it('keeps a card with an unsaved clip when the warning is declined', async () => {
    await renderRows([buildClip(salonCard.id, { state: 'kept' })])
    await runRowAction('Salon tour', 'delete')

    await pressButton('Keep card')

    expect(screen.getByText('Salon tour')).toBeOnTheScreen()
  })

  it('deletes a card with an unsaved clip when the warning is confirmed', async () => {
    await renderRows([buildClip(salonCard.id, { state: 'kept' })])
    await runRowAction('Salon tour', 'delete')

    await pressButton('Delete card and 1 take')

    expect(screen.queryByText('Salon tour')).not.toBeOnTheScreen()
  })
})
