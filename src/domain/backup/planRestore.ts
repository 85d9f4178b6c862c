import { markFailed, type ChatMessage } from '@/domain/chat/message'
import { isUnsaved } from '@/domain/clips/clip'

import { COLLECTION_NAMES, type Collections } from './backup'

interface MergeableRecord {
  id: string
  /** Messages and clips have none, so their local record always stays. */
  updatedAt?: string
}

/**
 * Returns the records of `backup` that a restore writes: those that `local` lacks, and those with
 * a later `updatedAt` than the local record. A restore deletes nothing.
 */
export function planRestore(backup: Collections, local: Collections): Collections {
  // A backup holds no video, so a clip outside the photo library would refer to a missing file.
  const savedClips = backup.clips.filter((clip) => !isUnsaved(clip))

  return {
    brands: selectNewerRecords(backup.brands, local.brands),
    cards: selectNewerRecords(backup.cards, local.cards),
    messages: selectNewerRecords(backup.messages, local.messages).map(failIfSending),
    clips: selectNewerRecords(savedClips, local.clips),
  }
}

export function countRecords(collections: Collections): number {
  return COLLECTION_NAMES.reduce((count, name) => count + collections[name].length, 0)
}

function selectNewerRecords<T extends MergeableRecord>(backupRecords: T[], localRecords: T[]): T[] {
  const localById = new Map(localRecords.map((record) => [record.id, record]))
  const selectedById = new Map<string, T>()
  for (const record of backupRecords) {
    const current = selectedById.get(record.id) ?? localById.get(record.id)
    if (current === undefined || (record.updatedAt ?? '') > (current.updatedAt ?? '')) {
      selectedById.set(record.id, record)
    }
  }
  return [...selectedById.values()]
}

/** No response will arrive for a request that was in flight at the time of the export. */
function failIfSending(message: ChatMessage): ChatMessage {
  return message.status === 'sending' ? markFailed(message, { reason: 'interrupted' }) : message
}
