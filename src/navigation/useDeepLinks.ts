import { useEffect } from 'react'

import { parseDeepLink } from '@/domain/deepLinks'
import { useServices } from '@/services/ServicesContext'
import { combineUnsubscribes } from '@/services/unsubscribe'
import { useBrandStore } from '@/store/state/brandStore'

import { navigationRef } from './navigationRef'

/** Opens the screen that a widget or a reminder links to, including the link that launched the app. */
export function useDeepLinks(isNavigationReady: boolean): void {
  const { links, notifications, reportError } = useServices()

  useEffect(() => {
    if (!isNavigationReady) return

    links.getInitialUrl().then(openDeepLink, reportError)
    openDeepLink(notifications.consumeInitialUrl())
    return combineUnsubscribes([
      links.subscribe(openDeepLink),
      notifications.subscribeToOpenedUrl(openDeepLink),
    ])
  }, [isNavigationReady, links, notifications, reportError])
}

function openDeepLink(url: string | null): void {
  if (url === null || !navigationRef.isReady()) return
  // Without a brand the navigator holds only the onboarding screens.
  if (useBrandStore.getState().size === 0) return

  const link = parseDeepLink(url)
  if (link?.kind === 'card' || link?.kind === 'post') {
    const params = { cardId: link.cardId, isPosting: link.kind === 'post' }
    navigationRef.navigate('CardDetail', params, { pop: true })
  } else if (link?.kind === 'calendar') {
    const params = { dayKey: link.dayKey }
    navigationRef.navigate('Tabs', { screen: 'Calendar', params }, { pop: true })
  } else if (link?.kind === 'paywall') {
    navigationRef.navigate('Paywall', { reason: 'widget' })
  }
}
