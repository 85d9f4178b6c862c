import { screen } from '@testing-library/react-native'

import { fillField, findBrandSwitcher } from '@test/brandActions'
import { buildBrand, buildProEntitlement, buildSecondBrand } from '@test/factories'
import { pressButton, pressRadio, renderApp } from '@test/renderApp'

describe('acceptance check 5: second brand on free', () => {
  it('opens the Paywall when a free user presses Add brand', async () => {
    await renderApp()

    await pressButton(/switch brand/)
    await pressButton('Add brand')

    expect(await screen.findByRole('heading', { name: 'Hookline Pro' })).toBeOnTheScreen()
  })

  it('lets a Pro user create a second brand, which becomes active', async () => {
    await renderApp({ entitlement: buildProEntitlement() })
    await pressButton(/switch brand/)
    await pressButton('Add brand')

    await fillField('Name', 'Corner Bakery')
    await fillField('What you do', 'Sourdough and pastries.')
    await pressButton('Save brand')

    expect(await findBrandSwitcher('Corner Bakery')).toBeOnTheScreen()
  })

  it('lets a Pro user switch between brands', async () => {
    await renderApp({
      brands: [buildBrand(), buildSecondBrand()],
      entitlement: buildProEntitlement(),
    })

    await pressButton(/switch brand/)
    await pressRadio(/Corner Bakery/)

    expect(await findBrandSwitcher('Corner Bakery')).toBeOnTheScreen()
  })
})
