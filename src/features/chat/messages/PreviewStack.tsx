import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useShallow } from 'zustand/react/shallow'

import { formatCardSummary } from '@/components/cards'
import { Button, Gradient, Icon, IconButton, Text, Touchable } from '@/components/ui'
import { getCardTitle } from '@/domain/cards/card'
import type { CardPreview, ChatMessage } from '@/domain/chat/message'
import { useCardStore } from '@/store/state/cardStore'
import { getCoverGradient, radii, sizes, spacing } from '@/theme'

import { PreviewSheet } from './PreviewSheet'
import { saveToLibrary } from './saveToLibrary'

/** The cards of a reply as short covers, so that their hooks and lengths fit on one screen. */
export function PreviewStack({ reply }: { reply: ChatMessage }): ReactElement {
  const unsavedPreviews = useCardStore(
    useShallow((cards) => reply.cards.filter(({ id }) => !cards.has(id))),
  )
  const [openPreviewId, setOpenPreviewId] = useState<string | null>(null)
  const openPreview = reply.cards.find(({ id }) => id === openPreviewId)

  return (
    <View style={styles.stack}>
      {reply.cards.map((preview) => (
        <PreviewCover
          key={preview.id}
          preview={preview}
          isSaved={!unsavedPreviews.includes(preview)}
          onOpen={() => setOpenPreviewId(preview.id)}
          onSave={() => saveToLibrary(reply, [preview])}
        />
      ))}
      {unsavedPreviews.length > 1 && (
        <Button
          label="Save all"
          icon="plus"
          size="small"
          onPress={() => saveToLibrary(reply, unsavedPreviews)}
        />
      )}
      {openPreview && (
        <PreviewSheet reply={reply} preview={openPreview} onClose={() => setOpenPreviewId(null)} />
      )}
    </View>
  )
}

interface PreviewCoverProps {
  preview: CardPreview
  isSaved: boolean
  onOpen: () => void
  onSave: () => void
}

function PreviewCover({ preview, isSaved, onOpen, onSave }: PreviewCoverProps): ReactElement {
  const title = getCardTitle(preview)

  return (
    <Gradient colors={getCoverGradient(preview.id)} style={styles.cover}>
      <Touchable
        aria-label={`${title}: ${preview.hook}`}
        accessibilityHint="Shows the whole card"
        pressedScale={0.98}
        onPress={onOpen}
        style={styles.texts}
      >
        <Text variant="footnoteStrong" color="onFill" numberOfLines={2}>
          {formatCardSummary({ ...preview, steps: [] })}
        </Text>
        <Text variant="headline" color="onFill">
          {preview.hook}
        </Text>
      </Touchable>
      {isSaved ? (
        <View style={styles.savedLabel}>
          <Icon name="check-circle" size={18} color="onFill" />
          <Text variant="caption" color="onFill">
            Saved
          </Text>
        </View>
      ) : (
        <IconButton
          icon="plus"
          label={`Save to library: ${title}`}
          variant="translucent"
          onPress={onSave}
        />
      )}
    </Gradient>
  )
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  cover: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.md,
    borderRadius: radii.card,
  },
  texts: { flex: 1, gap: spacing.xs, padding: spacing.lg, paddingRight: spacing.sm },
  savedLabel: { alignItems: 'center', gap: spacing.xs, minWidth: sizes.touchTarget },
})
