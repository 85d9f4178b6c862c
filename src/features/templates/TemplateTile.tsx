import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Badge, Gradient, Icon, Text, Touchable, useSurfaceStyle } from '@/components/ui'
import type { Template } from '@/domain/templates'
import { radii, spacing, useIsLargeText, useIsNarrowWindow } from '@/theme'

import { getTemplateGradient } from './templateGradient'

interface TemplateTileProps {
  template: Template
  /** Shows "Free" or a lock. A subscriber sees neither. */
  hasTierBadge: boolean
  onPress: () => void
}

export function TemplateTile({ template, hasTierBadge, onPress }: TemplateTileProps): ReactElement {
  const { name, description, exampleHook, icon, proOnly } = template
  const surfaceStyle = useSurfaceStyle()
  const isLargeText = useIsLargeText()
  const isNarrow = useIsNarrowWindow()
  const tierLabel = proOnly ? 'Pro' : 'Free'
  const labelParts = [name, hasTierBadge && tierLabel, `${description} Example: ${exampleHook}`]

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[surfaceStyle, styles.tile, (isLargeText || isNarrow) && styles.fullWidth]}
    >
      <Gradient colors={getTemplateGradient(template)} style={styles.cover}>
        <View style={styles.header}>
          <Icon name={icon} size={18} color="onFill" />
          {hasTierBadge && (
            <Badge tone="translucent" label={tierLabel} icon={proOnly ? 'lock' : undefined} />
          )}
        </View>
        <Text variant="heading" color="onFill" style={styles.hook}>
          {exampleHook}
        </Text>
      </Gradient>
      <View style={styles.texts}>
        <Text variant="subheadStrong">{name}</Text>
        <Text variant="footnote" color="textSecondary">
          {description}
        </Text>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    padding: spacing.xs,
    borderRadius: radii.card,
    borderCurve: 'continuous',
  },
  fullWidth: { flexBasis: '100%' },
  cover: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: 10,
    borderRadius: radii.card - spacing.xs,
  },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  hook: { fontSize: 18, lineHeight: 22 },
  texts: { paddingHorizontal: 10, paddingVertical: spacing.sm },
})
