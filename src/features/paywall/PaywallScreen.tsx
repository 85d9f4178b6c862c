import { useIsFocused, usePreventRemove } from '@react-navigation/native'
import { StatusBar } from 'expo-status-bar'
import type { ReactElement } from 'react'

import { Screen } from '@/components/layout'
import type { RootScreenProps } from '@/navigation/routes'
import { usePendingAction } from '@/store/state/pendingActionStore'

import { PaywallOffer } from './PaywallOffer'
import { PaywallSuccess } from './PaywallSuccess'
import { useSubscription } from './useSubscription'

export function PaywallScreen({ navigation, route }: RootScreenProps<'Paywall'>): ReactElement {
  const isFocused = useIsFocused()
  const subscription = useSubscription()
  const pendingAction = usePendingAction()

  // After a purchase, Continue and Android's back button both close the Paywall, then run the action.
  usePreventRemove(subscription.isActive, ({ data }) => {
    navigation.dispatch(data.action)
    if (data.action.type === 'GO_BACK') pendingAction?.()
  })

  return (
    <Screen topInset={false}>
      {isFocused && <StatusBar style="light" />}
      {subscription.isActive ? (
        <PaywallSuccess
          statusText={subscription.statusText}
          onContinue={() => navigation.goBack()}
        />
      ) : (
        <PaywallOffer reason={route.params.reason} />
      )}
    </Screen>
  )
}
