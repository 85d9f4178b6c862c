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
}

export const useToastStore = create<ToastState>(() => ({ timedToast: null, pinnedToast: null }))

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
