import { use, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Gradient, Text } from '@/components/ui'
import { isUnshot, type VideoCard } from '@/domain/cards/card'
import { getOpeningWords } from '@/domain/cards/openingWords'
import { formatDuration } from '@/domain/dates'
import { estimateCardDurationSec } from '@/domain/script/speechDuration'
import { getCoverGradient, MAX_COMPACT_FONT_SCALE } from '@/theme'

import { FootageContext } from './FootageContext'
import { FrameImage } from './FrameImage'

interface CardThumbnailProps {
  card: VideoCard
  /** `small` has no text. */
  size?: 'regular' | 'small'
}

/** A card's 9:16 cover: a frame of its video once it is shot, and otherwise its opening words. */
export function CardThumbnail({ card, size = 'regular' }: CardThumbnailProps): ReactElement {
  const { frameUris } = use(FootageContext)
  const frameUri = isUnshot(card) ? undefined : frameUris.get(card.id)
  const hasText = size === 'regular'
  const durationSec = estimateCardDurationSec(card)

  return (
    <Gradient aria-hidden colors={getCoverGradient(card.id)} style={styles[size]}>
      {frameUri !== undefined && <FrameImage uri={frameUri} />}
      {hasText && frameUri === undefined && (
        <Text
          variant="caption"
          color="onFill"
          numberOfLines={4}
          maxFontSizeMultiplier={1}
          style={styles.openingWords}
        >
          {getOpeningWords(card)}
        </Text>
      )}
      {hasText && durationSec > 0 && (
        <Text
          variant="caption"
          color="onFill"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.duration}
        >
          {formatDuration(durationSec)}
        </Text>
      )}
    </Gradient>
  )
}

const styles = StyleSheet.create({
  regular: { width: 48, height: 85, paddingLeft: 5, paddingVertical: 7, borderRadius: 12 },
  small: { width: 22, height: 38, borderRadius: 6 },
  openingWords: { paddingRight: 2, fontSize: 9, lineHeight: 11, letterSpacing: -0.25 },
  duration: { marginTop: 'auto' },
})
