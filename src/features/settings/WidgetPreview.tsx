import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Gradient, Icon, Text } from '@/components/ui'
import { getWidgetContent } from '@/domain/planning/widgetContent'
import { useBrands } from '@/hooks/useBrands'
import { useAllCards } from '@/hooks/useCards'
import { useNow } from '@/hooks/useNow'
import { useEntitlementStore } from '@/store/state/entitlementStore'
import { radii, spacing, useTheme } from '@/theme'
import { getWidgetAccessibilityLabel, getWidgetProps } from '@/widgets/widgetProps'

/** The medium home-screen widget with its current content, drawn inside the app. */
export function WidgetPreview(): ReactElement {
  const { colorScheme, shadows } = useTheme()
  const cards = useAllCards()
  const brands = useBrands()
  const entitlement = useEntitlementStore((state) => state.entitlement)
  const now = useNow()
  const widget = getWidgetProps(getWidgetContent({ cards, brands, entitlement }, now), now)
  const palette = widget.palettes[colorScheme]

  return (
    <View
      accessible
      role="img"
      aria-label={getWidgetAccessibilityLabel(widget)}
      style={[styles.frame, { boxShadow: shadows.floating }]}
    >
      <Gradient colors={[palette.gradientStart, palette.gradientEnd]} style={styles.widget}>
        <View style={styles.heading}>
          <Icon name="video" size={13} color={palette.heading} />
          <Text variant="badge" color={palette.heading}>
            Next video
          </Text>
        </View>
        <Text variant="heading" color={palette.title} numberOfLines={2}>
          {widget.title}
        </Text>
        {widget.description !== '' && (
          <Text variant="subhead" color={palette.detail} numberOfLines={2}>
            {widget.description}
          </Text>
        )}
        <Text variant="footnoteStrong" color={palette.detail}>
          {widget.detail}
        </Text>
        {widget.brandName !== '' && (
          <Text variant="footnote" color={palette.detail} numberOfLines={1}>
            {widget.brandName}
          </Text>
        )}
      </Gradient>
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', width: '100%', maxWidth: 364, borderRadius: radii.card },
  widget: { minHeight: 158, gap: 2, padding: spacing.lg, borderRadius: radii.card },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    marginBottom: 'auto',
    paddingBottom: spacing.sm,
  },
})
