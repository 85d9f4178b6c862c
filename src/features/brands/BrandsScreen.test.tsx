import { screen } from '@testing-library/react-native'

import { buildBrand, buildSecondBrand } from '@test/factories'
import { navigateTo, pressButton, renderApp } from '@test/renderApp'

const TWO_BRANDS = [buildBrand(), buildSecondBrand()]

describe('BrandsScreen', () => {
  it('opens the editor for the pressed brand', async () => {
    await renderApp({ brands: TWO_BRANDS })
    await navigateTo('Brands')

    await pressButton(/Corner Bakery/)

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Corner Bakery')
  })

  it('marks an extra brand as locked on the free tier', async () => {
    await renderApp({ brands: TWO_BRANDS })

    await navigateTo('Brands')

    expect(screen.getByRole('button', { name: /AI needs Pro/ })).toHaveTextContent(/Corner Bakery/)
  })
})
