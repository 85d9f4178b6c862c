import { createStore, type StoreApi } from 'zustand/vanilla'

import type {
  ListenOptions,
  RecognitionEndReason,
  SpeechRecognitionService,
} from '@/services/speechRecognition'

import { createSimulatedSpeaker, type SimulatedSpeaker } from './simulatedSpeaker'

const LOCALES = 'ar-SA de-DE en-GB en-US es-ES fr-FR it-IT ja-JP ko-KR pt-BR th-TH zh-CN'.split(' ')
const ERROR_RATE = 0.12
const IDLE_INTERVAL_MS = 300

export interface FakeSpeechState {
  support: 'installed' | 'downloadable' | 'languageMissing' | 'unsupported'
  /** While set, each run ends with this reason. */
  endReason: RecognitionEndReason | null
  isSpeakerPaused: boolean
}

export interface FakeSpeechRecognitionService extends SpeechRecognitionService {
  store: StoreApi<FakeSpeechState>
  /** Returns null unless the app is listening. */
  getSpeaker: () => SimulatedSpeaker | null
}

/** Reads the expected text in real time, with recognition errors. */
export function createFakeSpeechRecognitionService(): FakeSpeechRecognitionService {
  const store = createStore<FakeSpeechState>(() => ({
    support: 'installed',
    endReason: null,
    isSpeakerPaused: false,
  }))
  let speaker: SimulatedSpeaker | null = null

  function listen({ expectedText, onResult, onEnd }: ListenOptions): () => void {
    speaker = createSimulatedSpeaker({ script: expectedText, errorRate: ERROR_RATE })
    let timer = setTimeout(emitNextEvent, IDLE_INTERVAL_MS)

    function emitNextEvent(): void {
      const { endReason, isSpeakerPaused } = store.getState()
      if (endReason !== null) {
        speaker = null
        onEnd(endReason)
        return
      }
      const word = isSpeakerPaused ? null : speaker?.sayNextWord()
      timer = setTimeout(emitNextEvent, word?.durationMs ?? IDLE_INTERVAL_MS)
      if (word) onResult(word.result)
    }

    return () => {
      clearTimeout(timer)
      speaker = null
    }
  }

  return {
    store,
    listen,
    getSpeaker: () => speaker,
    getLocales: async () => {
      const { support } = store.getState()
      if (support === 'unsupported') return null
      return {
        installed: support === 'installed' ? LOCALES : [],
        downloadable: support === 'downloadable' ? LOCALES : [],
      }
    },
    downloadLocale: async () => {
      store.setState({ support: 'installed' })
      return 'installed'
    },
  }
}
