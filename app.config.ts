// Lets this file import other TypeScript files.
import 'tsx/cjs'

import type { ExpoConfig } from 'expo/config'

import { APPLICATION_ID, baseConfig } from './config/baseConfig'
import { plugins } from './config/plugins'

function readApiBaseUrl(): string | undefined {
  const apiBaseUrl = process.env.API_BASE_URL
  const isHttps = URL.parse(apiBaseUrl ?? '')?.protocol === 'https:'
  if (process.env.NODE_ENV === 'production' && !isHttps) {
    throw new Error(
      `A release build requires API_BASE_URL to be an https:// URL, received ${apiBaseUrl}. Set it in .env.`,
    )
  }
  return apiBaseUrl
}

// A function, because `expo export` loads this module once before it sets NODE_ENV.
export default function createConfig(): ExpoConfig {
  return {
    ...baseConfig,
    platforms: ['ios', 'android'],
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      // The app starts locked to portrait. Only the Teleprompter rotates.
      infoPlist: {
        UISupportedInterfaceOrientations: [
          'UIInterfaceOrientationPortrait',
          'UIInterfaceOrientationLandscapeLeft',
          'UIInterfaceOrientationLandscapeRight',
        ],
      },
    },
    android: {
      package: APPLICATION_ID,
      // User data stays on the phone, so it is not copied to the user's Google account.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundImage: './assets/adaptive-icon-background.png',
      },
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions: [
        'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins,
    extra: { apiBaseUrl: readApiBaseUrl() },
  }
}
