import { create } from 'zustand'

interface ReminderState {
  /** The reminders that the system rejected on the last attempt to schedule them. */
  failedNotificationIds: readonly string[]
}

export const useReminderStore = create<ReminderState>(() => ({ failedNotificationIds: [] }))
