export { CopyCaptionButton } from './CopyCaptionButton'
export { ExportSelectionSheet } from './ExportSelectionSheet'
export { ExportSheet } from './ExportSheet'
export { markPublished } from './markPublished'
