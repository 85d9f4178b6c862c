import Constants from 'expo-constants'
import * as z from 'zod'

/** Returns the `API_BASE_URL` that app.config.ts embedded at build time. */
export function getApiBaseUrl(): string {
  return z.url('This build has no API_BASE_URL').parse(Constants.expoConfig?.extra?.apiBaseUrl)
}

export function getAppVersion(): string | undefined {
  return Constants.expoConfig?.version
}
