export { QuotaMeter } from './QuotaMeter'
export { useQuota } from './useQuota'
