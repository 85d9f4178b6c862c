export { CardDetailScreen } from './CardDetailScreen'
