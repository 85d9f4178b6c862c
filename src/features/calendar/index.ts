export { CalendarScreen } from './CalendarScreen'
