// Lets this file import other TypeScript files.
import 'tsx/cjs'

import type { ExpoConfig } from 'expo/config'

import { baseConfig } from '../config/baseConfig'

const config: ExpoConfig = { ...baseConfig, platforms: ['ios', 'android', 'web'] }

export default config
