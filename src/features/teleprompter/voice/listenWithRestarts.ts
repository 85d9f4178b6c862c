import type {
  ListenOptions,
  RecognitionEndReason,
  SpeechRecognitionService,
} from '@/services/speechRecognition'
import type { Unsubscribe } from '@/services/unsubscribe'

/** The delay before each consecutive restart. A result resets the count. */
const RESTART_DELAYS_MS = [250, 500, 1000]
const SILENCE_RESTART_DELAY_MS = 100

export type ListeningFailure = Exclude<RecognitionEndReason, 'silence'>

interface RestartOptions extends Pick<ListenOptions, 'locale' | 'onResult'> {
  getExpectedText: () => string
  onFailure: (failure: ListeningFailure) => void
}

/** Listens until the returned function is called, and restarts a recogniser that ends by itself. */
export function listenWithRestarts(
  service: Pick<SpeechRecognitionService, 'listen'>,
  { locale, getExpectedText, onResult, onFailure }: RestartOptions,
): Unsubscribe {
  let restartCount = 0
  let openTranscript = ''
  let cancel = startRun()

  function startRun(): Unsubscribe {
    return service.listen({
      locale,
      expectedText: getExpectedText(),
      onResult: (result) => {
        restartCount = 0
        openTranscript = result.isFinal ? '' : result.transcript
        onResult(result)
      },
      onEnd: handleEnd,
    })
  }

  function handleEnd(reason: RecognitionEndReason): void {
    // Otherwise the next run's first result would count as a revision of this transcript.
    if (openTranscript !== '') onResult({ transcript: openTranscript, isFinal: true })
    openTranscript = ''

    const delayMs = RESTART_DELAYS_MS[restartCount]
    if (reason === 'silence') {
      scheduleRestart(SILENCE_RESTART_DELAY_MS)
    } else if (reason === 'stopped' && delayMs !== undefined) {
      restartCount += 1
      scheduleRestart(delayMs)
    } else {
      onFailure(reason)
    }
  }

  function scheduleRestart(delayMs: number): void {
    const timer = setTimeout(() => {
      cancel = startRun()
    }, delayMs)
    cancel = () => clearTimeout(timer)
  }

  return () => cancel()
}
