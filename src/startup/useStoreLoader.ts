import { useEffect, useState } from 'react'

import { useServices } from '@/services/ServicesContext'
import type { Unsubscribe } from '@/services/unsubscribe'
import { loadStores } from '@/store/storage/persistence'
import { NewerStorageFormatError } from '@/store/storage/readStoredData'
import { startSyncJobs } from '@/store/sync/startSyncJobs'

interface StoreLoader {
  status: 'loading' | 'loaded' | 'failed' | 'newerFormat'
  retry: () => void
}

/** Loads the stores and starts the sync jobs. Nothing is written unless loading succeeds. */
export function useStoreLoader(): StoreLoader {
  const services = useServices()
  const [status, setStatus] = useState<StoreLoader['status']>('loading')
  const [attemptCount, setAttemptCount] = useState(1)

  useEffect(() => {
    let isMounted = true
    let stopSyncJobs: Unsubscribe | undefined

    loadStores(services)
      .then(() => {
        if (!isMounted) return
        stopSyncJobs = startSyncJobs(services)
        setStatus('loaded')
      })
      .catch((error: unknown) => {
        services.reportError(error)
        setStatus(error instanceof NewerStorageFormatError ? 'newerFormat' : 'failed')
      })

    return () => {
      isMounted = false
      stopSyncJobs?.()
    }
  }, [services, attemptCount])

  return { status, retry: () => setAttemptCount(attemptCount + 1) }
}
