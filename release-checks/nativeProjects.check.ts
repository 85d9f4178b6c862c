import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { after, before, describe, it } from 'node:test'

import plist from '@expo/plist'
import { AndroidConfig } from 'expo/config-plugins'

import { runExpo } from './runExpo'

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'config', 'src/theme']

// Prebuild rewrites package.json, so it runs on a copy.
const projectDirectory = mkdtempSync(path.join(tmpdir(), 'hookline-prebuild-'))

function readProjectFile(filePath: string) {
  return readFileSync(path.join(projectDirectory, filePath), 'utf8')
}

function readManifest() {
  const manifestPath = path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml')
  return AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)
}

async function readApplication() {
  return AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest())
}

describe('expo prebuild', () => {
  before(() => {
    for (const input of PREBUILD_INPUTS) {
      cpSync(input, path.join(projectDirectory, input), { recursive: true })
    }
    symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'))
    runExpo(['prebuild', '--no-install'], { cwd: projectDirectory })
  })

  after(() => rmSync(projectDirectory, { recursive: true }))

  it('declares exactly the expected Android permissions', async () => {
    const { manifest } = await readManifest()

    const permissions = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))

    assert.deepEqual(permissions, [
      'CAMERA',
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ])
  })

  it('disables Android backup', async () => {
    const application = await readApplication()

    assert.equal(application.$['android:allowBackup'], 'false')
  })

  it('raises the Android storage limit', () => {
    assert.match(readProjectFile('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=512$/m)
  })

  it('draws no scrim behind the Android navigation bar', () => {
    assert.match(
      readProjectFile('android/app/src/main/res/values/styles.xml'),
      /name="android:enforceNavigationBarContrast"[^>]*>false</,
    )
  })

  it('registers the Android widget in both sizes', async () => {
    const application = await readApplication()

    const receiverNames = application.receiver.map(({ $ }) => $['android:name'])

    assert.deepEqual(receiverNames, ['.widget.NextVideoSmall', '.widget.NextVideoMedium'])
  })

  it('declares the iOS scene delegate', () => {
    const infoPlist = plist.parse(readProjectFile('ios/Hookline/Info.plist'))

    const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest
    const [configuration] = UISceneConfigurations.UIWindowSceneSessionRoleApplication

    assert.equal(configuration.UISceneDelegateClassName, 'EXExpoAppSceneDelegate')
  })

  it('leaves starting React Native to the iOS scene delegate', () => {
    const appDelegate = readProjectFile('ios/Hookline/AppDelegate.swift')

    assert.match(appDelegate, /ExpoReactNativeFactoryProvider/)
    assert.doesNotMatch(appDelegate, /startReactNative/)
  })

  it('generates the iOS widget in both sizes', () => {
    assert.match(
      readProjectFile('ios/ExpoWidgetsTarget/NextVideo.swift'),
      /\[\.systemSmall, \.systemMedium\]/,
    )
  })

  it('starts in portrait on iOS and permits both landscapes', () => {
    const infoPlist = plist.parse(readProjectFile('ios/Hookline/Info.plist'))

    assert.equal(infoPlist.EXDefaultScreenOrientationMask, 'UIInterfaceOrientationMaskPortrait')
    assert.deepEqual(infoPlist.UISupportedInterfaceOrientations, [
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationLandscapeLeft',
      'UIInterfaceOrientationLandscapeRight',
    ])
  })

  it('has an iOS usage description of its own for each permission', () => {
    const infoPlist = plist.parse(readProjectFile('ios/Hookline/Info.plist'))
    // expo-dev-client adds this key, and removes it when Xcode builds a release.
    delete infoPlist.NSLocalNetworkUsageDescription

    const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))

    assert.deepEqual(keys.sort(), [
      'NSCameraUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
      'NSSpeechRecognitionUsageDescription',
    ])
    for (const key of keys) assert.match(infoPlist[key], /^Hookline /)
  })

  it('has the app group as its only iOS entitlement, without push', () => {
    const entitlements = plist.parse(readProjectFile('ios/Hookline/Hookline.entitlements'))

    assert.deepEqual(Object.keys(entitlements), ['com.apple.security.application-groups'])
  })

  it('embeds API_BASE_URL from .env in a build that inherits no shell variable', () => {
    cpSync('.env.example', path.join(projectDirectory, '.env'))
    // Xcode and Gradle run this script to write the configuration that the app reads.
    const scriptPath = 'node_modules/expo-constants/scripts/getAppConfig.js'

    execFileSync(process.execPath, [scriptPath], {
      cwd: projectDirectory,
      env: { NODE_ENV: 'production' },
    })

    const { extra } = JSON.parse(readProjectFile('app.config'))
    assert.equal(extra.apiBaseUrl, 'https://api.example.com')
  })
})
