import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button, Gradient, Text } from '@/components/ui'
import { APP_STORE, useSubscription } from '@/features/paywall'
import { useAccess } from '@/hooks/useAccess'
import { useShowError } from '@/hooks/useShowError'
import { useServices } from '@/services/ServicesContext'
import { coverGradients, radii, spacing, useIsLargeText } from '@/theme'

export function SubscriptionCard(): ReactElement {
  const { links } = useServices()
  const showError = useShowError()
  const { openPaywall } = useAccess()
  const { isActive, statusText } = useSubscription()
  const isLargeText = useIsLargeText()

  function openStoreSubscriptions(): void {
    links
      .openUrl(APP_STORE.subscriptionsUrl)
      .catch((error: unknown) => showError(`Couldn’t open ${APP_STORE.name}.`, error))
  }

  return (
    <Gradient colors={coverGradients.blue} style={styles.card}>
      <View style={[styles.texts, isLargeText && styles.fullWidth]}>
        <Text variant="heading" color="onFill">
          {isActive ? 'Hookline Pro' : 'Free plan'}
        </Text>
        <Text variant="subhead" color="onFill">
          {statusText}
        </Text>
      </View>
      {isActive ? (
        <Button
          label="Manage"
          aria-label="Manage subscription"
          variant="translucent"
          size="small"
          onPress={openStoreSubscriptions}
        />
      ) : (
        <Button
          label="Get Pro"
          variant="white"
          size="small"
          onPress={() => openPaywall('upgrade')}
        />
      )}
    </Gradient>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
  },
  texts: { flexGrow: 1, flexBasis: '55%', gap: 2 },
  fullWidth: { flexBasis: '100%' },
})
