import type { ReactElement } from 'react'
import { Platform } from 'react-native'

import { Banner, useAnnouncement, type ButtonAction } from '@/components/ui'
import { useOpenSettings } from '@/hooks/useOpenSettings'

import type { VoiceFailure } from './prepareVoice'
import type { VoiceMode } from './useVoiceMode'

interface VoiceFailureBannerProps {
  failure: VoiceFailure
  voiceMode: VoiceMode
}

interface FailureContent {
  message: string
  action?: ButtonAction
}

/** Says why the script is back at a fixed speed, and offers the remedy. */
export function VoiceFailureBanner({ failure, voiceMode }: VoiceFailureBannerProps): ReactElement {
  const openSettings = useOpenSettings()
  const { message, action } = getContent(failure, voiceMode, openSettings)
  const isDownloadStatus = failure.reason === 'downloading' || failure.reason === 'downloaded'
  useAnnouncement(message)

  return (
    <Banner
      tone={isDownloadStatus ? 'info' : 'warning'}
      icon={isDownloadStatus ? 'download' : 'mic-off'}
      title="Using a fixed speed"
      message={message}
      action={action}
      onDismiss={voiceMode.dismissFailure}
    />
  )
}

function getContent(
  failure: VoiceFailure,
  { languageName, downloadLocale, setScrollMode }: VoiceMode,
  openSettings: () => void,
): FailureContent {
  const retryAction = { label: 'Retry', onPress: () => setScrollMode('voice') }

  switch (failure.reason) {
    case 'microphoneDenied':
      return {
        message: 'Allow the microphone so the script can follow your voice.',
        action: { label: 'Open Settings', onPress: openSettings },
      }
    case 'unsupported':
      return { message: 'This phone can’t follow your voice without sending it to a server.' }
    case 'languageMissing': {
      const advice =
        Platform.OS === 'ios' ? ' Turning on Dictation for it in Settings may help.' : ''
      return { message: `This phone can’t recognise ${languageName} offline.${advice}` }
    }
    case 'downloadNeeded':
      return {
        message: `To follow your voice, this phone needs to download ${languageName}.`,
        action: { label: 'Download', onPress: () => downloadLocale(failure.locale) },
      }
    case 'downloading':
      return {
        message: `${languageName} is downloading. It can take a few minutes.`,
        action: retryAction,
      }
    case 'downloaded':
      return {
        message: `${languageName} is ready.`,
        action: { ...retryAction, label: 'Follow my voice' },
      }
    case 'downloadFailed':
      return {
        message: `Couldn’t download ${languageName}. Check your connection.`,
        action: { label: 'Retry', onPress: () => downloadLocale(failure.locale) },
      }
    case 'stopped':
      return { message: 'The phone stopped listening.', action: retryAction }
  }
}
