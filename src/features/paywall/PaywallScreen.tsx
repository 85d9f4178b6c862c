import { useIsFocused } from '@react-navigation/native'
import { StatusBar } from 'expo-status-bar'
import { useEffect, type ReactElement } from 'react'

import { Screen } from '@/components/layout'
import type { RootScreenProps } from '@/navigation/routes'
import { setPaywallAction, usePaywallStore } from '@/store/paywallStore'

import { PaywallOffer } from './PaywallOffer'
import { PaywallSuccess } from './PaywallSuccess'
import { useSubscription } from './useSubscription'

export function PaywallScreen({ navigation, route }: RootScreenProps<'Paywall'>): ReactElement {
  const isFocused = useIsFocused()
  const subscription = useSubscription()

  // A later visit through a deep link must not run the action of this one.
  useEffect(
    () => navigation.addListener('beforeRemove', () => setPaywallAction(null)),
    [navigation],
  )

  function resumePendingAction(): void {
    const { pendingAction } = usePaywallStore.getState()
    navigation.goBack()
    pendingAction?.()
  }

  return (
    <Screen topInset={false}>
      {isFocused && <StatusBar style="light" />}
      {subscription.isActive ? (
        <PaywallSuccess statusText={subscription.statusText} onContinue={resumePendingAction} />
      ) : (
        <PaywallOffer reason={route.params.reason} />
      )}
    </Screen>
  )
}
