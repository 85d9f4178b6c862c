import type { Preferences } from '@/domain/preferences'

/** Sets the colour scheme of the views that the system draws, such as share sheets and dialogs. */
export interface AppearanceService {
  setAppearance: (appearance: Preferences['appearance']) => void
}
