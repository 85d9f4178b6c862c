import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Gradient, Icon, Text, type IconName } from '@/components/ui'
import type { VideoCard } from '@/domain/cards/card'
import { formatDuration } from '@/domain/dates'
import { estimateCardDurationSec } from '@/domain/script/speechDuration'
import { findTemplate } from '@/domain/templates'
import { getCoverGradient, MAX_COMPACT_FONT_SCALE } from '@/theme'

const SOURCE_ICONS: Record<VideoCard['source'], IconName> = {
  ai: 'zap',
  manual: 'edit-3',
  duplicate: 'copy',
}

/** A card's 9:16 cover, with the icon of its template or source and its speaking time. */
export function CardThumbnail({ card }: { card: VideoCard }): ReactElement {
  const template = card.templateId ? findTemplate(card.templateId) : undefined
  const durationSec = estimateCardDurationSec(card)

  return (
    <Gradient aria-hidden colors={getCoverGradient(card.id)} style={styles.thumbnail}>
      <Icon name={template?.icon ?? SOURCE_ICONS[card.source]} size={18} color="onFill" />
      {durationSec > 0 && (
        <Text
          variant="caption"
          color="onFill"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {formatDuration(durationSec)}
        </Text>
      )}
    </Gradient>
  )
}

const styles = StyleSheet.create({
  thumbnail: {
    justifyContent: 'space-between',
    width: 48,
    height: 85,
    paddingLeft: 7,
    paddingVertical: 7,
    borderRadius: 12,
  },
})
