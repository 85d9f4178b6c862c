export { ExportBackupItem } from './ExportBackupItem'
export { RestoreBackupButton, RestoreBackupItem } from './RestoreBackupControls'
