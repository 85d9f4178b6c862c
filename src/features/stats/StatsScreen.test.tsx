import { screen } from '@testing-library/react-native'

import { getSectorTemplates } from '@/domain/templates'
import type { StoredData } from '@/store/storage/readStoredData'
import { buildBrand, buildCard, buildProEntitlement, buildSecondBrand } from '@test/factories'
import { navigateTo, pressButton, pressRadio, renderApp } from '@test/renderApp'

const [template] = getSectorTemplates('hairdresser')
const entitlement = buildProEntitlement()
const cards = [
  buildCard({ status: 'idea', source: 'manual' }),
  buildCard({ status: 'shot', shotAt: '2027-01-05T09:00:00.000Z', templateId: template?.id }),
  buildCard({ status: 'published', shotAt: '2027-01-06T09:00:00.000Z' }),
]

async function renderStats(data: Partial<StoredData>) {
  await renderApp(data)
  await navigateTo('Stats')
}

describe('with Pro', () => {
  it.each([
    ['the AI cards of a month', 'January 2027: 2 AI cards'],
    ['an empty month', 'August 2026: 0 AI cards'],
    ['a funnel stage', 'Shot: 2 cards'],
    ['the shots of a week', 'Week of 4 January: 2 videos'],
    ['the uses of a template', `${template?.name}: 1 card`],
  ])('labels %s for a screen reader', async (_name, label) => {
    await renderStats({ cards, entitlement })

    expect(screen.getByRole('img', { name: label })).toBeOnTheScreen()
  })

  it.each([
    ['All brands', 'Cards: 4'],
    ['Corner Bakery', 'Cards: 1'],
  ])('counts the cards of %s', async (chipLabel, expectedTotal) => {
    const bakery = buildSecondBrand()
    await renderStats({
      brands: [buildBrand(), bakery],
      cards: [...cards, buildCard({ brandId: bakery.id })],
      entitlement,
    })

    await pressRadio(chipLabel)

    expect(screen.getByLabelText(expectedTotal)).toBeOnTheScreen()
  })

  it('shows the empty state without cards', async () => {
    await renderStats({ entitlement })

    expect(screen.getByRole('heading', { name: 'Nothing to count yet' })).toBeOnTheScreen()
  })
})

describe('on the free tier', () => {
  it('shows the totals as the only figures', async () => {
    await renderStats({ cards })

    const figures = screen.getAllByText(/\d/).map((element) => element.props.children)

    expect(figures).toEqual(['1', '2', '3'])
  })

  it('shows the charts after a purchase', async () => {
    await renderStats({ cards })

    await pressButton('Unlock with Pro')
    await pressButton('Start 7-day free trial')
    await pressButton('Continue')

    expect(await screen.findByRole('img', { name: 'Shot: 2 cards' })).toBeOnTheScreen()
  })
})
