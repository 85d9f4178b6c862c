import { useServices } from '@/services/ServicesContext'
import { findVideoUri, useClipFileStore } from '@/store/state/clipFileStore'

/** Returns the URI of the app's own copy of a clip's video, or `null` when there is none. */
export function useVideoUri(clipId: string): string | null {
  const services = useServices()
  const video = useClipFileStore(({ videos }) => videos.get(clipId))
  return findVideoUri(services, video)
}
