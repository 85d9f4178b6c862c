import { use, type ReactElement } from 'react'
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useStore } from 'zustand'

import { App } from '@/App'
import { Text } from '@/components/ui'
import type { Clip } from '@/domain/clips/clip'
import { setClipFile } from '@/store/state/clipFileStore'
import { darkColors, radii, spacing, ThemeProvider } from '@/theme'
import { buildFakeVideo } from '@dev/fakes/clipFiles'
import { DeveloperMenu } from '@dev/menu/DeveloperMenu'
import { DeviceControls } from '@dev/menu/DeviceControls'
import { MenuModal } from '@dev/menu/MenuModal'
import { setMenuOpen } from '@dev/menu/menuStore'
import { VoiceControls } from '@dev/menu/VoiceControls'

import { createBrowserServices } from './createBrowserServices'
import { pinDocumentTitle } from './pinDocumentTitle'
import { preventHandleScrolling } from './preventHandleScrolling'
import './preview.css'

const PHONE_SIZE = { width: 390, height: 844 }
const MAX_PHONE_WIDTH = 430
const MIN_SIDE_PANEL_WINDOW_WIDTH = 860
const IS_DESKTOP = !matchMedia('(pointer: coarse)').matches

const servicesPromise = createBrowserServices()
pinDocumentTitle()
preventHandleScrolling()

/**
 * The app, with the developer menu beside it or behind a bar above it. It has the width of a phone
 * on a desktop, and fills the window of a touch screen.
 */
export default function BrowserRoot(): ReactElement {
  const services = use(servicesPromise)
  const { width } = useWindowDimensions()
  const hasSidePanel = IS_DESKTOP && width >= MIN_SIDE_PANEL_WINDOW_WIDTH
  const { orientation } = useStore(services.orientation.store)
  const isLandscape = IS_DESKTOP && orientation === 'landscape'

  function addSampleVideo(clip: Clip): void {
    setClipFile('videos', clip.id, services.clipFiles.writeFile(buildFakeVideo(clip)))
  }

  const menu = (
    <DeveloperMenu billing={services.billing} addSampleVideo={addSampleVideo}>
      <VoiceControls service={services.speechRecognition} />
      <DeviceControls services={services} />
    </DeveloperMenu>
  )

  return (
    <ThemeProvider colorScheme="dark">
      <View style={styles.window}>
        {!hasSidePanel && (
          <Pressable
            id="developer-bar"
            role="button"
            onPress={() => setMenuOpen(true)}
            style={styles.bar}
          >
            <Text variant="footnote" color="textSecondary">
              Developer menu
            </Text>
          </Pressable>
        )}
        <View style={[styles.columns, hasSidePanel && styles.paddedColumns]}>
          <View
            style={[
              styles.column,
              hasSidePanel && styles.framedColumn,
              isLandscape && styles.landscapeColumn,
            ]}
          >
            <App services={services} />
          </View>
          {hasSidePanel ? (
            <View style={[styles.column, styles.framedColumn]}>{menu}</View>
          ) : (
            <MenuModal>{menu}</MenuModal>
          )}
        </View>
      </View>
    </ThemeProvider>
  )
}

const styles = StyleSheet.create({
  window: { flex: 1, justifyContent: 'center', backgroundColor: darkColors.surface },
  bar: { alignItems: 'center', paddingVertical: spacing.xs },
  columns: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  paddedColumns: { gap: spacing.xxl, margin: spacing.lg, maxHeight: PHONE_SIZE.height },
  column: { flex: 1, maxWidth: IS_DESKTOP ? MAX_PHONE_WIDTH : undefined, overflow: 'hidden' },
  framedColumn: { maxWidth: PHONE_SIZE.width, borderRadius: radii.card },
  landscapeColumn: {
    flex: 3,
    alignSelf: 'center',
    maxWidth: PHONE_SIZE.height,
    height: PHONE_SIZE.width,
  },
})
