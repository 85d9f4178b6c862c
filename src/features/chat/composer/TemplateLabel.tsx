import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon, IconButton, Text } from '@/components/ui'
import { findTemplate } from '@/domain/templates'
import { prefillDraft, useDraftField } from '@/store/state/draftStore'
import { radii, spacing, useTheme } from '@/theme'

/** Names the draft's template, if it has one, with a button that removes it. */
export function TemplateLabel({ brandId }: { brandId: string }): ReactElement | null {
  const { colors } = useTheme()
  const template = findTemplate(useDraftField(brandId, 'templateId'))

  if (!template) return null
  return (
    <View style={[styles.label, { backgroundColor: colors.accentBackground }]}>
      <Icon name={template.icon} size={16} color="accent" />
      <Text variant="subheadStrong" color="accent" numberOfLines={1} style={styles.name}>
        {template.name}
      </Text>
      <IconButton
        icon="x"
        label="Remove template"
        variant="plain"
        color="accent"
        onPress={() => prefillDraft(brandId, { text: '', templateId: null })}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.card,
  },
  name: { flex: 1 },
})
