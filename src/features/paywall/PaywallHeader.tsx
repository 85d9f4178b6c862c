import { LinearGradient } from 'expo-linear-gradient'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { CameraIllustration } from '@/components/illustrations'
import { Text } from '@/components/ui'
import type { PaywallReason } from '@/domain/billing/access'
import { useQuota } from '@/features/quota'
import { useNow } from '@/hooks/useNow'
import { formatLongDate } from '@/services/locale'
import { coverColors, coverGradients, radii, spacing, useIsLargeText } from '@/theme'

import { BenefitList } from './BenefitList'
import { BENEFITS, getFeaturedBenefit } from './benefits'
import { ManualCardButton } from './ManualCardButton'

interface PaywallHeaderProps {
  reason: PaywallReason
  /** Uses smaller text and a smaller illustration, and omits the other benefits. */
  compact: boolean
}

/** The title, the Camera and the benefits, starting with the one that `reason` names. */
export function PaywallHeader({ reason, compact }: PaywallHeaderProps): ReactElement {
  const now = useNow()
  const isLargeText = useIsLargeText()
  const { renewsAt } = useQuota()
  const featured = getFeaturedBenefit(reason, formatLongDate(renewsAt, now))
  const otherBenefits = Object.values(BENEFITS).filter((benefit) => benefit !== featured.benefit)

  return (
    // Unlike `Gradient`, this is vertical, so its top edge matches the flat toolbar above it.
    <LinearGradient
      colors={coverGradients.blue}
      style={[styles.header, compact && styles.compactHeader]}
    >
      <View style={styles.texts}>
        <Text role="heading" variant={compact ? 'title' : 'largeTitle'} color="onFill">
          Hookline Pro
        </Text>
        <View style={[styles.featured, compact && styles.compactFeatured]}>
          <Text variant={compact ? 'subheadStrong' : 'headline'} color="onFill">
            {featured.title}
          </Text>
          <Text variant={compact ? 'footnote' : 'subhead'} color="onFill">
            {featured.message}
          </Text>
          {reason === 'quota' && <ManualCardButton />}
        </View>
        {!compact && <BenefitList benefits={otherBenefits} compact style={styles.benefits} />}
      </View>
      <CameraIllustration compact={compact || isLargeText} />
    </LinearGradient>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.xxl,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    borderCurve: 'continuous',
  },
  compactHeader: { paddingTop: 0, paddingBottom: spacing.lg },
  texts: { flex: 1 },
  featured: { gap: 2, marginTop: spacing.md },
  compactFeatured: { marginTop: spacing.xs },
  benefits: {
    marginTop: spacing.lg,
    paddingTop: spacing.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: coverColors.track,
  },
})
