import { showToast, triggerHaptic } from '@/components/ui'
import type { Clip } from '@/domain/clips/clip'
import { formatCount } from '@/domain/text'
import { useOpenSettings } from '@/hooks/useOpenSettings'
import { useServices } from '@/services/ServicesContext'
import { useClipSaveStore } from '@/store/state/clipSaveStore'
import { removeTake } from '@/store/use-cases/chooseTake'
import { saveClip } from '@/store/use-cases/saveClip'

interface RetrySave {
  isSaving: boolean
  retrySave: () => void
}

/** Saves `keptClips` to the photo library on request, and shows the result. */
export function useRetrySave(keptClips: readonly Clip[]): RetrySave {
  const services = useServices()
  const openSettings = useOpenSettings()
  const isSaving = useClipSaveStore((saves) => keptClips.some(({ id }) => saves[id] !== undefined))

  async function saveClips(): Promise<void> {
    const results = await Promise.all(keptClips.map((clip) => saveClip(services, clip)))
    const missingClips = keptClips.filter((_clip, index) => results[index] === 'fileMissing')

    if (results.includes('permissionDenied')) {
      showToast({
        tone: 'warning',
        message: 'Allow Hookline to add to Photos.',
        action: { label: 'Open Settings', onPress: openSettings },
      })
    } else if (results.includes('failed')) {
      showToast({ tone: 'danger', message: 'Still not saved. Free up some space and try again.' })
    } else if (missingClips.length > 0) {
      showToast({
        tone: 'warning',
        message: `This phone has no video for ${formatCount(missingClips.length, 'take')}.`,
        action: {
          label: 'Remove',
          onPress: () =>
            missingClips.forEach((clip) => removeTake(clip, { shouldResetStatus: false })),
        },
      })
    } else {
      triggerHaptic('success')
      showToast({ tone: 'success', message: `${formatCount(results.length, 'take')} saved` })
    }
  }

  return { isSaving, retrySave: () => void saveClips() }
}
