import type { VideoCard } from '@/domain/cards/card'
import { hasSameText } from '@/domain/cards/textFields'

import type { MergeRules } from './mergeRules'

export type Side = 'local' | 'backup'

/** `both` keeps the newer text in the record, and the older text in an archived copy. */
export type VersionChoice = Side | 'both'

export interface TextDifference extends Record<Side, string> {
  label: string
}

/** A record whose older version has text that the newer version lacks. */
export interface Conflict {
  id: string
  title: string
  newerSide: Side
  differences: TextDifference[]
}

export interface MergeOptions {
  /** By record id. The default is `both`. */
  choices: ReadonlyMap<string, VersionChoice>
  /** The archived copies that earlier restores made. */
  existingCopies: Record<Side, VideoCard[]>
  createId: () => string
}

interface MergeResult<T> {
  /** The records that differ from their local version. */
  records: T[]
  archivedCopies: VideoCard[]
  conflicts: Conflict[]
}

interface EditableRecord {
  id: string
  updatedAt: string
  textEditedAt?: string
}

/** Merges by id. The text comes from the chosen version, and the rest from the later updated one. */
export function mergeRecords<T extends EditableRecord>(
  records: Record<Side, T[]>,
  rules: MergeRules<T>,
  { choices, existingCopies, createId }: MergeOptions,
): MergeResult<T> {
  const result: MergeResult<T> = { records: [], archivedCopies: [], conflicts: [] }
  const localById = new Map(records.local.map((record) => [record.id, record]))

  for (const backup of selectLatestById(records.backup)) {
    const local = localById.get(backup.id)
    if (local === undefined) {
      result.records.push(backup)
      continue
    }

    const versions = { local, backup }
    const isBackupNewer = hasNewerText(backup, local)
    const newerSide = isBackupNewer ? 'backup' : 'local'
    const olderSide = isBackupNewer ? 'local' : 'backup'
    const choice = choices.get(local.id) ?? 'both'

    const merged = mergeVersions(versions, choice === 'both' ? newerSide : choice, rules)
    if (merged !== local) result.records.push(merged)

    const differences = listDifferences(versions, rules)
    if (differences.every((difference) => difference[olderSide].trim() === '')) continue

    const copy = rules.createArchivedCopy(versions[olderSide], createId)
    const hasLocalCopy = existingCopies.local.some((card) => hasSameText(card, copy))
    const hasBackupCopy = existingCopies.backup.some((card) => hasSameText(card, copy))
    // An earlier restore resolved this conflict.
    if (hasLocalCopy && newerSide === 'local') continue

    result.conflicts.push({ id: local.id, title: rules.getTitle(local), newerSide, differences })
    if (choice === 'both' && !hasLocalCopy && !hasBackupCopy) result.archivedCopies.push(copy)
  }
  return result
}

function hasNewerText(record: EditableRecord, otherRecord: EditableRecord): boolean {
  if (record.textEditedAt === otherRecord.textEditedAt)
    return record.updatedAt > otherRecord.updatedAt
  return (record.textEditedAt ?? '') > (otherRecord.textEditedAt ?? '')
}

/** An edited file can repeat an id. */
function selectLatestById<T extends EditableRecord>(records: T[]): T[] {
  const latestById = new Map<string, T>()
  for (const record of records) {
    const latestUpdatedAt = latestById.get(record.id)?.updatedAt ?? ''
    if (record.updatedAt > latestUpdatedAt) latestById.set(record.id, record)
  }
  return [...latestById.values()]
}

function mergeVersions<T extends EditableRecord>(
  versions: Record<Side, T>,
  textSide: Side,
  rules: MergeRules<T>,
): T {
  const latestSide = versions.backup.updatedAt > versions.local.updatedAt ? 'backup' : 'local'
  const latest = versions[latestSide]
  if (latestSide === textSide || listDifferences(versions, rules).length === 0) return latest
  return rules.replaceText(latest, versions[textSide])
}

function listDifferences<T>(versions: Record<Side, T>, rules: MergeRules<T>): TextDifference[] {
  const backupFields = rules.getTextFields(versions.backup)
  return Object.entries(rules.getTextFields(versions.local))
    .map(([label, local]) => ({ label, local, backup: backupFields[label] ?? '' }))
    .filter(({ local, backup }) => local !== backup)
}
