import { screen, waitFor } from '@testing-library/react-native'
import { Platform } from 'react-native'

import { navigationRef } from '@/navigation/navigationRef'
import { getCards } from '@/store/state/cardStore'
import { useSessionStore } from '@/store/state/sessionStore'
import type { StoredData } from '@/store/storage/readStoredData'
import { buildAccount, buildCard, buildClip, buildProEntitlement } from '@test/factories'
import { navigateTo, pressButton, pressRadio, renderApp, restartApp } from '@test/renderApp'

const account = buildAccount()
const card = buildCard()

async function renderSettings(data: Partial<StoredData> = {}) {
  const services = await renderApp({ cards: [card], ...data })
  await navigateTo('Settings')
  return services
}

describe('subscription', () => {
  it('shows the plan and its renewal date', async () => {
    await renderSettings({ entitlement: buildProEntitlement() })

    expect(screen.getByText('Monthly · renews on 16 January')).toBeOnTheScreen()
  })

  it('opens the subscription page of the platform’s store', async () => {
    const { links } = await renderSettings({ entitlement: buildProEntitlement() })

    await pressButton('Manage subscription')

    const expectedHost = Platform.OS === 'ios' ? 'apps.apple.com' : 'play.google.com'
    expect(links.openedUrls).toEqual([expect.stringContaining(expectedHost)])
  })

  it('opens the Paywall on the free tier', async () => {
    await renderSettings()

    await pressButton('Get Pro')

    expect(await screen.findByRole('heading', { name: 'Hookline Pro' })).toBeOnTheScreen()
  })
})

describe('preferences', () => {
  it.each([
    ['Default reminder', '1 day before'],
    ['Appearance', 'Dark'],
  ])('keeps the choice of %s after a restart', async (title, option) => {
    const services = await renderSettings()
    await pressButton(new RegExp(`^${title},`))
    await pressRadio(option)

    await restartApp(services)
    await navigateTo('Settings')

    expect(screen.getByRole('button', { name: `${title}, ${option}` })).toBeOnTheScreen()
  })

  it('previews the card that the widget shows', async () => {
    const nextCard = buildCard({
      title: 'Fringe rescue',
      status: 'scheduled',
      scheduledAt: '2027-01-10T09:00:00.000Z',
    })
    await renderSettings({ cards: [nextCard], entitlement: buildProEntitlement() })

    await pressButton('Widget')

    expect(await screen.findByRole('img', { name: /Fringe rescue/ })).toBeOnTheScreen()
  })
})

describe('account', () => {
  async function confirmAccountDeletion() {
    await pressButton('Delete account')
    await screen.findByRole('heading', { name: 'Delete your account?' })
    await pressButton('Delete account')
  }

  it('offers Sign in after signing out', async () => {
    await renderSettings({ account })

    await pressButton('Sign out')

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen()
  })

  it('says before a deletion that local data stays', async () => {
    await renderSettings({ account })

    await pressButton('Delete account')

    expect(await screen.findByText(/cards and chats stay on this phone/)).toBeOnTheScreen()
  })

  it('says before a deletion that billing continues', async () => {
    await renderSettings({ account })

    await pressButton('Delete account')

    expect(await screen.findByText(/billing continues until you cancel/)).toBeOnTheScreen()
  })

  it('signs out when the account is deleted', async () => {
    await renderSettings({ account })

    await confirmAccountDeletion()

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen()
  })

  it('keeps the cards when the account is deleted', async () => {
    await renderSettings({ account })

    await confirmAccountDeletion()

    await screen.findByText('Account deleted')
    expect(getCards().has(card.id)).toBe(true)
  })

  it('stays signed in when the deletion fails', async () => {
    const { api } = await renderSettings({ account })
    api.deleteAccount.mockRejectedValueOnce(new Error('Network Error'))

    await confirmAccountDeletion()

    expect(await screen.findByText(/^Your account wasn’t deleted/)).toBeOnTheScreen()
    expect(useSessionStore.getState().account).toEqual(account)
  })

  it('says that the account still exists when the session has expired', async () => {
    const { tokenStorage } = await renderSettings({ account })
    await tokenStorage.setToken('expired-token')

    await confirmAccountDeletion()

    expect(await screen.findByText(/wasn’t deleted\. You were signed out/)).toBeOnTheScreen()
  })

  it('deletes the account on Retry', async () => {
    const { api } = await renderSettings({ account })
    api.deleteAccount.mockRejectedValueOnce(new Error('Network Error'))
    await confirmAccountDeletion()

    await pressButton('Retry')

    expect(await screen.findByText('Account deleted')).toBeOnTheScreen()
  })
})

describe('Delete all data', () => {
  it('deletes nothing when the confirmation is cancelled', async () => {
    await renderSettings()

    await pressButton('Delete all data')
    await pressButton('Cancel')

    expect(getCards().has(card.id)).toBe(true)
  })

  it('warns about a clip that is not in the photo library', async () => {
    await renderSettings({ clips: [buildClip(card.id, { state: 'kept' })] })

    await pressButton('Delete all data')

    expect(await screen.findByText(/^You’ll also lose 1 take/)).toBeOnTheScreen()
  })

  it('returns to Onboarding', async () => {
    await renderSettings({ account })

    await pressButton('Delete all data')
    await pressButton('Delete everything')

    await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('Onboarding'))
  })

  it('shows an error when the records cannot be removed', async () => {
    const { storage } = await renderSettings()
    await pressButton('Delete all data')
    jest.spyOn(storage, 'multiRemove').mockRejectedValueOnce(new Error('EIO'))

    await pressButton('Delete everything')

    expect(await screen.findByText(/^Couldn’t delete some of your data/)).toBeOnTheScreen()
  })
})
