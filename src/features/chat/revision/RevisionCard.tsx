import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { NumberedSteps, ScriptText } from '@/components/cards'
import { Badge, Icon, Surface, Text, Touchable } from '@/components/ui'
import { getCardTitle } from '@/domain/cards/card'
import type { CardPreview, ChatMessage } from '@/domain/chat/message'
import {
  getFieldText,
  listChangedFields,
  CONTENT_FIELD_NAMES,
  type ContentFieldName,
} from '@/domain/chat/revision'
import { formatDuration } from '@/domain/dates'
import { estimateCardDurationSec } from '@/domain/script/speechDuration'
import { sizes, spacing } from '@/theme'

import { DiffText } from './DiffText'
import { RevisionActions } from './RevisionActions'
import { PreviewSheet } from '../messages/PreviewSheet'

interface RevisionCardProps {
  reply: ChatMessage
  /** The card as it was sent. */
  original: CardPreview
  revision: CardPreview
}

/** What a reply changed in an attached card. */
export function RevisionCard({ reply, original, revision }: RevisionCardProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const changedFields = listChangedFields(original, revision)
  const unchangedFields = CONTENT_FIELD_NAMES.filter(
    (field) => field !== 'title' && !changedFields.includes(field),
  )
  const title = getCardTitle(revision)
  const oldTime = formatDuration(estimateCardDurationSec(original))
  const newTime = formatDuration(estimateCardDurationSec(revision))

  function renderChange(field: ContentFieldName): ReactElement {
    const oldText = getFieldText(original, field)
    if (oldText === '' && field === 'script') return <ScriptText script={revision.script} />
    if (oldText === '' && field === 'steps') return <NumberedSteps steps={revision.steps} />
    return <DiffText oldText={oldText} newText={getFieldText(revision, field)} />
  }

  return (
    <Surface style={styles.card}>
      <Touchable
        aria-label={`${title}, from ${oldTime} to ${newTime}`}
        accessibilityHint="Shows the whole card"
        pressedScale={0.98}
        onPress={() => setIsSheetOpen(true)}
        style={styles.header}
      >
        <Text variant="headline" style={styles.title}>
          {title}
        </Text>
        <Icon name="chevron-right" size={16} color="textSecondary" />
        <Badge
          tone="success"
          label={original.script.trim() === '' ? newTime : `${oldTime} → ${newTime}`}
          style={styles.time}
        />
      </Touchable>
      {changedFields.map((field) => (
        <View key={field} style={styles.field}>
          <Text variant="overline" color="textSecondary">
            {field}
          </Text>
          {renderChange(field)}
        </View>
      ))}
      {unchangedFields.length > 0 && (
        <Text variant="footnote" color="textSecondary">
          {formatUnchangedFields(unchangedFields)}
        </Text>
      )}
      <RevisionActions reply={reply} original={original} revision={revision} />
      {isSheetOpen && (
        <PreviewSheet
          reply={reply}
          preview={revision}
          saveLabel="Save as new"
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Surface>
  )
}

function formatUnchangedFields(fields: readonly ContentFieldName[]): string {
  const names = [fields.slice(0, -1).join(', '), fields.at(-1)].filter(Boolean).join(' or ')
  return `No change to the ${names}.`
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingTop: spacing.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.sm,
    paddingVertical: spacing.sm,
  },
  title: { flexShrink: 1 },
  time: { flexShrink: 0, marginLeft: 'auto' },
  field: { gap: spacing.sm },
})
