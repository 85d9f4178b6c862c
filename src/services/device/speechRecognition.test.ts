import { EventEmitter } from 'node:events'

import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition'
import { Platform } from 'react-native'

import { createDeviceSpeechRecognitionService } from './speechRecognition'

const mockEvents = new EventEmitter()

jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    start: jest.fn(),
    abort: jest.fn(),
    supportsOnDeviceRecognition: jest.fn(),
    getSupportedLocales: async () => ({ locales: ['en-GB', 'it-IT'], installedLocales: ['en-GB'] }),
    addListener: (name: string, listener: () => void) => {
      mockEvents.on(name, listener)
      return { remove: () => mockEvents.off(name, listener) }
    },
  },
}))

const recognizer = jest.mocked(ExpoSpeechRecognitionModule)
const service = createDeviceSpeechRecognitionService()

afterEach(() => {
  mockEvents.removeAllListeners()
  jest.restoreAllMocks()
})

function emulateAndroid(apiLevel: number, hasOnDeviceRecognizer: boolean) {
  jest.replaceProperty(Platform, 'OS', 'android')
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel)
  recognizer.supportsOnDeviceRecognition.mockReturnValue(hasOnDeviceRecognizer)
}

function startListening() {
  const listeners = { onResult: jest.fn(), onEnd: jest.fn() }
  const stop = service.listen({ locale: 'en-GB', expectedText: 'Ask for balayage.', ...listeners })
  return { ...listeners, stop }
}

describe('getLocales', () => {
  it.each([
    ['Android 12, which may use a server', 32, true],
    ['Android without an on-device recogniser', 34, false],
  ])('returns null on %s', async (_description, apiLevel, hasOnDeviceRecognizer) => {
    emulateAndroid(apiLevel, hasOnDeviceRecognizer)

    expect(await service.getLocales()).toBeNull()
  })

  it('lists only downloaded locales as installed on Android', async () => {
    emulateAndroid(33, true)

    expect(await service.getLocales()).toMatchObject({ installed: ['en-GB'] })
  })
})

describe('listen', () => {
  it('requires on-device recognition and records no file', () => {
    startListening()

    const options = recognizer.start.mock.lastCall?.[0]
    expect(options?.requiresOnDeviceRecognition).toBe(true)
    expect(options?.recordingOptions).toBeUndefined()
  })

  it('forwards each result that has a transcript', () => {
    const { onResult } = startListening()

    mockEvents.emit('start')
    mockEvents.emit('result', { results: [], isFinal: false })
    mockEvents.emit('result', { results: [{ transcript: 'ask' }], isFinal: true })

    expect(onResult.mock.calls).toEqual([[{ transcript: 'ask', isFinal: true }]])
  })

  it.each([
    ['no-speech', 'silence'],
    ['not-allowed', 'microphoneDenied'],
    ['service-not-allowed', 'languageMissing'],
    ['audio-capture', 'stopped'],
  ])('reports the error %s once, as %s', (error, expectedReason) => {
    const { onEnd } = startListening()

    mockEvents.emit('start')
    mockEvents.emit('error', { error })
    mockEvents.emit('end')

    expect(onEnd.mock.calls).toEqual([[expectedReason]])
  })

  it('releases the microphone after an error', () => {
    startListening()
    recognizer.abort.mockClear()

    mockEvents.emit('error', { error: 'client' })

    expect(recognizer.abort).toHaveBeenCalledTimes(1)
  })

  it('aborts a run that starts after it was stopped', () => {
    startListening().stop()
    recognizer.abort.mockClear()

    mockEvents.emit('start')

    expect(recognizer.abort).toHaveBeenCalledTimes(1)
  })

  it('does not abort the run that follows a stopped run', () => {
    startListening().stop()
    startListening()
    recognizer.abort.mockClear()

    mockEvents.emit('start')

    expect(recognizer.abort).not.toHaveBeenCalled()
  })

  it('ignores the late events of an aborted run', () => {
    startListening().stop()
    const { onEnd } = startListening()

    mockEvents.emit('error', { error: 'aborted' })
    mockEvents.emit('end')

    expect(onEnd).not.toHaveBeenCalled()
  })
})
