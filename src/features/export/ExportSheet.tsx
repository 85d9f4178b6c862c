import { useNavigation } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button, ChipGroup, Sheet, Text } from '@/components/ui'
import type { VideoCard } from '@/domain/cards/card'
import {
  SOCIAL_PLATFORM_IDS,
  SOCIAL_PLATFORMS,
  type SocialPlatformId,
} from '@/domain/export/caption'
import { isPendingPost } from '@/domain/planning/postingDates'
import { spacing } from '@/theme'

import { CaptionPreview } from './CaptionPreview'
import { FormatList } from './FormatList'
import { markPublished } from './markPublished'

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

  function publishAndClose(): void {
    markPublished(card.id)
    onClose()
  }

  const footer = (card.status === 'shot' || isPendingPost(card)) && (
    <Button label="Mark published" icon="check" variant="secondary" onPress={publishAndClose} />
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
