export { UndoToast } from './UndoToast'
