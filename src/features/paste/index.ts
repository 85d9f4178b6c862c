export { PasteScreen } from './PasteScreen'
