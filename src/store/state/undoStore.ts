import { create } from 'zustand'

import type { BrandProfile } from '@/domain/brands/brand'
import type { VideoCard } from '@/domain/cards/card'
import type { ChatMessage } from '@/domain/chat/message'
import type { Clip } from '@/domain/clips/clip'
import { listChanges, revertChanges, type RecordChange } from '@/domain/undo/recordChanges'
import { revertCard } from '@/domain/undo/revertCard'
import { revertFields } from '@/domain/undo/revertFields'

import { useBrandStore } from './brandStore'
import { useCardStore } from './cardStore'
import { useClipStore } from './clipStore'
import { useMessageStore } from './messageStore'

export const UNDO_TIMEOUT_MS = 5000

/**
 * The text of the toast. With a `plural` such as "steps removed", consecutive actions are counted
 * in one toast and undone together.
 */
export type UndoLabel = string | { singular: string; plural: string }

interface UndoEntry {
  label: UndoLabel
  brands: RecordChange<BrandProfile>[]
  cards: RecordChange<VideoCard>[]
  clips: RecordChange<Clip>[]
  messages: RecordChange<ChatMessage>[]
}

interface UndoState {
  /** The actions that can be undone, from oldest to newest. */
  entries: UndoEntry[]
}

export const useUndoStore = create<UndoState>(() => ({ entries: [] }))

/**
 * Runs the synchronous `action` and offers Undo for every brand, card, clip and message that it
 * adds, changes or deletes. An action that changes nothing offers nothing.
 */
export function runUndoable(label: UndoLabel, action: () => void): void {
  const brands = useBrandStore.getState()
  const cards = useCardStore.getState()
  const clips = useClipStore.getState()
  const messages = useMessageStore.getState()

  action()

  const changes = {
    brands: listChanges(brands, useBrandStore.getState()),
    cards: listChanges(cards, useCardStore.getState()),
    clips: listChanges(clips, useClipStore.getState()),
    messages: listChanges(messages, useMessageStore.getState()),
  }
  if (Object.values(changes).every(({ length }) => length === 0)) return
  setEntries([...useUndoStore.getState().entries, { label, ...changes }])
}

/** Undoes the actions that `selectUndoMessage` describes. Earlier ones are offered next. */
export function undoLatest(): void {
  const { entries } = useUndoStore.getState()
  const startIndex = entries.length - countLatestGroup(entries)
  entries.slice(startIndex).reverse().forEach(revertEntry)
  setEntries(entries.slice(0, startIndex))
}

export function clearUndoEntries(): void {
  useUndoStore.setState({ entries: [] })
}

/** Returns the text of the Undo toast, or `null` when there is nothing to undo. */
export function selectUndoMessage({ entries }: UndoState): string | null {
  const label = entries.at(-1)?.label
  if (typeof label !== 'object') return label ?? null
  const actionCount = countLatestGroup(entries)
  return actionCount === 1 ? label.singular : `${actionCount} ${label.plural}`
}

/** Returns the deleted clips that Undo can still restore, whose files must be kept. */
export function listRestorableClips(): Clip[] {
  return useUndoStore
    .getState()
    .entries.flatMap((entry) => entry.clips)
    .flatMap(({ before, after }) => (before !== undefined && after === undefined ? [before] : []))
}

/** All entries expire together, `UNDO_TIMEOUT_MS` after the last action or Undo. */
function setEntries(entries: UndoEntry[]): void {
  useUndoStore.setState({ entries })
  setTimeout(() => {
    if (useUndoStore.getState().entries === entries) clearUndoEntries()
  }, UNDO_TIMEOUT_MS)
}

function countLatestGroup(entries: readonly UndoEntry[]): number {
  const plurals = entries.map(({ label }) => (typeof label === 'object' ? label.plural : null))
  const latestPlural = plurals.at(-1)
  if (latestPlural === null) return 1
  return plurals.length - 1 - plurals.findLastIndex((plural) => plural !== latestPlural)
}

/** Parents come first, so that `canRestore` finds a parent that the same entry restores. */
function revertEntry(entry: UndoEntry): void {
  const brandRules = { revertRecord: revertFields, canRestore: () => true }
  const cardRules = { revertRecord: revertCard, canRestore: hasBrand }
  const clipRules = { revertRecord: revertFields, canRestore: hasCard }
  const messageRules = { revertRecord: revertFields, canRestore: hasBrand }

  useBrandStore.setState((brands) => revertChanges(brands, entry.brands, brandRules), true)
  useCardStore.setState((cards) => revertChanges(cards, entry.cards, cardRules), true)
  useClipStore.setState((clips) => revertChanges(clips, entry.clips, clipRules), true)
  useMessageStore.setState(
    (messages) => revertChanges(messages, entry.messages, messageRules),
    true,
  )
}

function hasBrand({ brandId }: { brandId: string }): boolean {
  return useBrandStore.getState().has(brandId)
}

function hasCard({ cardId }: Clip): boolean {
  return useCardStore.getState().has(cardId)
}
