import type { ExpoConfig } from 'expo/config'

import { APPLICATION_ID } from './baseConfig'
import { darkColors, lightColors } from '../src/theme/colors'

const WIDGET_LABEL = 'Next video'
const WIDGET_DESCRIPTION = 'See what you are filming next.'

const androidWidget = {
  label: WIDGET_LABEL,
  description: WIDGET_DESCRIPTION,
  minHeight: '110dp',
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
  // 30 minutes is the shortest period that Android allows.
  updatePeriodMillis: 1_800_000,
}

export const plugins: ExpoConfig['plugins'] = [
  // Mods run in reverse order, so this one must be first to see the other plugins' entitlements.
  './config/withoutPushEntitlement.ts',
  './config/withStorageLimit.ts',
  // An app that is built with the iOS 27 SDK crashes at launch without the scene life cycle.
  ['expo-build-properties', { ios: { enableSceneSupport: true } }],
  // Without Android's scrim, each screen shows through the navigation bar. See `SystemBars`.
  ['expo-navigation-bar', { enforceContrast: false }],
  [
    'expo-splash-screen',
    {
      image: './assets/splash-icon.png',
      imageWidth: 112,
      backgroundColor: lightColors.background,
      dark: { backgroundColor: darkColors.background },
    },
  ],
  ['expo-secure-store', { faceIDPermission: false }],
  ['expo-notifications', { icon: './assets/notification-icon.png', color: lightColors.accent }],
  [
    'expo-camera',
    {
      cameraPermission:
        'Hookline uses the camera to record your videos while you read your script.',
      microphonePermission:
        'Hookline uses the microphone to record your videos and to scroll your script as you speak.',
      barcodeScannerEnabled: false,
    },
  ],
  ['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }],
  [
    'expo-speech-recognition',
    {
      speechRecognitionPermission:
        'Hookline recognises speech on this phone to scroll your script as you speak.',
    },
  ],
  [
    'expo-media-library',
    {
      savePhotosPermission: 'Hookline saves the videos that you record to your photo library.',
      photosPermission: 'Hookline saves the videos that you record to your photo library.',
      granularPermissions: [],
    },
  ],
  [
    'expo-widgets',
    {
      bundleIdentifier: `${APPLICATION_ID}.widgets`,
      groupIdentifier: `group.${APPLICATION_ID}`,
      widgets: [
        {
          name: 'NextVideo',
          displayName: WIDGET_LABEL,
          description: WIDGET_DESCRIPTION,
          ios: { supportedFamilies: ['systemSmall', 'systemMedium'] },
        },
      ],
    },
  ],
  [
    'react-native-android-widget',
    {
      widgets: [
        {
          ...androidWidget,
          name: 'NextVideoSmall',
          minWidth: '110dp',
          targetCellWidth: 2,
          previewImage: './assets/widget-preview-small.png',
        },
        {
          ...androidWidget,
          name: 'NextVideoMedium',
          minWidth: '250dp',
          targetCellWidth: 4,
          previewImage: './assets/widget-preview-medium.png',
        },
      ],
    },
  ],
]
