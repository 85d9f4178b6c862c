import { create } from 'zustand'

import { applyPrefill, EMPTY_DRAFT, type Draft, type Prefill } from '@/domain/chat/draft'

/** Drafts by brand id. They are not written to storage. */
const useDraftStore = create<Partial<Record<string, Draft>>>(() => ({}))

/** Subscribes to one field, so that a keystroke renders only the component that reads `text`. */
export function useDraftField<Field extends keyof Draft>(
  brandId: string,
  field: Field,
): Draft[Field] {
  return useDraftStore((drafts) => (drafts[brandId] ?? EMPTY_DRAFT)[field])
}

export function getDraft(brandId: string): Draft {
  return useDraftStore.getState()[brandId] ?? EMPTY_DRAFT
}

export function updateDraft(brandId: string, changes: Partial<Draft>): void {
  useDraftStore.setState({ [brandId]: { ...getDraft(brandId), ...changes } })
}

/** Deleting all the text also removes the prefill and its template. */
export function setDraftText(brandId: string, text: string): void {
  updateDraft(brandId, text === '' ? { text, prefilledText: '', templateId: null } : { text })
}

export function prefillDraft(brandId: string, prefill: Prefill): void {
  updateDraft(brandId, applyPrefill(getDraft(brandId), prefill))
}

/** Keeps only the video length: a retained `cardCount` would spend quota unnoticed. */
export function resetDraft(brandId: string): void {
  updateDraft(brandId, { ...EMPTY_DRAFT, targetDurationSec: getDraft(brandId).targetDurationSec })
}

export function clearDrafts(): void {
  useDraftStore.setState({}, true)
}
