export { TemplatesScreen } from './TemplatesScreen'
