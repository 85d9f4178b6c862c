import { screen } from '@testing-library/react-native'

import type { VideoCard } from '@/domain/cards/card'
import { convertToPreview } from '@/domain/chat/revision'
import { getCards } from '@/store/state/cardStore'
import { renderChat } from '@test/chatActions'
import { buildCard, buildMessage, buildPreview, buildReply } from '@test/factories'
import { pressButton } from '@test/renderApp'

const card = buildCard({
  script: 'Hot water lifts the cuticle, so always remember to rinse with cool water.',
})
const original = convertToPreview(card)
const revision = {
  ...original,
  id: buildPreview().id,
  script: 'Hot water lifts the cuticle, so rinse with cool water.',
}

function renderRevision(cards: VideoCard[]) {
  const prompt = buildMessage({ task: { type: 'revision', card: original } })
  return renderChat({
    cards,
    messages: [prompt, buildReply({ promptId: prompt.id, cards: [revision] })],
  })
}

describe('RevisionCard', () => {
  it('strikes out the removed words', async () => {
    await renderRevision([card])

    expect(screen.getByText('always remember to')).toHaveStyle({
      textDecorationLine: 'line-through',
    })
  })

  it('shows the old and the new speaking time', async () => {
    await renderRevision([card])

    expect(screen.getByText('0:09 → 0:07')).toBeOnTheScreen()
  })

  it('names the unchanged fields', async () => {
    await renderRevision([card])

    expect(screen.getByText('No change to the hook, steps, caption or hashtags.')).toBeOnTheScreen()
  })

  it('updates the card without adding one', async () => {
    await renderRevision([card])

    await pressButton('Update card')

    expect([...getCards().values()]).toMatchObject([{ id: card.id, script: revision.script }])
  })

  it('restores the text on Undo', async () => {
    await renderRevision([card])
    await pressButton('Update card')

    await pressButton('Undo')

    expect(getCards().get(card.id)?.script).toBe(card.script)
  })

  it('asks before it replaces a later edit', async () => {
    await renderRevision([{ ...card, hook: 'My own hook' }])

    await pressButton('Update card')

    expect(screen.getByRole('heading', { name: 'Replace your edits?' })).toBeOnTheScreen()
    expect(getCards().get(card.id)?.hook).toBe('My own hook')
  })

  it('keeps the original on Save as new', async () => {
    await renderRevision([card])

    await pressButton('Save as new')

    expect([...getCards().values()].map(({ script }) => script)).toEqual([
      card.script,
      revision.script,
    ])
  })

  it('offers only Save as new when the card was deleted', async () => {
    await renderRevision([])

    expect(screen.getByRole('button', { name: 'Save as new' })).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Update card' })).not.toBeOnTheScreen()
  })
})
