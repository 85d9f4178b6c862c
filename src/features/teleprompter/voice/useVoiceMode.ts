import { useEffect, useEffectEvent, useState } from 'react'

import { DEFAULT_LANGUAGE_NAME } from '@/domain/brands/languages'
import type { ScrollMode } from '@/domain/preferences'
import { useServices } from '@/services/ServicesContext'
import { useBrandStore } from '@/store/state/brandStore'
import { updateTeleprompterPrefs, usePreferencesStore } from '@/store/state/preferencesStore'

import { prepareVoice, type VoiceFailure } from './prepareVoice'

export interface VoiceMode {
  scrollMode: ScrollMode
  languageName: string
  /** Null at a fixed speed, and until the language and the microphone have been checked. */
  locale: string | null
  /** The reason why Follow my voice returned to a fixed speed. */
  failure: VoiceFailure | null
  setScrollMode: (scrollMode: ScrollMode) => void
  reportFailure: (failure: VoiceFailure) => void
  dismissFailure: () => void
  downloadLocale: (locale: string) => void
}

/** The choice between a fixed speed and Follow my voice, for the language of a brand. */
export function useVoiceMode(brandId: string): VoiceMode {
  const services = useServices()
  const scrollMode = usePreferencesStore((state) => state.teleprompter.scrollMode)
  const brand = useBrandStore((brands) => brands.get(brandId))
  const languageName = brand?.outputLanguage ?? DEFAULT_LANGUAGE_NAME
  const [locale, setLocale] = useState<string | null>(null)
  const [failure, setFailure] = useState<VoiceFailure | null>(null)

  function setScrollMode(nextMode: ScrollMode): void {
    if (nextMode === 'fixed') setLocale(null)
    setFailure(null)
    updateTeleprompterPrefs({ scrollMode: nextMode })
  }

  function reportFailure(nextFailure: VoiceFailure): void {
    setScrollMode('fixed')
    setFailure(nextFailure)
  }

  function downloadLocale(missingLocale: string): void {
    setFailure({ reason: 'downloading' })
    services.speechRecognition
      .downloadLocale(missingLocale)
      .then((status) => {
        // The user may be in the middle of a take by now, so the mode does not change by itself.
        if (status === 'installed') setFailure({ reason: 'downloaded' })
      })
      .catch((error: unknown) => {
        services.reportError(error)
        setFailure({ reason: 'downloadFailed', locale: missingLocale })
      })
  }

  const handleFailure = useEffectEvent(reportFailure)
  useEffect(() => {
    if (scrollMode !== 'voice') return undefined
    let isCurrent = true
    prepareVoice(services, languageName)
      .then((result) => {
        if (!isCurrent) return
        if ('failure' in result) handleFailure(result.failure)
        else setLocale(result.locale)
      })
      .catch((error: unknown) => {
        services.reportError(error)
        if (isCurrent) handleFailure({ reason: 'stopped' })
      })
    return () => {
      isCurrent = false
    }
  }, [languageName, scrollMode, services])

  return {
    scrollMode,
    languageName,
    locale,
    failure,
    setScrollMode,
    reportFailure,
    dismissFailure: () => setFailure(null),
    downloadLocale,
  }
}
