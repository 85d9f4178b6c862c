// Lets this file import other TypeScript files.
import 'tsx/cjs'

import type { ExpoConfig } from 'expo/config'

import { SERVER_PORT } from './serverPort'
import { baseConfig } from '../config/baseConfig'

const config: ExpoConfig = {
  ...baseConfig,
  platforms: ['ios', 'android', 'web'],
  extra: { serverPort: SERVER_PORT },
}

export default config
