export { TeleprompterScreen } from './TeleprompterScreen'
