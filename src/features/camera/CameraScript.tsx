import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { ScrollingScript, type ScriptScroll } from '@/components/teleprompter'
import { Badge } from '@/components/ui'
import { usePreferencesStore } from '@/store/state/preferencesStore'
import { spacing } from '@/theme'

interface CameraScriptProps {
  scroll: ScriptScroll
  /** Whether the script is paused while the recording continues. */
  isPaused: boolean
  onTap: () => void
}

export function CameraScript({ scroll, isPaused, onTap }: CameraScriptProps): ReactElement {
  const fontSize = usePreferencesStore((state) => state.teleprompter.cameraFontSize)

  return (
    <>
      <ScrollingScript scroll={scroll} variant="overlay" fontSize={fontSize} onTap={onTap} />
      {isPaused && <Badge icon="pause" label="Script paused" style={styles.badge} />}
    </>
  )
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', right: spacing.md, bottom: spacing.sm },
})
