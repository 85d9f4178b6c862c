import { createStore, type StoreApi } from 'zustand'

/** The id of the step that was added or focused last. Unlike state, it does not render the list. */
export type SelectedStepStore = StoreApi<string | null>

export function createSelectedStepStore(): SelectedStepStore {
  return createStore<string | null>(() => null)
}
