import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Badge, Gradient, Icon, Text, Touchable } from '@/components/ui'
import type { Template } from '@/domain/templates'
import { radii, spacing, useIsLargeText } from '@/theme'

import { getTemplateGradient } from './templateGradient'

interface TemplateTileProps {
  template: Template
  /** Shows "Free" or a lock. A subscriber sees neither. */
  hasTierBadge: boolean
  onPress: () => void
}

export function TemplateTile({ template, hasTierBadge, onPress }: TemplateTileProps): ReactElement {
  const { name, description, icon, proOnly } = template
  const isLargeText = useIsLargeText()
  const tierLabel = proOnly ? 'Pro' : 'Free'

  return (
    <Touchable
      aria-label={[name, hasTierBadge && tierLabel, description].filter(Boolean).join(', ')}
      onPress={onPress}
      style={isLargeText ? styles.fullWidth : styles.halfWidth}
    >
      <Gradient colors={getTemplateGradient(template)} style={styles.cover}>
        <View style={styles.header}>
          <Icon name={icon} size={26} color="onFill" />
          {hasTierBadge && (
            <Badge tone="translucent" label={tierLabel} icon={proOnly ? 'lock' : undefined} />
          )}
        </View>
        <View style={styles.texts}>
          <Text variant="headline" color="onFill">
            {name}
          </Text>
          <Text variant="footnote" color="onFill">
            {description}
          </Text>
        </View>
      </Gradient>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  halfWidth: { flexGrow: 1, flexBasis: '40%' },
  fullWidth: { flexBasis: '100%' },
  cover: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xl,
    minHeight: 196,
    padding: 14,
    borderRadius: radii.card,
  },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  texts: { gap: spacing.xs },
})
