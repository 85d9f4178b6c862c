import { useBrandStore } from '@/store/state/brandStore'
import { fillField } from '@test/brandActions'
import { pressTwice, renderApp } from '@test/renderApp'

describe('CreateBrandScreen', () => {
  it('creates one brand on a double tap', async () => {
    await renderApp({ brands: [] })
    await fillField('Name', 'Corner Bakery')
    await fillField('What you do', 'Sourdough and pastries.')

    await pressTwice('Save brand')

    expect(useBrandStore.getState().size).toBe(1)
  })
})
