import { screen } from '@testing-library/react-native'

import { FREE_ENTITLEMENT } from '@/domain/billing/entitlement'
import { navigationRef } from '@/navigation/navigationRef'
import { buildCard, buildClip, buildProEntitlement, toTimestamp } from '@test/factories'
import { pressButton, renderApp } from '@test/renderApp'

const CARD = buildCard({
  title: 'Box dye',
  status: 'shot',
  postAt: toTimestamp('2027-01-09T18:00'),
})

describe('DuePosts', () => {
  it.each([
    ['2027-01-09T18:00', 'Box dye, Post today, 18:00'],
    ['2027-01-08T18:00', 'Box dye, Late post · Yesterday'],
  ])('shows a post at %s as "%s"', async (localTime, name) => {
    await renderApp({ cards: [{ ...CARD, postAt: toTimestamp(localTime) }] })

    expect(screen.getByRole('button', { name })).toBeOnTheScreen()
  })

  it('copies the caption with one tap', async () => {
    const { sharing } = await renderApp({ cards: [CARD] })

    await pressButton('Copy caption')

    expect(await screen.findByRole('button', { name: 'Copied' })).toBeOnTheScreen()
    expect(sharing.copyText).toHaveBeenCalledWith(expect.stringContaining(CARD.caption))
  })

  it('removes a post that is marked as published', async () => {
    await renderApp({ cards: [CARD] })

    await pressButton('Mark published: Box dye')

    expect(screen.queryByText('Box dye')).not.toBeOnTheScreen()
  })

  it('offers the Teleprompter for a post that is not shot yet', async () => {
    await renderApp({ cards: [{ ...CARD, status: 'scripted' }] })

    await pressButton('Shoot it first')

    expect(navigationRef.getCurrentRoute()?.name).toBe('Teleprompter')
  })

  it('opens Card detail for a post that has no script', async () => {
    await renderApp({ cards: [{ ...CARD, status: 'idea', hook: '', script: '' }] })

    await pressButton('Write it first')

    expect(navigationRef.getCurrentRoute()?.name).toBe('CardDetail')
  })

  it.each([
    ['Camera', 'Pro', buildProEntitlement()],
    ['Teleprompter', 'free', FREE_ENTITLEMENT],
  ])('finishes a partly filmed post in the %s on the %s plan', async (name, _plan, entitlement) => {
    await renderApp({ cards: [CARD], clips: [buildClip(CARD.id)], entitlement })

    await pressButton('Finish filming')

    expect(navigationRef.getCurrentRoute()?.name).toBe(name)
  })
})
