import * as Haptics from 'expo-haptics'

const HAPTIC_EFFECTS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
}

/** Use `selection` for a tick or a choice, `impact` for record and stop, `success` for a save. */
export function triggerHaptic(kind: keyof typeof HAPTIC_EFFECTS): void {
  HAPTIC_EFFECTS[kind]().catch((error: unknown) => {
    console.warn(`Haptic feedback of kind "${kind}" failed`, error)
  })
}
