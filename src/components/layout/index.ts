export { useBottomOffset, useFloatingBarInset } from '@/components/ui'

export { FloatingBar } from './FloatingBar'
export { Screen } from './Screen'
export { ScreenScrollView } from './ScreenScrollView'
export { StackHeader } from './StackHeader'
export { StickyFooter } from './StickyFooter'
export { TabHeader } from './TabHeader'
