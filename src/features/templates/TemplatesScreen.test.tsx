import { screen } from '@testing-library/react-native'

import { findTemplate } from '@/domain/templates'
import { getCards } from '@/store/state/cardStore'
import { buildBrand, buildProEntitlement } from '@test/factories'
import { createFakeServices } from '@test/fakes/services'
import { advanceTime, navigateTo, pressButton, pressRadio, renderApp } from '@test/renderApp'

const FREE_TEMPLATE = findTemplate('hairdresser-before-after')

async function renderGallery(...parameters: Parameters<typeof renderApp>) {
  await renderApp(...parameters)
  await navigateTo('Templates')
}

describe('sectors', () => {
  it('opens on the sector of the active brand', async () => {
    await renderGallery({ brands: [buildBrand({ sector: 'food_service' })] })

    expect(screen.getByRole('radio', { name: 'Food service' })).toBeChecked()
    expect(screen.getByRole('button', { name: /^Signature dish/ })).toBeOnTheScreen()
  })

  it('shows the templates of the selected sector', async () => {
    await renderGallery()

    await pressRadio('Fitness')

    expect(screen.getByRole('button', { name: /^Fix your form/ })).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: /^Before and after/ })).not.toBeOnTheScreen()
  })
})

describe('a tile', () => {
  it('shows an example hook, also when it is locked', async () => {
    await renderGallery()

    expect(screen.getByRole('button', { name: /^Three mistakes, Pro/ })).toHaveTextContent(
      /ruining your curls/,
    )
  })
})

describe('access', () => {
  it('marks one template as free and five as Pro for a free user', async () => {
    await renderGallery()

    expect(screen.getAllByRole('button', { name: /, Free,/ })).toHaveLength(1)
    expect(screen.getAllByRole('button', { name: /, Pro,/ })).toHaveLength(5)
  })

  it('opens the Paywall from a locked template', async () => {
    await renderGallery()

    await pressButton(/^Chair question/)

    expect(await screen.findByRole('heading', { name: 'Hookline Pro' })).toBeOnTheScreen()
  })

  it('opens the locked template after a purchase', async () => {
    await renderGallery()
    await pressButton(/^Chair question/)

    await pressButton('Start 7-day free trial')
    await pressButton('Continue')

    expect(await screen.findByRole('heading', { name: 'Chair question' })).toBeOnTheScreen()
  })

  it('opens a Pro template for a subscriber', async () => {
    await renderGallery({ entitlement: buildProEntitlement() })

    await pressButton(/^Chair question/)

    expect(screen.getByRole('heading', { name: 'Chair question' })).toBeOnTheScreen()
  })

  it('locks the Pro templates after the subscription expires', async () => {
    const entitlement = buildProEntitlement({ expiresAt: '2027-01-01T09:00:00.000Z' })

    await renderGallery({ entitlement })

    expect(screen.getAllByRole('button', { name: /, Pro,/ })).toHaveLength(5)
  })
})

describe('Write with AI', () => {
  it('pre-fills the chat with the prompt of the template', async () => {
    await renderGallery()
    await pressButton(/^Before and after/)

    await pressButton('Write with AI')

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue(/^Write a before-and-after/)
  })

  it('is replaced by a notice without a connection', async () => {
    const services = createFakeServices()
    services.network.store.setState({ isOnline: false })
    await renderGallery({}, services)

    await pressButton(/^Before and after/)

    expect(screen.getByText('No connection, AI unavailable')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Write with AI' })).not.toBeOnTheScreen()
  })
})

describe('Start without AI', () => {
  async function startWithoutAi() {
    await renderGallery()
    await pressButton(/^Before and after/)
    await pressButton('Start without AI')
    await advanceTime(1000)
  }

  it('opens the outline in the editor', async () => {
    await startWithoutAi()

    expect(screen.getByLabelText('Step 1')).toHaveDisplayValue(/^Before: a slow circle/)
  })

  it('stores a manual card that references the template', async () => {
    await startWithoutAi()

    expect([...getCards().values()]).toMatchObject([
      { source: 'manual', templateId: FREE_TEMPLATE?.id, script: FREE_TEMPLATE?.outline.script },
    ])
  })

  it('returns from the card to the screen that opened the gallery', async () => {
    await startWithoutAi()

    await pressButton('Back')

    expect(await screen.findByRole('heading', { name: 'Home' })).toBeOnTheScreen()
  })
})
