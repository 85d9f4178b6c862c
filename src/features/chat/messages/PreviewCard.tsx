import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { CardHeader, formatCardSummary } from '@/components/cards'
import { Surface, Text } from '@/components/ui'
import { getCardTitle } from '@/domain/cards/card'
import type { CardPreview, ChatMessage } from '@/domain/chat/message'
import { removeDirections } from '@/domain/script/directions'
import { useCardStore } from '@/store/state/cardStore'
import { spacing, useIsNarrowWindow } from '@/theme'

import { ActionRow } from './ActionRow'
import { PreviewSheet } from './PreviewSheet'
import { SavedRow } from './SavedRow'
import { saveToLibrary } from './saveToLibrary'
import { ImproveButton } from '../revision/ImproveButton'

interface PreviewCardProps {
  reply: ChatMessage
  preview: CardPreview
}

/** The card of a reply that has only one. */
export function PreviewCard({ reply, preview }: PreviewCardProps): ReactElement {
  const isSaved = useCardStore((cards) => cards.has(preview.id))
  // In a narrow window "Save to library" does not fit beside "Read all".
  const isNarrow = useIsNarrowWindow()
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  return (
    <Surface padding={0}>
      <CardHeader
        cardId={preview.id}
        size="compact"
        title={formatCardSummary(preview)}
        hook={preview.hook}
        pressLabel={`${getCardTitle(preview)}: ${preview.hook}`}
        onPress={() => setIsSheetOpen(true)}
      >
        <ImproveButton
          brandId={reply.brandId}
          card={preview}
          variant="translucent"
          size="small"
          style={styles.improveButton}
        />
      </CardHeader>
      <View style={styles.body}>
        {preview.script !== '' && (
          <Text variant="subhead" color="textSecondary" numberOfLines={2}>
            {removeDirections(preview.script).replace(/\s+/g, ' ').trim()}
          </Text>
        )}
        {preview.hashtags.length > 0 && (
          <Text variant="footnoteStrong" color="accent" numberOfLines={1}>
            {preview.hashtags.join(' ')}
          </Text>
        )}
        {isSaved ? (
          <SavedRow label="Saved" cardId={preview.id} />
        ) : (
          <ActionRow
            primary={{
              label: isNarrow ? 'Save' : 'Save to library',
              'aria-label': 'Save to library',
              icon: 'plus',
              onPress: () => saveToLibrary(reply, [preview]),
            }}
            secondary={{ label: 'Read all', onPress: () => setIsSheetOpen(true) }}
          />
        )}
      </View>
      {isSheetOpen && (
        <PreviewSheet reply={reply} preview={preview} onClose={() => setIsSheetOpen(false)} />
      )}
    </Surface>
  )
}

const styles = StyleSheet.create({
  improveButton: { alignSelf: 'flex-start' },
  body: { gap: 10, padding: spacing.lg, paddingTop: 14 },
})
