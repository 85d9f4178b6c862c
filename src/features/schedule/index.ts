export { MonthGrid } from './MonthGrid'
export { ScheduleSheet } from './ScheduleSheet'
export { useReminderPermission } from './useReminderPermission'
export { useScheduleCard } from './useScheduleCard'
