import type { ExpoConfig } from 'expo/config'

import { version } from '../package.json'

export const APPLICATION_ID = 'app.hookline'

/** The part of the Expo configuration that the production entry and the dev entry share. */
export const baseConfig: ExpoConfig = {
  name: 'Hookline',
  slug: 'hookline',
  scheme: 'hookline',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
}
