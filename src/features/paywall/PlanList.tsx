import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { EmptyState, Spinner, Text, triggerHaptic } from '@/components/ui'
import { calculateAnnualSavingPercent } from '@/domain/billing/annualSaving'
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
      <View style={styles.loading}>
        <Spinner label="Loading prices" size="large" />
        <Text variant="subhead" color="textSecondary" align="center">
          Getting prices…
        </Text>
      </View>
    )
  }
  if (products === undefined) {
    return (
      <EmptyState
        title={isOnline ? 'Prices didn’t load' : 'No connection'}
        message={`Hookline can’t reach ${APP_STORE.name}. Check your connection.`}
        primaryAction={{ label: 'Retry', icon: 'refresh-cw', onPress: () => void refetch() }}
      />
    )
  }
  if (products.length === 0) {
    return (
      <EmptyState
        icon="shopping-bag"
        title="Subscriptions are unavailable"
        message="Pro isn’t on sale in this version of Hookline. The free plan works as usual."
      />
    )
  }
  return (
    <>
      <View role="radiogroup" aria-label="Plan" style={styles.options}>
        {products.map((product) => (
          <PlanOption
            key={product.plan}
            product={product}
            savingPercent={
              product.plan === 'annual' ? calculateAnnualSavingPercent(products) : null
            }
            selected={product.plan === selectedPlan}
            disabled={disabled}
            onSelect={() => selectPlan(product.plan)}
          />
        ))}
      </View>
      <Text variant="footnote" color="textSecondary" align="center">
        Your cards stay yours if you ever stop paying.
      </Text>
    </>
  )
}

const styles = StyleSheet.create({
  loading: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xxl,
  },
  options: { gap: spacing.sm },
})
