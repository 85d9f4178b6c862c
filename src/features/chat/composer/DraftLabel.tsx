import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon, IconButton, Text, type IconName } from '@/components/ui'
import { getCardTitle } from '@/domain/cards/card'
import type { CardPreview } from '@/domain/chat/message'
import { findTemplate } from '@/domain/templates'
import { prefillDraft, useDraftField } from '@/store/state/draftStore'
import { MAX_COMPACT_FONT_SCALE, radii, spacing, useTheme } from '@/theme'

interface DraftLabelProps {
  brandId: string
  attachedCard: CardPreview | undefined
}

/** Names the draft's attached card, request for ideas or template, with a button that removes it. */
export function DraftLabel({ brandId, attachedCard }: DraftLabelProps): ReactElement | null {
  const task = useDraftField(brandId, 'task')
  const template = findTemplate(useDraftField(brandId, 'templateId'))

  function clearPrefill(): void {
    prefillDraft(brandId, { text: '' })
  }

  if (attachedCard) {
    return (
      <Label
        icon="paperclip"
        name={getCardTitle(attachedCard)}
        cost="uses 1 AI card"
        removeLabel="Remove attached card"
        onRemove={clearPrefill}
      />
    )
  }
  if (task?.type === 'ideas') {
    return (
      <Label
        icon="list"
        name="Ideas"
        cost="uses no AI card"
        removeLabel="Cancel ideas"
        onRemove={clearPrefill}
      />
    )
  }
  if (!template) return null
  return (
    <Label
      icon={template.icon}
      name={template.name}
      removeLabel="Remove template"
      onRemove={clearPrefill}
    />
  )
}

interface LabelProps {
  icon: IconName
  name: string
  cost?: string
  removeLabel: string
  onRemove: () => void
}

function Label({ icon, name, cost, removeLabel, onRemove }: LabelProps): ReactElement {
  const { colors } = useTheme()

  return (
    <View style={[styles.label, { backgroundColor: colors.accentBackground }]}>
      <Icon name={icon} size={16} color="accent" />
      <View style={styles.texts}>
        <Text
          variant="subheadStrong"
          color="accent"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.name}
        >
          {name}
        </Text>
        {cost !== undefined && (
          <Text
            variant="subhead"
            color="accent"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.cost}
          >
            {`· ${cost}`}
          </Text>
        )}
      </View>
      <IconButton icon="x" label={removeLabel} variant="plain" color="accent" onPress={onRemove} />
    </View>
  )
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', paddingLeft: 14, borderRadius: radii.card },
  texts: { flex: 1, flexDirection: 'row', gap: spacing.xs, marginLeft: spacing.sm },
  name: { flexShrink: 1 },
  cost: { flexShrink: 0 },
})
