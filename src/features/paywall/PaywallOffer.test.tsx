import { screen } from '@testing-library/react-native'

import type { PaywallReason } from '@/domain/billing/access'
import { navigationRef } from '@/navigation/navigationRef'
import { createUnavailableBillingService } from '@/services/device/billing'
import type { FakeBillingState } from '@dev/fakes/billing'
import { buildProEntitlement } from '@test/factories'
import { createFakeServices } from '@test/fakes/services'
import { advanceTime, navigateTo, pressButton, renderApp } from '@test/renderApp'

async function renderPaywall(
  reason: PaywallReason = 'upgrade',
  billingState: Partial<FakeBillingState> = {},
) {
  const services = await renderApp()
  services.billing.store.setState(billingState)
  await navigateTo('Paywall', { reason })
  return services
}

function getRouteNames() {
  return navigationRef.getRootState().routes.map(({ name }) => name)
}

describe('offer', () => {
  it('shows each plan with its price and quota, and the trial on monthly only', async () => {
    await renderPaywall()

    const monthlyLabel = 'Monthly, $7.99 a month, 50 AI cards a month, 7 days free'
    const annualLabel = 'Annual, $59.99 a year, 100 AI cards a month, Save 37%'
    expect(await screen.findByRole('radio', { name: monthlyLabel })).toBeChecked()
    expect(screen.getByRole('radio', { name: annualLabel })).not.toBeChecked()
  })

  it('shows no saving when the annual plan costs as much as twelve months', async () => {
    const { billing } = await renderApp()
    jest.spyOn(billing, 'getProducts').mockResolvedValue([
      { plan: 'monthly', price: '€5', priceMicros: 5_000_000, currencyCode: 'EUR', trialDays: 0 },
      { plan: 'annual', price: '€60', priceMicros: 60_000_000, currencyCode: 'EUR', trialDays: 0 },
    ])

    await navigateTo('Paywall', { reason: 'upgrade' })

    expect(await screen.findByRole('radio', { name: /^Annual/ })).not.toHaveTextContent(/Save/)
  })

  it('shows the Camera when another feature opened it', async () => {
    await renderPaywall('stats')

    expect(await screen.findByRole('img', { name: /^The camera/ })).toBeOnTheScreen()
  })

  it('states when the trial becomes a renewing subscription', async () => {
    await renderPaywall()

    const terms = /^Free until 16 January, then \$7\.99 a month\. Renews until you cancel/
    expect(await screen.findByText(terms)).toBeOnTheScreen()
  })

  it('offers no trial to a store account that has used it', async () => {
    await renderPaywall('upgrade', { isTrialUsed: true })

    expect(
      await screen.findByRole('button', { name: 'Subscribe for $7.99 a month' }),
    ).toBeOnTheScreen()
    expect(screen.queryByText(/days free|Free until/)).not.toBeOnTheScreen()
  })

  it.each<[PaywallReason, string | RegExp]>([
    ['upgrade', /^Film step by step/],
    ['camera', /^Film step by step/],
    ['addBrand', 'Add all your brands'],
    ['template', 'Unlock every template'],
    ['quota', /They reset on 1 February/],
  ])('shows the benefit for reason %s first', async (reason, text) => {
    await renderPaywall(reason)

    expect(await screen.findByText(text)).toBeOnTheScreen()
  })

  it('replaces itself with a manual card at zero quota', async () => {
    await renderPaywall('quota')

    await pressButton('Write one myself')

    expect(getRouteNames()).toEqual(['Tabs', 'CardDetail'])
  })

  it.each([
    ['Terms', 'Terms of use'],
    ['Privacy', 'What leaves your phone'],
  ])('opens %s', async (buttonName, heading) => {
    await renderPaywall()

    await pressButton(buttonName)

    expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen()
  })
})

describe('store states', () => {
  it('shows a spinner until the store responds', async () => {
    await renderPaywall('upgrade', { storeStatus: 'unresponsive' })

    expect(screen.getByRole('progressbar', { name: 'Loading prices' })).toBeOnTheScreen()
  })

  it('loads the plans on Retry after an error', async () => {
    const { billing } = await renderPaywall('upgrade', { storeStatus: 'unreachable' })
    await screen.findByText('Prices didn’t load')
    billing.store.setState({ storeStatus: 'available' })

    await pressButton('Retry')

    expect(await screen.findByRole('radio', { name: /^Monthly,/ })).toBeOnTheScreen()
  })

  it('says that subscriptions are unavailable with the production service', async () => {
    const services = createFakeServices()
    Object.assign(services.billing, createUnavailableBillingService())
    await renderApp({}, services)

    await navigateTo('Paywall', { reason: 'upgrade' })

    expect(await screen.findByText('Subscriptions are unavailable')).toBeOnTheScreen()
  })
})

describe('Restore purchases', () => {
  it('activates a subscription from another phone', async () => {
    await renderPaywall('upgrade', { restorableEntitlement: buildProEntitlement() })

    await pressButton('Restore purchases')

    expect(await screen.findByRole('heading', { name: 'You’re on Pro' })).toBeOnTheScreen()
  })

  it.each([
    ['no subscription', null],
    ['an expired subscription', buildProEntitlement({ expiresAt: '2026-12-23T09:00:00.000Z' })],
  ])('has nothing to restore when the store finds %s', async (_name, restorableEntitlement) => {
    await renderPaywall('upgrade', { restorableEntitlement })

    await pressButton('Restore purchases')

    expect(await screen.findByText(/^No active subscription found/)).toBeOnTheScreen()
  })

  it('shows an error when the store is unreachable', async () => {
    await renderPaywall('upgrade', { storeStatus: 'unreachable' })

    await pressButton('Restore purchases')

    expect(await screen.findByText(/^Couldn’t restore your purchases/)).toBeOnTheScreen()
  })
})

describe('an unanswered price request', () => {
  it('offers Retry after 15 seconds', async () => {
    const { billing } = await renderApp()
    jest.spyOn(billing, 'getProducts').mockReturnValueOnce(new Promise(() => {}))
    await navigateTo('Paywall', { reason: 'upgrade' })
    await advanceTime(15_000)

    await pressButton('Retry')

    expect(await screen.findByRole('radio', { name: /^Monthly/ })).toBeOnTheScreen()
  })
})
