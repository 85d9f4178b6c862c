import { LinearGradient } from 'expo-linear-gradient'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon, Text } from '@/components/ui'
import type { PaywallReason } from '@/domain/billing/access'
import { useQuota } from '@/features/quota'
import { useNow } from '@/hooks/useNow'
import { formatLongDate } from '@/services/locale'
import { coverColors, coverGradients, radii, spacing } from '@/theme'

import { BenefitList } from './BenefitList'
import { BENEFITS, getFeaturedBenefit } from './benefits'
import { ManualCardButton } from './ManualCardButton'

interface PaywallHeaderProps {
  reason: PaywallReason
  hasBenefitList: boolean
}

/** The title and the benefits, starting with the one that `reason` names. */
export function PaywallHeader({ reason, hasBenefitList }: PaywallHeaderProps): ReactElement {
  const now = useNow()
  const { renewsAt } = useQuota()
  const featured = getFeaturedBenefit(reason, formatLongDate(renewsAt, now))
  const otherBenefits = Object.values(BENEFITS).filter((benefit) => benefit !== featured?.benefit)

  return (
    // Unlike `Gradient`, this is vertical, so its top edge matches the flat toolbar above it.
    <LinearGradient colors={coverGradients.blue} style={styles.header}>
      <Text role="heading" variant="largeTitle" color="onFill">
        Hookline Pro
      </Text>
      {featured && (
        <View style={styles.featured}>
          <Icon name={featured.benefit.icon} size={22} color="onFill" />
          <View style={styles.featuredTexts}>
            <Text variant="headline" color="onFill">
              {featured.title}
            </Text>
            <Text variant="subhead" color="onFill">
              {featured.message}
            </Text>
            {reason === 'quota' && <ManualCardButton />}
          </View>
        </View>
      )}
      {!featured && !hasBenefitList && (
        <Text color="onFill">More AI cards, the camera and all your brands.</Text>
      )}
      {hasBenefitList && (
        <BenefitList
          benefits={otherBenefits}
          compact={featured !== null}
          style={featured && styles.indentedList}
        />
      )}
    </LinearGradient>
  )
}

const styles = StyleSheet.create({
  header: {
    gap: 14,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    borderCurve: 'continuous',
  },
  featured: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: 18,
    borderCurve: 'continuous',
    backgroundColor: coverColors.control,
  },
  indentedList: { paddingHorizontal: spacing.lg },
  featuredTexts: { flex: 1, gap: 2 },
})
