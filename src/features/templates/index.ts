export { getTemplateCoverName } from './templateGradient'
export { TemplatesScreen } from './TemplatesScreen'
