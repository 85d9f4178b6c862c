import type * as Zustand from 'zustand'

const zustand = jest.requireActual<typeof Zustand>('zustand')
const resetFunctions = new Set<() => void>()

export const { useStore, createStore } = zustand

/** Zustand's `create`, which also registers the store for `resetStores`. */
export function create<State>(initializer: Zustand.StateCreator<State>) {
  const store = zustand.create(initializer)
  resetFunctions.add(() => store.setState(store.getInitialState(), true))
  return store
}

/** Returns every module-level store to its initial state, as a new process would. */
export function resetStores() {
  resetFunctions.forEach((resetStore) => resetStore())
}
