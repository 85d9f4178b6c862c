import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { describe, it } from 'node:test'

function readLibraryFile(filePath: string) {
  return readFileSync(`node_modules/expo-speech-recognition/${filePath}`, 'utf8')
}

describe('the installed expo-speech-recognition', () => {
  it('refuses to start on iOS without an on-device model', () => {
    assert.match(
      readLibraryFile('ios/ExpoSpeechRecognizer.swift'),
      /guard let recognizer, recognizer\.isAvailable, recognizer\.supportsOnDeviceRecognition else/,
    )
  })

  it('writes no transcript to the Android log', () => {
    assert.match(
      readLibraryFile('android/src/main/java/expo/modules/speechrecognition/ExpoSpeechService.kt'),
      /fun log\(message: String\) \{\s*\}/,
    )
  })

  it('has no prebuilt Android library, which would bypass the patch', () => {
    const { android } = JSON.parse(readLibraryFile('expo-module.config.json'))

    assert.equal(android.publication, undefined)
  })
})
