import { create } from 'zustand'

/** Whether each brand's batch of ideas is being written. It is not stored: a restart pauses it. */
export const useIdeaBatchStore = create<Partial<Record<string, boolean>>>(() => ({}))

export function isIdeaBatchRunning(brandId: string): boolean {
  return useIdeaBatchStore.getState()[brandId] ?? false
}

export function setIdeaBatchRunning(brandId: string, isRunning: boolean): void {
  useIdeaBatchStore.setState({ [brandId]: isRunning })
}
