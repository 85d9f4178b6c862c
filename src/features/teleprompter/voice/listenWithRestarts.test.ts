import type { ListenOptions, RecognitionEndReason } from '@/services/speechRecognition'

import { listenWithRestarts } from './listenWithRestarts'

function startListening() {
  const listen = jest.fn((_options: ListenOptions) => jest.fn())
  const listeners = { onResult: jest.fn(), onFailure: jest.fn() }
  const stop = listenWithRestarts(
    { listen },
    { locale: 'en-GB', getExpectedText: () => '', ...listeners },
  )
  const getCurrentRun = () => listen.mock.lastCall?.[0]

  function endRuns(reason: RecognitionEndReason, runCount: number) {
    for (let count = 0; count < runCount; count += 1) {
      getCurrentRun()?.onEnd(reason)
      jest.runOnlyPendingTimers()
    }
  }

  return { ...listeners, listen, stop, getCurrentRun, endRuns }
}

describe('listenWithRestarts', () => {
  it('restarts after any number of silences', () => {
    const { endRuns, listen } = startListening()

    endRuns('silence', 20)

    expect(listen).toHaveBeenCalledTimes(21)
  })

  it('fails when four runs in a row stop without a result', () => {
    const { endRuns, onFailure } = startListening()

    endRuns('stopped', 4)

    expect(onFailure.mock.calls).toEqual([['stopped']])
  })

  it('resets the restart count after a result', () => {
    const { endRuns, getCurrentRun, onFailure } = startListening()
    endRuns('stopped', 3)

    getCurrentRun()?.onResult({ transcript: 'rinse', isFinal: true })
    endRuns('stopped', 3)

    expect(onFailure).not.toHaveBeenCalled()
  })

  it('fails at once for a missing language', () => {
    const { endRuns, onFailure } = startListening()

    endRuns('languageMissing', 1)

    expect(onFailure).toHaveBeenCalledWith('languageMissing')
  })

  it('finalises the open segment when a run ends', () => {
    const { endRuns, getCurrentRun, onResult } = startListening()
    getCurrentRun()?.onResult({ transcript: 'rinse', isFinal: false })

    endRuns('stopped', 1)

    expect(onResult).toHaveBeenLastCalledWith({ transcript: 'rinse', isFinal: true })
  })

  it('cancels a pending restart when it is stopped', () => {
    const { getCurrentRun, listen, stop } = startListening()
    getCurrentRun()?.onEnd('stopped')

    stop()
    jest.runOnlyPendingTimers()

    expect(listen).toHaveBeenCalledTimes(1)
  })
})
