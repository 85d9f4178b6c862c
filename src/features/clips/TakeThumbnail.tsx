import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { FrameImage } from '@/components/cards'
import { Gradient, Icon, Text, Touchable, type IconName } from '@/components/ui'
import { isUnsaved } from '@/domain/clips/clip'
import { formatTakeName, type Take } from '@/domain/clips/takes'
import { formatDuration } from '@/domain/dates'
import { useClipFileStore } from '@/store/state/clipFileStore'
import { getCoverGradient, MAX_COMPACT_FONT_SCALE, radii, shootingColors, spacing } from '@/theme'

interface TakeThumbnailProps {
  take: Take
  onPress: () => void
}

export function TakeThumbnail({ take, onPress }: TakeThumbnailProps): ReactElement {
  const { clip, isStarred } = take
  const frameUri = useClipFileStore(({ thumbnails }) => thumbnails.get(clip.id)?.uri)
  const duration = formatDuration(clip.durationSec)
  const labelParts = [
    formatTakeName(take),
    duration,
    isStarred && 'Starred',
    isUnsaved(clip) && 'Not saved',
  ]

  return (
    <Touchable aria-label={labelParts.filter(Boolean).join(', ')} onPress={onPress}>
      <Gradient colors={getCoverGradient(clip.cardId)} style={styles.thumbnail}>
        {frameUri === undefined ? (
          <Icon name="film" size={18} color="onFill" />
        ) : (
          <FrameImage uri={frameUri} />
        )}
        <View style={styles.marks}>
          {isUnsaved(clip) && <Mark icon="alert-triangle" />}
          {isStarred && <Mark icon="star-filled" />}
        </View>
        <Text
          variant="caption"
          color="onFill"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.duration}
        >
          {duration}
        </Text>
      </Gradient>
    </Touchable>
  )
}

function Mark({ icon }: { icon: IconName }): ReactElement {
  return (
    <View style={styles.mark}>
      <Icon name={icon} size={12} color={shootingColors.direction} />
    </View>
  )
}

const styles = StyleSheet.create({
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 50,
    height: 88,
    borderRadius: 12,
  },
  marks: { position: 'absolute', top: 3, right: 3, flexDirection: 'row', gap: 3 },
  mark: {
    padding: spacing.xs,
    borderRadius: radii.capsule,
    backgroundColor: shootingColors.overlay,
  },
  duration: { position: 'absolute', left: 6, bottom: 7 },
})
