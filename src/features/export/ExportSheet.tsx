import { useNavigation } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button, ChipGroup, Sheet, Text, triggerHaptic } from '@/components/ui'
import type { VideoCard } from '@/domain/cards/card'
import { setStatus } from '@/domain/cards/status'
import {
  SOCIAL_PLATFORM_IDS,
  SOCIAL_PLATFORMS,
  type SocialPlatformId,
} from '@/domain/export/caption'
import { isPendingPost } from '@/domain/planning/postingDates'
import { updateCard } from '@/store/state/cardStore'
import { runUndoable } from '@/store/state/undoStore'
import { spacing } from '@/theme'

import { CaptionPreview } from './CaptionPreview'
import { FormatList } from './FormatList'

const PLATFORM_OPTIONS = SOCIAL_PLATFORM_IDS.map((id) => ({
  value: id,
  label: SOCIAL_PLATFORMS[id].name,
}))

interface ExportSheetProps {
  card: VideoCard
  onClose: () => void
}

export function ExportSheet({ card, onClose }: ExportSheetProps): ReactElement {
  const navigation = useNavigation()
  const [platformId, setPlatformId] = useState<SocialPlatformId>('instagram')

  function editCard(): void {
    onClose()
    navigation.navigate('CardDetail', { cardId: card.id }, { merge: true, pop: true })
  }

  function markPublished(): void {
    runUndoable('Marked as published', () =>
      updateCard(card.id, (currentCard, now) => setStatus(currentCard, 'published', now)),
    )
    onClose()
    triggerHaptic('success')
  }

  const footer = (card.status === 'shot' || isPendingPost(card)) && (
    <Button label="Mark published" icon="check" variant="secondary" onPress={markPublished} />
  )

  return (
    <Sheet title="Export" onClose={onClose} footer={footer}>
      <View style={styles.caption}>
        <Text role="heading" variant="overline" color="textSecondary">
          Copy the caption for
        </Text>
        <ChipGroup
          label="Platform"
          layout="scroll"
          options={PLATFORM_OPTIONS}
          value={platformId}
          onChange={setPlatformId}
        />
        <CaptionPreview card={card} platform={SOCIAL_PLATFORMS[platformId]} onEditCard={editCard} />
      </View>
      <FormatList source={{ card }} />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  caption: { gap: spacing.sm },
})
