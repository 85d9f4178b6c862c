export { CardDetailScreen } from './CardDetailScreen'
export { CardTextInput } from './CardTextInput'
