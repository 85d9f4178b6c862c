import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { ScrollingScript, type ScriptScroll } from '@/components/teleprompter'
import { Badge } from '@/components/ui'
import { usePreferencesStore } from '@/store/state/preferencesStore'
import { spacing } from '@/theme'

import { OverlayButton } from './OverlayButton'

interface CameraScriptProps {
  scroll: ScriptScroll
  /** Whether the script stands still while the recording continues. */
  isPaused: boolean
  onTap: () => void
}

export function CameraScript({ scroll, isPaused, onTap }: CameraScriptProps): ReactElement {
  const fontSize = usePreferencesStore((state) => state.teleprompter.cameraFontSize)

  return (
    <>
      <ScrollingScript scroll={scroll} variant="overlay" fontSize={fontSize} onTap={onTap} />
      <View style={styles.corner}>
        {isPaused && <Badge icon="pause" label="Script paused" />}
        <OverlayButton
          icon="rotate-ccw"
          label="Rewind script"
          onPress={() => scroll.scrollToBlock(0)}
        />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
})
