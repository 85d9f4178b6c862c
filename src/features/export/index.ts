export { CopyCaptionButton } from './CopyCaptionButton'
export { ExportSheet } from './ExportSheet'
