import { create } from 'zustand'

import type { ButtonAction } from './Button'

export interface ToastOptions {
  message: string
  /** Adds an icon. */
  tone?: 'info' | 'success' | 'warning' | 'danger'
  action?: ButtonAction
  /** 3 s by default; 5 s with an action or the `danger` tone. */
  durationMs?: number
}

interface ToastState {
  timedToast: ToastOptions | null
  pinnedToast: ToastOptions | null
  /** The distance from the bottom of the screen to the top of each `ToastAnchor`, by its id. */
  anchorOffsets: ReadonlyMap<string, number>
  /** The last measured height of the toasts. */
  height: number
}

export const useToastStore = create<ToastState>(() => ({
  timedToast: null,
  pinnedToast: null,
  anchorOffsets: new Map(),
  height: 0,
}))

/** Shows a toast until its duration ends, its action is pressed or the next call replaces it. */
export function showToast(timedToast: ToastOptions): void {
  useToastStore.setState({ timedToast })
}

export function hideToast(): void {
  useToastStore.setState({ timedToast: null })
}

/** Shows a toast that `showToast` does not replace, until the returned function is called. */
export function pinToast(pinnedToast: Omit<ToastOptions, 'durationMs'>): () => void {
  useToastStore.setState({ pinnedToast })
  return () => useToastStore.setState({ pinnedToast: null })
}

/** Keeps toasts above `bottomOffset` until the returned function is called. */
export function addToastAnchor(id: string, bottomOffset: number): () => void {
  useToastStore.setState(({ anchorOffsets }) => ({
    anchorOffsets: new Map(anchorOffsets).set(id, bottomOffset),
  }))
  return () =>
    useToastStore.setState(({ anchorOffsets }) => ({
      anchorOffsets: new Map([...anchorOffsets].filter(([anchorId]) => anchorId !== id)),
    }))
}

export function selectHasToast({ timedToast, pinnedToast }: ToastState): boolean {
  return timedToast !== null || pinnedToast !== null
}

/** Returns the padding that content needs to stay clear of the visible toasts. */
export function useToastInset(): number {
  return useToastStore((state) => (selectHasToast(state) ? state.height : 0))
}
