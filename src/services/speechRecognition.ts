import type { RecognitionResult } from '@/domain/voice/transcriptDiffer'

import type { Unsubscribe } from './unsubscribe'

/** BCP 47 tags. */
export interface RecognitionLocales {
  installed: string[]
  downloadable: string[]
}

export type RecognitionEndReason = 'silence' | 'microphoneDenied' | 'languageMissing' | 'stopped'

export interface ListenOptions {
  locale: string
  /** The text that the speaker is about to read. It helps with names and rare words. */
  expectedText: string
  onResult: (result: RecognitionResult) => void
  /** Called at most once, and not after the caller has stopped listening. */
  onEnd: (reason: RecognitionEndReason) => void
}

/** Recognises speech on the phone only. No audio or transcript is sent, stored or logged. */
export interface SpeechRecognitionService {
  /** Returns null when the phone cannot recognise speech without a server. */
  getLocales: () => Promise<RecognitionLocales | null>
  /** `pending` means that the system will finish the download later. */
  downloadLocale: (locale: string) => Promise<'installed' | 'pending'>
  /** Needs the microphone permission and an installed locale. */
  listen: (options: ListenOptions) => Unsubscribe
}
