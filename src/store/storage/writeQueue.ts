import type { KeyValueStorage } from '@/services/storage'

/** iOS rewrites one manifest file on each write, so keystrokes are batched for this long. */
export const WRITE_DELAY_MS = 250
export const RETRY_DELAY_MS = 5000

export interface WriteQueue {
  /** Queues `value` as JSON under `key`, replacing a queued value. `null` removes the key. */
  enqueue: (key: string, value: unknown) => void
  /** Writes everything that is queued, and resolves to whether that succeeded. */
  flush: () => Promise<boolean>
}

interface WriteListeners {
  onSuccess: (writtenKeys: ReadonlySet<string>) => void
  onError: (error: unknown) => void
}

export function createWriteQueue(storage: KeyValueStorage, listeners: WriteListeners): WriteQueue {
  let pendingValues = new Map<string, unknown>()
  let lastFlush = Promise.resolve(true)
  let timer: ReturnType<typeof setTimeout> | undefined

  function scheduleFlush(delayMs: number): void {
    timer ??= setTimeout(() => void flush(), delayMs)
  }

  function enqueue(key: string, value: unknown): void {
    pendingValues.set(key, value)
    scheduleFlush(WRITE_DELAY_MS)
  }

  function flush(): Promise<boolean> {
    clearTimeout(timer)
    timer = undefined
    // Batches run one at a time, so an older value never overwrites a newer one.
    lastFlush = lastFlush.then(writePendingValues)
    return lastFlush
  }

  async function writePendingValues(): Promise<boolean> {
    const batch = pendingValues
    pendingValues = new Map()
    try {
      await writeBatch(storage, batch)
    } catch (error) {
      pendingValues = new Map([...batch, ...pendingValues])
      scheduleFlush(RETRY_DELAY_MS)
      listeners.onError(error)
      return false
    }
    listeners.onSuccess(new Set(batch.keys()))
    return true
  }

  return { enqueue, flush }
}

async function writeBatch(storage: KeyValueStorage, batch: Map<string, unknown>): Promise<void> {
  const removedKeys: string[] = []
  const entries: [string, string][] = []
  for (const [key, value] of batch) {
    if (value === null) removedKeys.push(key)
    else entries.push([key, JSON.stringify(value)])
  }
  // Removals go first, so that deleting cards frees space when the storage is full.
  if (removedKeys.length > 0) await storage.multiRemove(removedKeys)
  if (entries.length > 0) await storage.multiSet(entries)
}
