import { act, screen } from '@testing-library/react-native'
import { millisecondsInMinute } from 'date-fns/constants'

import type { PaywallReason } from '@/domain/billing/access'
import { WIDGET_PAYWALL_URL } from '@/domain/deepLinks'
import { getSectorTemplates } from '@/domain/templates'
import { navigationRef } from '@/navigation/navigationRef'
import { createUnavailableBillingService } from '@/services/device/billing'
import { getCards } from '@/store/cardStore'
import { useClipStore } from '@/store/clipStore'
import type { StoredData } from '@/store/storage/readStoredData'
import type { FakeBillingState } from '@dev/fakes/billing'
import { buildQuota } from '@test/chatFactories'
import {
  buildAccount,
  buildBrand,
  buildCard,
  buildClip,
  buildPreferences,
  buildProEntitlement,
  buildSecondBrand,
} from '@test/factories'
import { createFakeServices } from '@test/fakes/services'
import {
  advanceTime,
  navigateTo,
  openTab,
  pressButton,
  renderApp,
  restartApp,
  user,
} from '@test/renderApp'

const card = buildCard()

async function openPaywall(
  reason: PaywallReason = 'upgrade',
  billingState: Partial<FakeBillingState> = {},
) {
  const services = await renderApp()
  services.billing.store.setState(billingState)
  await navigateTo('Paywall', { reason })
  return services
}

async function openCard(data: Partial<StoredData> = {}) {
  const services = await renderApp({ cards: [card], ...data })
  await navigateTo('CardDetail', { cardId: card.id })
  return services
}

async function startTrialAndContinue() {
  await pressButton('Start 7-day free trial')
  await pressButton('Continue')
}

function getRouteNames() {
  return navigationRef.getRootState().routes.map(({ name }) => name)
}

describe('offer', () => {
  it('shows each plan with its price and quota, and the trial on monthly only', async () => {
    await openPaywall()

    const monthlyLabel = 'Monthly, $7.99 a month, 50 AI cards a month, 7 days free'
    const annualLabel = 'Annual, $59.99 a year, 100 AI cards a month'
    expect(await screen.findByRole('radio', { name: monthlyLabel })).toBeChecked()
    expect(screen.getByRole('radio', { name: annualLabel })).not.toBeChecked()
  })

  it('states when the trial becomes a renewing subscription', async () => {
    await openPaywall()

    const terms = /^Free until 16 January, then \$7\.99 a month\. Renews until you cancel/
    expect(await screen.findByText(terms)).toBeOnTheScreen()
  })

  it('offers no trial to a store account that has used it', async () => {
    await openPaywall('upgrade', { isTrialUsed: true })

    expect(
      await screen.findByRole('button', { name: 'Subscribe for $7.99 a month' }),
    ).toBeOnTheScreen()
    expect(screen.queryByText(/days free|Free until/)).not.toBeOnTheScreen()
  })

  it.each<[PaywallReason, string | RegExp]>([
    ['camera', 'Record while you read'],
    ['addBrand', 'Add all your brands'],
    ['template', 'Unlock every template'],
    ['quota', /They reset on 1 February/],
  ])('leads with the reason %s', async (reason, text) => {
    await openPaywall(reason)

    expect(await screen.findByText(text)).toBeOnTheScreen()
  })

  it('replaces itself with a manual card at zero quota', async () => {
    await openPaywall('quota')

    await pressButton('Write a card yourself')

    expect(getRouteNames()).toEqual(['Tabs', 'CardDetail'])
  })

  it.each([
    ['Terms', 'Terms of use'],
    ['Privacy', 'What leaves your phone'],
  ])('opens %s', async (buttonName, heading) => {
    await openPaywall()

    await pressButton(buttonName)

    expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen()
  })
})

describe('store states', () => {
  it('shows a spinner until the store answers', async () => {
    await openPaywall('upgrade', { storeStatus: 'unresponsive' })

    expect(screen.getByRole('progressbar', { name: 'Loading prices' })).toBeOnTheScreen()
  })

  it('loads the plans on Retry after an error', async () => {
    const { billing } = await openPaywall('upgrade', { storeStatus: 'unreachable' })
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

describe('purchase', () => {
  it('confirms the plan that was bought', async () => {
    await openPaywall()

    await user.press(await screen.findByRole('radio', { name: /^Annual,/ }))
    await pressButton('Subscribe for $59.99 a year')

    expect(await screen.findByText('Annual · renews on 9 January 2028')).toBeOnTheScreen()
  })

  it.each([
    ['cancelled', 'Purchase cancelled. You haven’t been charged.'],
    ['failed', 'The purchase didn’t go through. Try again.'],
  ] as const)('explains a %s purchase', async (purchaseOutcome, message) => {
    await openPaywall('upgrade', { purchaseOutcome })

    await pressButton('Start 7-day free trial')

    expect(await screen.findByText(message)).toBeOnTheScreen()
  })

  it('updates the quota meter before the server answers', async () => {
    const { api } = await renderApp({ account: buildAccount(), quota: buildQuota({ used: 3 }) })
    api.getQuota.mockReturnValue(new Promise(() => undefined))
    await pressButton('Get more')

    await startTrialAndContinue()

    expect(await screen.findByText('50 of 50 AI cards left this month')).toBeOnTheScreen()
  })

  it('keeps Pro after a restart while the store is unreachable', async () => {
    const services = await openPaywall()
    await startTrialAndContinue()
    services.billing.store.setState({ storeStatus: 'unreachable' })

    await restartApp(services)

    expect(await screen.findByText('50 of 50 AI cards left this month')).toBeOnTheScreen()
  })
})

describe('after a purchase', () => {
  const scheduledCard = buildCard({ status: 'scheduled', scheduledAt: '2027-01-09T15:00:00.000Z' })

  it('opens the Camera from Card detail', async () => {
    await openCard()
    await pressButton(/^Record/)

    await startTrialAndContinue()

    expect(getRouteNames()).toEqual(['Tabs', 'CardDetail', 'Camera'])
  })

  it('opens the Camera from Home', async () => {
    await renderApp({ cards: [scheduledCard] })
    await pressButton(/^Record/)

    await startTrialAndContinue()

    expect(getRouteNames()).toEqual(['Tabs', 'Camera'])
  })

  it('opens the Camera from the Calendar', async () => {
    await renderApp({ cards: [scheduledCard] })
    await openTab('Calendar')
    await pressButton('Shoot')
    await pressButton(/^Camera/)

    await startTrialAndContinue()

    expect(getRouteNames()).toEqual(['Tabs', 'Camera'])
  })

  it('prefills the chat with the Pro template that was pressed on Home', async () => {
    const [template] = getSectorTemplates('hairdresser').filter(({ proOnly }) => proOnly)
    await renderApp()
    await pressButton(new RegExp(`^${template.name}`))

    await startTrialAndContinue()

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue(template.promptSeed)
  })

  it('opens the Brand editor from Add brand', async () => {
    await renderApp()
    await pressButton(/switch brand/)
    await pressButton(/^Add brand/)

    await startTrialAndContinue()

    expect(getRouteNames()).toEqual(['Tabs', 'BrandEditor'])
  })

  it('returns to the chat of a brand that was locked', async () => {
    const bakery = buildSecondBrand()
    await renderApp({
      brands: [buildBrand(), bakery],
      preferences: buildPreferences({ activeBrandId: bakery.id }),
    })
    await openTab('Chat')
    await pressButton('Get Pro')

    await startTrialAndContinue()

    expect(await screen.findByLabelText('Message')).toBeOnTheScreen()
  })

  it('also continues when the user goes back from the confirmation', async () => {
    await openCard()
    await pressButton(/^Record/)
    await pressButton('Start 7-day free trial')
    await screen.findByRole('heading', { name: 'You’re on Pro' })

    await act(async () => navigationRef.goBack())

    expect(getRouteNames()).toEqual(['Tabs', 'CardDetail', 'Camera'])
  })

  it('does not run the action of an earlier visit that was closed', async () => {
    const { links } = await openCard()
    await pressButton(/^Record/)
    await pressButton('Close')
    await act(async () => links.receiveUrl(WIDGET_PAYWALL_URL))

    await startTrialAndContinue()

    expect(getRouteNames()).toEqual(['Tabs', 'CardDetail'])
  })
})

describe('Restore purchases', () => {
  it('activates a subscription from another phone', async () => {
    await openPaywall('upgrade', { restorableEntitlement: buildProEntitlement() })

    await pressButton('Restore purchases')

    expect(await screen.findByRole('heading', { name: 'You’re on Pro' })).toBeOnTheScreen()
  })

  it.each([
    ['no subscription', null],
    ['an expired subscription', buildProEntitlement({ expiresAt: '2026-12-23T09:00:00.000Z' })],
  ])('has nothing to restore when the store finds %s', async (_name, restorableEntitlement) => {
    await openPaywall('upgrade', { restorableEntitlement })

    await pressButton('Restore purchases')

    expect(await screen.findByText(/^Nothing to restore/)).toBeOnTheScreen()
  })

  it('shows an error when the store is unreachable', async () => {
    await openPaywall('upgrade', { storeStatus: 'unreachable' })

    await pressButton('Restore purchases')

    expect(await screen.findByText(/^Your purchases couldn’t be restored/)).toBeOnTheScreen()
  })
})

describe('acceptance check 12: downgrade', () => {
  async function openCardAndExpire(data: Partial<StoredData> = {}) {
    const services = await openCard({ entitlement: buildProEntitlement(), ...data })
    services.billing.expireSubscription()
    await act(async () => services.lifecycle.simulateForeground())
    return services
  }

  it('opens the Paywall instead of the Camera', async () => {
    await openCardAndExpire()

    await pressButton(/^Record/)

    expect(await screen.findByRole('heading', { name: 'Hookline Pro' })).toBeOnTheScreen()
  })

  it('locks the Camera when expiresAt passes while the app is open', async () => {
    const entitlement = buildProEntitlement({
      expiresAt: '2027-01-09T09:00:30.000Z',
      willRenew: false,
    })
    await openCard({ entitlement })
    await advanceTime(millisecondsInMinute)

    await pressButton(/^Record/)

    expect(await screen.findByRole('heading', { name: 'Hookline Pro' })).toBeOnTheScreen()
  })

  it('keeps a card editable', async () => {
    await openCardAndExpire()

    await user.paste(screen.getByLabelText('Hook'), 'Stop washing in hot water.')

    expect(getCards().get(card.id)?.hook).toBe('Stop washing in hot water.')
  })

  it('keeps a card exportable', async () => {
    const { sharing } = await openCardAndExpire()

    await pressButton('Export')
    await pressButton(/PDF/)

    expect(sharing.sharePdf).toHaveBeenCalled()
  })

  it('keeps the clips', async () => {
    const clip = buildClip(card.id)

    await openCardAndExpire({ clips: [clip] })

    expect([...useClipStore.getState().values()]).toEqual([clip])
  })
})
