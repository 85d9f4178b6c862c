export { findTemplate, getSectorTemplates } from './catalog'
export type { Template } from './template'
