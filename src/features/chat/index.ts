export { ChatScreen } from './ChatScreen'
export { ImproveButton } from './revision/ImproveButton'
