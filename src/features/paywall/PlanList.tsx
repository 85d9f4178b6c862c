import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Banner, Spinner, Surface, Text, triggerHaptic } from '@/components/ui'
import type { PaidPlan } from '@/domain/billing/entitlement'
import { useIsOnline } from '@/hooks/useIsOnline'
import type { Product } from '@/services/billing'
import { spacing } from '@/theme'

import { APP_STORE } from './appStore'
import { PlanOption } from './PlanOption'

interface PlanListProps {
  productsQuery: UseQueryResult<Product[]>
  selectedPlan: PaidPlan | undefined
  disabled: boolean
  onSelect: (plan: PaidPlan) => void
}

/** The plans on sale, or the reason why there are none. */
export function PlanList({
  productsQuery,
  selectedPlan,
  disabled,
  onSelect,
}: PlanListProps): ReactElement {
  const isOnline = useIsOnline()
  const { data: products, isPending, refetch } = productsQuery

  function selectPlan(plan: PaidPlan): void {
    triggerHaptic('selection')
    onSelect(plan)
  }

  if (isPending) {
    return (
      <Surface style={styles.loading}>
        <Spinner label="Loading prices" />
        <Text variant="subhead" color="textSecondary" align="center">
          Getting prices from {APP_STORE.name}…
        </Text>
      </Surface>
    )
  }
  if (products === undefined) {
    return (
      <Banner
        tone="warning"
        icon={isOnline ? 'alert-triangle' : 'wifi-off'}
        title={isOnline ? 'Prices couldn’t be loaded' : 'No connection'}
        message={`Hookline can’t reach ${APP_STORE.name}. Check your connection.`}
        action={{ label: 'Retry', onPress: () => void refetch() }}
      />
    )
  }
  if (products.length === 0) {
    return (
      <Banner
        title="Subscriptions are unavailable"
        message="Pro isn’t on sale in this version of Hookline. The free plan works as usual."
      />
    )
  }
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.options}>
      {products.map((product) => (
        <PlanOption
          key={product.plan}
          product={product}
          selected={product.plan === selectedPlan}
          disabled={disabled}
          onSelect={() => selectPlan(product.plan)}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  // The height of two plans, so that the content below does not move when they load.
  loading: { alignItems: 'center', justifyContent: 'center', gap: spacing.md, minHeight: 158 },
  options: { gap: 10 },
})
