import type { ExpoConfig } from 'expo/config'
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins'

const STORAGE_LIMIT_MB = 512

/** Raises AsyncStorage's limit on Android from 6 MB, which holds only a few thousand records. */
export default function withStorageLimit(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_LIMIT_MB),
    )
    return modConfig
  })
}
