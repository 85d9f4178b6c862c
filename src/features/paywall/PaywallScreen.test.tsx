import { act, screen } from '@testing-library/react-native'
import { millisecondsInMinute } from 'date-fns/constants'

import { WIDGET_PAYWALL_URL } from '@/domain/deepLinks'
import { getSectorTemplates } from '@/domain/templates'
import { navigationRef } from '@/navigation/navigationRef'
import { getCards } from '@/store/state/cardStore'
import { useClipStore } from '@/store/state/clipStore'
import type { StoredData } from '@/store/storage/readStoredData'
import type { FakeBillingState } from '@dev/fakes/billing'
import {
  buildAccount,
  buildBrand,
  buildCard,
  buildClip,
  buildPreferences,
  buildProEntitlement,
  buildQuota,
  buildSecondBrand,
} from '@test/factories'
import {
  advanceTime,
  navigateTo,
  openTab,
  pressButton,
  pressRadio,
  renderApp,
  restartApp,
  user,
} from '@test/renderApp'

const card = buildCard()

async function renderPaywall(billingState: Partial<FakeBillingState> = {}) {
  const services = await renderApp()
  services.billing.store.setState(billingState)
  await navigateTo('Paywall', { reason: 'upgrade' })
  return services
}

async function renderCard(data: Partial<StoredData> = {}) {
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

describe('purchase', () => {
  it('confirms the plan that was bought', async () => {
    await renderPaywall()

    await pressRadio(/^Annual,/)
    await pressButton('Subscribe for $59.99 a year')

    expect(await screen.findByText('Annual · renews on 9 January 2028')).toBeOnTheScreen()
  })

  it.each([
    ['cancelled', 'Purchase cancelled. You haven’t been charged.'],
    ['failed', 'The purchase didn’t go through. Try again.'],
  ] as const)('explains a %s purchase', async (purchaseOutcome, message) => {
    await renderPaywall({ purchaseOutcome })

    await pressButton('Start 7-day free trial')

    expect(await screen.findByText(message)).toBeOnTheScreen()
  })

  it('updates the quota meter before the server responds', async () => {
    const { api } = await renderApp({ account: buildAccount(), quota: buildQuota({ used: 3 }) })
    api.getQuota.mockReturnValue(new Promise(() => undefined))
    await pressButton('Get more')

    await startTrialAndContinue()

    expect(await screen.findByText('50 of 50 AI cards left this month')).toBeOnTheScreen()
  })

  it('keeps Pro after a restart while the store is unreachable', async () => {
    const services = await renderPaywall()
    await startTrialAndContinue()
    services.billing.store.setState({ storeStatus: 'unreachable' })

    await restartApp(services)

    expect(await screen.findByText('50 of 50 AI cards left this month')).toBeOnTheScreen()
  })
})

describe('after a purchase', () => {
  const scheduledCard = buildCard({ status: 'scheduled', scheduledAt: '2027-01-09T15:00:00.000Z' })

  it('opens the Camera from Card detail', async () => {
    await renderCard()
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
    await renderCard()
    await pressButton(/^Record/)
    await pressButton('Start 7-day free trial')
    await screen.findByRole('heading', { name: 'You’re on Pro' })

    await act(async () => navigationRef.goBack())

    expect(getRouteNames()).toEqual(['Tabs', 'CardDetail', 'Camera'])
  })

  it('does not run the action of an earlier visit that was closed', async () => {
    const { links } = await renderCard()
    await pressButton(/^Record/)
    await pressButton('Close')
    await act(async () => links.receiveUrl(WIDGET_PAYWALL_URL))

    await startTrialAndContinue()

    expect(getRouteNames()).toEqual(['Tabs', 'CardDetail'])
  })
})

describe('acceptance check 12: downgrade', () => {
  async function renderCardAndExpire(data: Partial<StoredData> = {}) {
    const services = await renderCard({ entitlement: buildProEntitlement(), ...data })
    services.billing.expireSubscription()
    await act(async () => services.lifecycle.simulateForeground())
    return services
  }

  it('opens the Paywall instead of the Camera', async () => {
    await renderCardAndExpire()

    await pressButton(/^Record/)

    expect(await screen.findByRole('heading', { name: 'Hookline Pro' })).toBeOnTheScreen()
  })

  it('locks the Camera when expiresAt passes while the app is open', async () => {
    const entitlement = buildProEntitlement({
      expiresAt: '2027-01-09T09:00:30.000Z',
      willRenew: false,
    })
    await renderCard({ entitlement })
    await advanceTime(millisecondsInMinute)

    await pressButton(/^Record/)

    expect(await screen.findByRole('heading', { name: 'Hookline Pro' })).toBeOnTheScreen()
  })

  it('keeps a card editable', async () => {
    await renderCardAndExpire()

    await user.paste(screen.getByLabelText('Hook'), 'Stop washing in hot water.')

    expect(getCards().get(card.id)?.hook).toBe('Stop washing in hot water.')
  })

  it('keeps a card exportable', async () => {
    const { sharing } = await renderCardAndExpire()

    await pressButton('Export')
    await pressButton(/PDF/)

    expect(sharing.sharePdf).toHaveBeenCalled()
  })

  it('keeps the clips', async () => {
    const clip = buildClip(card.id)

    await renderCardAndExpire({ clips: [clip] })

    expect([...useClipStore.getState().values()]).toEqual([clip])
  })
})
