import { findRecognitionLocale } from '@/domain/voice/recognitionLocale'
import { getDeviceRegionCode } from '@/services/locale'
import type { Services } from '@/services/services'
import { requestPermission } from '@/store/state/permissionStore'

import type { ListeningFailure } from './listenWithRestarts'

export type VoiceFailure =
  | { reason: ListeningFailure | 'unsupported' | 'downloading' | 'downloaded' }
  | { reason: 'downloadNeeded' | 'downloadFailed'; locale: string }

/** Returns the locale to listen in. The microphone is requested only if a locale is installed. */
export async function prepareVoice(
  services: Pick<Services, 'permissions' | 'speechRecognition'>,
  languageName: string,
): Promise<{ locale: string } | { failure: VoiceFailure }> {
  const locales = await services.speechRecognition.getLocales()
  if (locales === null) return { failure: { reason: 'unsupported' } }

  const regionCode = getDeviceRegionCode()
  const locale = findRecognitionLocale(locales.installed, languageName, regionCode)
  if (locale === null) {
    const missingLocale = findRecognitionLocale(locales.downloadable, languageName, regionCode)
    if (missingLocale === null) return { failure: { reason: 'languageMissing' } }
    return { failure: { reason: 'downloadNeeded', locale: missingLocale } }
  }

  // On Android, a request can pause the activity even without a prompt.
  if ((await services.permissions.getStatus('microphone')) === 'granted') return { locale }
  const status = await requestPermission(services, 'microphone')
  return status === 'granted' ? { locale } : { failure: { reason: 'microphoneDenied' } }
}
