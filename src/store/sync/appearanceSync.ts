import type { Services } from '@/services/services'
import type { Unsubscribe } from '@/services/unsubscribe'
import { usePreferencesStore } from '@/store/state/preferencesStore'

/** Applies the Appearance setting to the system's views, now and after each change. */
export function startAppearanceSync({ appearance }: Pick<Services, 'appearance'>): Unsubscribe {
  appearance.setAppearance(usePreferencesStore.getState().appearance)
  return usePreferencesStore.subscribe((state, previousState) => {
    if (state.appearance !== previousState.appearance) appearance.setAppearance(state.appearance)
  })
}
