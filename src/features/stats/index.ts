export { StatsScreen } from './StatsScreen'
