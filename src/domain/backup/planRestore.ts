import { sortBrands } from '@/domain/brands/brand'
import { createRecoveredBrands } from '@/domain/brands/recoveredBrand'
import type { VideoCard } from '@/domain/cards/card'
import { isUnsaved, type Clip } from '@/domain/clips/clip'

import { COLLECTION_NAMES, type BackupData, type Collections } from './backup'
import { mergeMessages } from './mergeMessages'
import { mergeRecords, type Conflict, type MergeOptions } from './mergeRecords'
import { brandMergeRules, cardMergeRules, hasCopyTitle } from './mergeRules'

export interface RestorePlan {
  /** The records that the restore adds or replaces. It deletes none. */
  changes: Collections
  archivedCopies: VideoCard[]
  conflicts: Conflict[]
}

export function planRestore(
  backup: Collections,
  local: Collections,
  { choices, createId }: Pick<MergeOptions, 'choices' | 'createId'>,
): RestorePlan {
  const localCardIds = collectIds(local.cards)
  const existingCopies = {
    local: local.cards.filter(hasCopyTitle),
    backup: backup.cards.filter((card) => hasCopyTitle(card) && !localCardIds.has(card.id)),
  }
  const options = { choices, existingCopies, createId }
  const brands = mergeRecords(
    { backup: backup.brands, local: local.brands },
    brandMergeRules,
    options,
  )
  const cards = mergeRecords({ backup: backup.cards, local: local.cards }, cardMergeRules, options)
  const messages = mergeMessages(backup.messages, local.messages)

  // The file lacks a brand that was unreadable at the export, or was skipped as invalid.
  const brandIds = collectIds([...backup.brands, ...local.brands])
  const orphanedRecords = [...cards.records, ...messages].filter(
    ({ brandId }) => !brandIds.has(brandId),
  )

  return {
    changes: {
      brands: [...brands.records, ...createRecoveredBrands(orphanedRecords)],
      cards: cards.records,
      messages,
      clips: selectNewClips(backup, local),
    },
    archivedCopies: [...brands.archivedCopies, ...cards.archivedCopies],
    conflicts: [...brands.conflicts, ...cards.conflicts],
  }
}

export function isRestorePlanEmpty({ changes, conflicts }: RestorePlan): boolean {
  return conflicts.length === 0 && COLLECTION_NAMES.every((name) => changes[name].length === 0)
}

/** Of the brands that the phone lacks, returns the backup's active one, or else the oldest. */
export function findBrandIdToActivate(backup: BackupData, local: Collections): string | undefined {
  const localIds = collectIds(local.brands)
  const addedIds = sortBrands(backup.brands)
    .map(({ id }) => id)
    .filter((id) => !localIds.has(id))
  return addedIds.find((id) => id === backup.preferences.activeBrandId) ?? addedIds[0]
}

/** A backup holds no video, so a clip outside the photo library would refer to a missing file. */
function selectNewClips(backup: Collections, local: Collections): Clip[] {
  const cardIds = collectIds([...backup.cards, ...local.cards])
  const localClipIds = collectIds(local.clips)
  return backup.clips.filter(
    (clip) => !isUnsaved(clip) && cardIds.has(clip.cardId) && !localClipIds.has(clip.id),
  )
}

function collectIds(records: { id: string }[]): Set<string> {
  return new Set(records.map(({ id }) => id))
}
