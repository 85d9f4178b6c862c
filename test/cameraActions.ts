import type { VideoCard } from '@/domain/cards/card'
import { sortClips, type Clip } from '@/domain/clips/clip'
import { useClipStore } from '@/store/state/clipStore'
import type { StoredData } from '@/store/storage/readStoredData'
import { buildFakeVideo } from '@dev/fakes/clipFiles'

import {
  buildCard,
  buildProEntitlement,
  buildScript,
  buildSteps,
  buildTeleprompterPreferences,
  GRANTED_PERMISSIONS,
} from './factories'
import { createFakeServices, type FakeServices } from './fakes/services'
import { advanceTime, navigateTo, pressButton, renderApp } from './renderApp'

/** The card that `renderCamera` opens. Its script takes four seconds. */
export const CAMERA_CARD = buildCard({
  hook: '',
  script: buildScript(1),
  steps: buildSteps(['Wide', 'Hands'], 1),
})

/** Returns fake services with every recording permission granted. */
export function createCameraServices(): FakeServices {
  const services = createFakeServices()
  services.permissions.store.setState(GRANTED_PERMISSIONS)
  return services
}

/** Renders the app on the Camera, with Pro and without a countdown. */
export async function renderCamera(services: FakeServices, data: Partial<StoredData> = {}) {
  const preferences = buildTeleprompterPreferences()
  await renderApp(
    { cards: [CAMERA_CARD], entitlement: buildProEntitlement(), preferences, ...data },
    services,
  )
  await navigateTo('Camera', { cardId: CAMERA_CARD.id })
}

/** Starts a recording and leaves it running after `durationMs`. */
export async function startRecording(durationMs = 0) {
  await pressButton('Start recording')
  await advanceTime(durationMs)
}

export async function recordClip(durationMs = 2000) {
  await startRecording(durationMs)
  await pressButton('Stop recording')
  await advanceTime(0)
}

/** Renders the app on Card detail, with a video for each clip and a photo library that fails. */
export async function renderTakes(card: VideoCard, clips: Clip[]) {
  const services = createCameraServices()
  services.clipFiles.store.setState({ files: clips.map(buildFakeVideo) })
  services.mediaLibrary.store.setState({ shouldFail: true })
  await renderApp({ cards: [card], clips }, services)
  await navigateTo('CardDetail', { cardId: card.id })
  return services
}

/** Returns the stored clips from oldest to newest. */
export function listClips() {
  return sortClips(useClipStore.getState().values())
}
