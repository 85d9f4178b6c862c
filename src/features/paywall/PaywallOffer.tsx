import { useNavigation } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Button, IconButton } from '@/components/ui'
import type { PaywallReason } from '@/domain/billing/access'
import type { PaidPlan } from '@/domain/billing/entitlement'
import { coverGradients, spacing } from '@/theme'

import { BenefitList } from './BenefitList'
import { BENEFITS } from './benefits'
import { PaywallFooter } from './PaywallFooter'
import { PaywallHeader } from './PaywallHeader'
import { PlanList } from './PlanList'
import { useIsShortWindow } from './useIsShortWindow'
import { useProducts } from './useProducts'
import { usePurchase } from './usePurchase'

/** What the Paywall shows to a user without Pro. */
export function PaywallOffer({ reason }: { reason: PaywallReason }): ReactElement {
  const navigation = useNavigation()
  const insets = useSafeAreaInsets()
  // On a short screen the list would push the prices out of view.
  const areBenefitsBelowPlans = useIsShortWindow()
  const purchase = usePurchase()
  const [preferredPlan, setPreferredPlan] = useState<PaidPlan>('monthly')
  const productsQuery = useProducts()
  const products = productsQuery.data ?? []
  const selectedProduct = products.find(({ plan }) => plan === preferredPlan) ?? products[0]
  const isRequestPending = purchase.pendingRequest !== null

  return (
    <>
      <View style={[styles.toolbar, { paddingTop: insets.top + spacing.sm }]}>
        <IconButton
          icon="x"
          label="Close"
          variant="translucent"
          onPress={() => navigation.goBack()}
        />
        <Button
          label="Restore purchases"
          variant="translucent"
          size="small"
          loading={purchase.pendingRequest === 'restore'}
          disabled={isRequestPending}
          onPress={purchase.restorePurchases}
          style={styles.restoreButton}
        />
      </View>
      <ScrollView bounces={false} overScrollMode="never" contentContainerStyle={styles.content}>
        <PaywallHeader reason={reason} compact={areBenefitsBelowPlans} />
        <View style={styles.plans}>
          <PlanList
            productsQuery={productsQuery}
            selectedPlan={selectedProduct?.plan}
            disabled={isRequestPending}
            onSelect={setPreferredPlan}
          />
          {areBenefitsBelowPlans && products.length > 0 && (
            <BenefitList
              benefits={Object.values(BENEFITS)}
              color="text"
              compact
              style={styles.benefits}
            />
          )}
        </View>
      </ScrollView>
      <PaywallFooter product={selectedProduct} purchase={purchase} />
    </>
  )
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
    backgroundColor: coverGradients.blue[0],
  },
  restoreButton: { flexShrink: 1, paddingHorizontal: spacing.xs, backgroundColor: 'transparent' },
  benefits: { padding: spacing.xs },
  content: { flexGrow: 1 },
  plans: { flexGrow: 1, gap: spacing.md, padding: spacing.gutter, paddingBottom: spacing.sm },
})
