import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { FrameImage } from '@/components/cards'
import { Banner } from '@/components/ui'
import { isUnsaved, type Clip } from '@/domain/clips/clip'
import { useNow } from '@/hooks/useNow'
import { formatDateTime } from '@/services/locale'
import { useServices } from '@/services/ServicesContext'
import { useClipFileStore } from '@/store/state/clipFileStore'
import { radii, shootingColors, ThemeProvider } from '@/theme'

const PLAYER_HEIGHT_RATIO = 0.54

interface TakePlayerProps {
  clip: Clip
  videoUri: string | null
}

/** Plays a take, or says where it is when the app has no copy. */
export function TakePlayer({ clip, videoUri }: TakePlayerProps): ReactElement {
  const { camera } = useServices()
  const now = useNow()
  const { height } = useWindowDimensions()
  const frameUri = useClipFileStore(({ thumbnails }) => thumbnails.get(clip.id)?.uri)
  const recordedAt = formatDateTime(new Date(clip.recordedAt), now)

  if (videoUri !== null) {
    return (
      <View style={[styles.frame, { height: height * PLAYER_HEIGHT_RATIO }]}>
        <ThemeProvider colorScheme="dark">
          <camera.PlayerView uri={videoUri} />
        </ThemeProvider>
      </View>
    )
  }
  return (
    <>
      {frameUri !== undefined && (
        <View aria-hidden style={[styles.frame, styles.stillFrame]}>
          <FrameImage uri={frameUri} />
        </View>
      )}
      <Banner
        icon="image"
        title={isUnsaved(clip) ? 'This phone has no video for this take' : 'This take is in Photos'}
        message={`Filmed: ${recordedAt}`}
      />
    </>
  )
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    aspectRatio: 9 / 16,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderCurve: 'continuous',
    backgroundColor: shootingColors.panel,
  },
  stillFrame: { height: 220 },
})
