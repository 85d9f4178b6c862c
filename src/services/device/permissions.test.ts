import { PermissionStatus } from 'expo'
import { Camera } from 'expo-camera'
import * as MediaLibrary from 'expo-media-library'
import { Platform } from 'react-native'

import { createDevicePermissionService } from './permissions'

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestMicrophonePermissionsAsync: jest.fn() },
}))
jest.mock('expo-media-library', () => ({ requestPermissionsAsync: jest.fn() }))
jest.mock('./notifications', () => ({}))

const permissions = createDevicePermissionService()

function buildResponse(granted: boolean, canAskAgain = true) {
  const status = granted ? PermissionStatus.GRANTED : PermissionStatus.DENIED
  return { granted, canAskAgain, status, expires: 'never' as const }
}

function emulateAndroid(apiLevel: number) {
  jest.replaceProperty(Platform, 'OS', 'android')
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel)
}

afterEach(() => jest.restoreAllMocks())

describe('createDevicePermissionService', () => {
  it.each([
    ['granted', buildResponse(true)],
    ['requestable', buildResponse(false, true)],
    ['blocked', buildResponse(false, false)],
  ])('returns %s for the response %j', async (expectedStatus, response) => {
    jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(response)

    expect(await permissions.getStatus('camera')).toBe(expectedStatus)
  })

  it('returns the answer to the microphone prompt', async () => {
    jest.mocked(Camera.requestMicrophonePermissionsAsync).mockResolvedValue(buildResponse(true))

    expect(await permissions.request('microphone')).toBe('granted')
  })

  it('requests write-only access to the photo library', async () => {
    jest.mocked(MediaLibrary.requestPermissionsAsync).mockResolvedValue(buildResponse(true))

    await permissions.request('photoLibrary')

    expect(MediaLibrary.requestPermissionsAsync).toHaveBeenCalledWith(true)
  })

  it.each([
    [29, 'requestable'],
    [30, 'granted'],
  ])(
    'on Android API %d treats a missing storage permission as %s',
    async (apiLevel, expectedStatus) => {
      emulateAndroid(apiLevel)
      jest.mocked(MediaLibrary.requestPermissionsAsync).mockResolvedValue(buildResponse(false))

      expect(await permissions.request('photoLibrary')).toBe(expectedStatus)
    },
  )
})
