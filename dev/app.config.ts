// Lets this file import other TypeScript files.
import 'tsx/cjs'

import type { ExpoConfig } from 'expo/config'

import { baseConfig } from '../config/baseConfig'

import { SERVER_PORT } from './serverPort'

const config: ExpoConfig = {
  ...baseConfig,
  platforms: ['ios', 'android', 'web'],
  extra: { serverPort: SERVER_PORT },
}

export default config
