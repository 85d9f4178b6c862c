import { create } from 'zustand'

import { applyPrefill, EMPTY_DRAFT, type Draft, type Prefill } from '@/domain/chat/draft'

import { putRecords, type RecordMap } from './records'

/** Drafts by brand id. */
export const useDraftStore = create<RecordMap<Draft>>(() => new Map())

/** Subscribes to one field, so that a keystroke renders only the component that reads `text`. */
export function useDraftField<Field extends keyof typeof EMPTY_DRAFT>(
  brandId: string,
  field: Field,
): (typeof EMPTY_DRAFT)[Field] {
  return useDraftStore((drafts) => (drafts.get(brandId) ?? EMPTY_DRAFT)[field])
}

export function getDraft(brandId: string): Draft {
  return useDraftStore.getState().get(brandId) ?? { ...EMPTY_DRAFT, id: brandId }
}

export function setDraft(draft: Draft): void {
  putRecords(useDraftStore, [draft])
}

export function updateDraft(brandId: string, changes: Partial<Draft>): void {
  setDraft({ ...getDraft(brandId), ...changes })
}

/** Deleting all of a prefilled text also removes its template. */
export function setDraftText(brandId: string, text: string): void {
  const isPrefillDeleted = text === '' && getDraft(brandId).prefilledText !== ''
  updateDraft(brandId, isPrefillDeleted ? { text, prefilledText: '', templateId: null } : { text })
}

export function prefillDraft(brandId: string, prefill: Prefill): void {
  setDraft(applyPrefill(getDraft(brandId), prefill))
}
