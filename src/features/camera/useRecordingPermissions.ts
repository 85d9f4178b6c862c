import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'

import { useShowError } from '@/hooks/useShowError'
import { useServices } from '@/services/ServicesContext'
import { requestPermission, usePermissionStore } from '@/store/state/permissionStore'

export const RECORDING_PERMISSIONS = ['camera', 'microphone', 'photoLibrary'] as const

export type RecordingPermission = (typeof RECORDING_PERMISSIONS)[number]

export interface RecordingPermissions {
  canRecord: boolean
  /** The first missing permission, if the user has denied it. */
  deniedPermission: RecordingPermission | undefined
  /** True only after the user has chosen to record without the microphone. */
  isMuted: boolean
  isRequesting: boolean
  /** Shows the system prompts in order, and stops at the first denial. */
  requestPermissions: () => void
  acceptMutedRecording: () => void
}

export function useRecordingPermissions(): RecordingPermissions {
  const services = useServices()
  const showError = useShowError()
  const statuses = usePermissionStore()
  const [isMutedRecordingAccepted, setIsMutedRecordingAccepted] = useState(false)
  const isMuted = isMutedRecordingAccepted && statuses.microphone !== 'granted'
  const missingPermissions = RECORDING_PERMISSIONS.filter(
    (name) => statuses[name] !== 'granted' && !(name === 'microphone' && isMuted),
  )

  async function requestUntilDenied(): Promise<RecordingPermission | null> {
    for (const name of missingPermissions) {
      if ((await requestPermission(services, name)) !== 'granted') return name
    }
    return null
  }

  const request = useMutation({
    mutationFn: requestUntilDenied,
    onError: (error) => showError('Couldn’t ask for access. Try again.', error),
  })

  const [nextPermission] = missingPermissions
  // After one denial Android can still prompt, so the status alone does not show it.
  const isDenied =
    nextPermission !== undefined &&
    (statuses[nextPermission] === 'blocked' || request.data === nextPermission)

  return {
    canRecord: nextPermission === undefined,
    deniedPermission: isDenied ? nextPermission : undefined,
    isMuted,
    isRequesting: request.isPending,
    requestPermissions: () => request.mutate(),
    acceptMutedRecording: () => setIsMutedRecordingAccepted(true),
  }
}
