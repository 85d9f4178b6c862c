export { ClipList } from './ClipList'
export { SaveRetryBanner } from './SaveRetryBanner'
export { UnsavedClipBanner } from './UnsavedClipBanner'
