import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { ZoomIn } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { ScreenScrollView, StickyFooter } from '@/components/layout'
import { Button, Gradient, Icon, Text, useAnnouncement } from '@/components/ui'
import { formatPlanQuota } from '@/domain/billing/subscriptionStatus'
import { useEntitlementStore } from '@/store/state/entitlementStore'
import { coverColors, coverGradients, radii, spacing } from '@/theme'

import { BenefitList } from './BenefitList'
import { BENEFITS } from './benefits'
import { useIsShortWindow } from './useIsShortWindow'

const TITLE = 'You’re on Pro'

interface PaywallSuccessProps {
  statusText: string
  onContinue: () => void
}

/** What the Paywall shows once Pro is active. */
export function PaywallSuccess({ statusText, onContinue }: PaywallSuccessProps): ReactElement {
  const insets = useSafeAreaInsets()
  const isShortWindow = useIsShortWindow()
  const plan = useEntitlementStore((state) => state.entitlement.plan)
  const benefits = { ...BENEFITS, quota: { ...BENEFITS.quota, title: formatPlanQuota(plan) } }
  useAnnouncement(TITLE)

  return (
    <Gradient colors={coverGradients.blue} style={[styles.screen, { paddingTop: insets.top }]}>
      <ScreenScrollView bottomInset="none" contentContainerStyle={styles.content}>
        <Animated.View entering={ZoomIn.duration(280)} style={styles.checkMark}>
          <Icon name="check" size={40} color={coverGradients.blue[0]} />
        </Animated.View>
        <View style={styles.texts}>
          <Text role="heading" variant="largeTitle" color="onFill" align="center">
            {TITLE}
          </Text>
          <Text variant="subhead" color="onFill" align="center">
            {statusText}
          </Text>
        </View>
        <View style={styles.benefits}>
          <BenefitList benefits={Object.values(benefits)} compact={isShortWindow} />
        </View>
      </ScreenScrollView>
      <StickyFooter>
        <Button label="Continue" variant="white" onPress={onContinue} />
      </StickyFooter>
    </Gradient>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { justifyContent: 'center', gap: spacing.xxl, paddingTop: spacing.lg },
  checkMark: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 80,
    height: 80,
    borderRadius: radii.capsule,
    backgroundColor: coverColors.text,
  },
  texts: { gap: spacing.sm },
  benefits: {
    padding: 14,
    borderRadius: radii.card,
    borderCurve: 'continuous',
    backgroundColor: coverColors.control,
  },
})
