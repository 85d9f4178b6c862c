import { useNavigation } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Banner, Button, Text, useAnnouncement } from '@/components/ui'
import { useNow } from '@/hooks/useNow'
import type { Product } from '@/services/billing'
import { MAX_COMPACT_FONT_SCALE, spacing, useTheme } from '@/theme'

import { formatPurchaseLabel, formatRenewalTerms } from './productLabels'
import { TermsSheet } from './TermsSheet'
import type { Purchase } from './usePurchase'

interface PaywallFooterProps {
  /** Undefined while no product is on sale. */
  product: Product | undefined
  purchase: Purchase
}

/** The purchase button with its terms, which stay visible while the plans scroll. */
export function PaywallFooter({ product, purchase }: PaywallFooterProps): ReactElement {
  const navigation = useNavigation()
  const insets = useSafeAreaInsets()
  const { colors } = useTheme()
  const now = useNow()
  const [areTermsVisible, setAreTermsVisible] = useState(false)
  // `Banner` announces only the danger tone.
  useAnnouncement(purchase.notice?.tone === 'info' ? purchase.notice.message : undefined)

  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom, borderColor: colors.divider }]}>
      {purchase.notice && <Banner {...purchase.notice} style={styles.notice} />}
      {product && (
        <View style={styles.purchase}>
          <Button
            label={formatPurchaseLabel(product)}
            loading={purchase.pendingRequest === 'purchase'}
            disabled={purchase.pendingRequest !== null}
            onPress={() => purchase.purchasePlan(product.plan)}
          />
          <Text
            variant="footnote"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {formatRenewalTerms(product, now)}
          </Text>
        </View>
      )}
      <View style={styles.links}>
        <Button
          label="Terms"
          variant="plain"
          size="small"
          onPress={() => setAreTermsVisible(true)}
        />
        <Button
          label="Privacy"
          variant="plain"
          size="small"
          onPress={() => navigation.navigate('Privacy')}
        />
      </View>
      {areTermsVisible && <TermsSheet onClose={() => setAreTermsVisible(false)} />}
    </View>
  )
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.gutter, borderTopWidth: 1 },
  notice: { marginTop: spacing.md },
  purchase: { gap: spacing.sm, paddingTop: spacing.md },
  links: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xl },
})
