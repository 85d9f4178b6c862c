import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Badge, CheckMark, Text, Touchable, useSurfaceStyle } from '@/components/ui'
import { formatPlanQuota, PLAN_LABELS } from '@/domain/billing/subscriptionStatus'
import { formatCount } from '@/domain/text'
import type { Product } from '@/services/billing'
import { radii, spacing, useIsLargeText, useTheme } from '@/theme'

import { BILLING_PERIOD_LABELS } from './productLabels'

interface PlanOptionProps {
  product: Product
  savingPercent: number | null
  selected: boolean
  disabled: boolean
  onSelect: () => void
}

export function PlanOption({
  product,
  savingPercent,
  selected,
  disabled,
  onSelect,
}: PlanOptionProps): ReactElement {
  const { colors } = useTheme()
  const isLargeText = useIsLargeText()
  const surfaceStyle = useSurfaceStyle()
  const { plan, price, trialDays } = product
  const period = BILLING_PERIOD_LABELS[plan]
  const periodPrice = `${price} ${period}`
  const trialLabel = trialDays > 0 ? `${formatCount(trialDays, 'day')} free` : null
  const savingLabel = savingPercent === null ? null : `Save ${savingPercent}%`
  const labelParts = [
    PLAN_LABELS[plan],
    periodPrice,
    formatPlanQuota(plan),
    trialLabel,
    savingLabel,
  ]
  const borderColor = selected ? colors.accent : colors.surface

  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={labelParts.filter(Boolean).join(', ')}
      disabled={disabled}
      pressedScale={0.98}
      onPress={onSelect}
      style={[surfaceStyle, styles.option, { borderColor }]}
    >
      <CheckMark checked={selected} />
      <View style={styles.rows}>
        <View style={styles.row}>
          <Text variant="headline">{PLAN_LABELS[plan]}</Text>
          {trialLabel !== null && <Badge label={trialLabel} tone="success" />}
          {savingLabel !== null && <Badge label={savingLabel} tone="success" />}
          {!isLargeText && (
            <Text variant="heading" style={styles.trailingText}>
              {price}
            </Text>
          )}
        </View>
        {isLargeText && <Text variant="heading">{periodPrice}</Text>}
        <View style={styles.row}>
          <Text variant="subhead" color="textSecondary">
            {formatPlanQuota(plan)}
          </Text>
          {!isLargeText && (
            <Text variant="footnote" color="textSecondary" style={styles.trailingText}>
              {period}
            </Text>
          )}
        </View>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderWidth: 2,
    borderRadius: radii.card,
    borderCurve: 'continuous',
  },
  rows: { flex: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  trailingText: { marginLeft: 'auto' },
})
