import { useEffect, useState } from 'react'

import { useServices } from '@/services/ServicesContext'
import type { Unsubscribe } from '@/services/subscription'
import { startSubscriptions } from '@/store/startSubscriptions'
import { loadStores } from '@/store/storage/persistence'
import { NewerStorageFormatError } from '@/store/storage/readStoredData'

interface StoreLoader {
  status: 'loading' | 'loaded' | 'failed' | 'newerFormat'
  retry: () => void
}

/** Loads the stores and starts their subscriptions. Nothing is written unless loading succeeds. */
export function useStoreLoader(): StoreLoader {
  const services = useServices()
  const [status, setStatus] = useState<StoreLoader['status']>('loading')
  const [attemptCount, setAttemptCount] = useState(1)

  useEffect(() => {
    let isMounted = true
    let stopSubscriptions: Unsubscribe | undefined

    loadStores(services)
      .then(() => {
        if (!isMounted) return
        stopSubscriptions = startSubscriptions(services)
        setStatus('loaded')
      })
      .catch((error: unknown) => {
        services.reportError(error)
        setStatus(error instanceof NewerStorageFormatError ? 'newerFormat' : 'failed')
      })

    return () => {
      isMounted = false
      stopSubscriptions?.()
    }
  }, [services, attemptCount])

  return { status, retry: () => setAttemptCount(attemptCount + 1) }
}
