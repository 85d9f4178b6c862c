import {
  ExpoSpeechRecognitionModule as recognizer,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition'
import { Platform } from 'react-native'

import { listRareWords } from '@/domain/voice/rareWords'
import type {
  ListenOptions,
  RecognitionEndReason,
  RecognitionLocales,
  SpeechRecognitionService,
} from '@/services/speechRecognition'
import type { Unsubscribe } from '@/services/unsubscribe'

/** Before Android 13, `requiresOnDeviceRecognition` is only a preference. */
const ANDROID_13_API_LEVEL = 33
const MAX_CONTEXTUAL_STRING_COUNT = 100

const END_REASONS: Partial<Record<ExpoSpeechRecognitionErrorCode, RecognitionEndReason>> = {
  'no-speech': 'silence',
  'speech-timeout': 'silence',
  'not-allowed': 'microphoneDenied',
  'language-not-supported': 'languageMissing',
  // With the patch in patches/, iOS reports this for a locale that has no model on the phone.
  'service-not-allowed': 'languageMissing',
}

/** Exists between runs. On iOS, `abort` can overtake `start`, which then opens the microphone. */
let lateStartListener: { remove: () => void } | undefined

export function createDeviceSpeechRecognitionService(): SpeechRecognitionService {
  return {
    getLocales,
    downloadLocale: async (locale) => {
      const { status } = await recognizer.androidTriggerOfflineModelDownload({ locale })
      return status === 'download_success' ? 'installed' : 'pending'
    },
    listen,
  }
}

async function getLocales(): Promise<RecognitionLocales | null> {
  if (Platform.OS !== 'android') {
    // iOS reveals whether a locale has a model only when recognition starts.
    const { locales } = await recognizer.getSupportedLocales({})
    return { installed: locales, downloadable: [] }
  }
  if (Platform.Version < ANDROID_13_API_LEVEL || !recognizer.supportsOnDeviceRecognition()) {
    return null
  }
  const { locales, installedLocales } = await recognizer.getSupportedLocales({})
  return { installed: installedLocales, downloadable: locales }
}

function listen({ locale, expectedText, onResult, onEnd }: ListenOptions): Unsubscribe {
  lateStartListener?.remove()
  // The events are global, so those of an aborted run can arrive before this run's `start`.
  let hasStarted = false
  const listeners = [
    recognizer.addListener('start', () => {
      hasStarted = true
    }),
    recognizer.addListener('result', ({ results: [result], isFinal }) => {
      if (hasStarted && result) onResult({ transcript: result.transcript, isFinal })
    }),
    recognizer.addListener('error', ({ error }) => {
      if (error !== 'aborted') reportEnd(END_REASONS[error] ?? 'stopped')
    }),
    recognizer.addListener('end', () => {
      if (hasStarted) reportEnd('stopped')
    }),
  ]

  function stopListening(): void {
    for (const listener of listeners) listener.remove()
    // `stop` can raise an error on Android.
    recognizer.abort()
    lateStartListener?.remove()
    lateStartListener = recognizer.addListener('start', () => recognizer.abort())
  }

  function reportEnd(reason: RecognitionEndReason): void {
    stopListening()
    onEnd(reason)
  }

  recognizer.start({
    lang: locale,
    requiresOnDeviceRecognition: true,
    continuous: true,
    interimResults: true,
    maxAlternatives: 1,
    contextualStrings: listRareWords(expectedText).slice(0, MAX_CONTEXTUAL_STRING_COUNT),
    // The library's `measurement` mode would remain afterwards, and lower the volume of playback.
    iosCategory: {
      category: 'playAndRecord',
      categoryOptions: ['defaultToSpeaker', 'allowBluetooth'],
      mode: 'default',
    },
  })

  return stopListening
}
