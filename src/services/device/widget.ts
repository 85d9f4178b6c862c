import { Platform } from 'react-native'

import type { WidgetService } from '@/services/widget'
import { setAndroidTimeline } from '@/widgets/androidTimeline'
import { setIosTimeline } from '@/widgets/iosTimeline'

export function createDeviceWidgetService(): WidgetService {
  return { setTimeline: Platform.OS === 'ios' ? setIosTimeline : setAndroidTimeline }
}
