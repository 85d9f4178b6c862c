import AsyncStorage from '@react-native-async-storage/async-storage'
import {
  requestWidgetUpdate,
  type WidgetRepresentation,
  type WidgetTaskHandlerProps,
} from 'react-native-android-widget'

import {
  findTimelineContent,
  widgetTimelineSchema,
  type WidgetTimeline,
} from '@/domain/planning/widgetContent'

import { renderAndroidWidget } from './renderAndroidWidget'
import { getWidgetProps } from './widgetProps'

/** Must equal the widgets' names in config/plugins.ts. */
const WIDGET_NAMES = { small: 'NextVideoSmall', medium: 'NextVideoMedium' } as const

/** Android has no timeline API, so the timeline is stored for the periodic headless task. */
const TIMELINE_STORAGE_KEY = 'widget-timeline'

export async function setAndroidTimeline(timeline: WidgetTimeline): Promise<void> {
  await AsyncStorage.setItem(TIMELINE_STORAGE_KEY, JSON.stringify(timeline))
  await Promise.all(
    Object.values(WIDGET_NAMES).map((widgetName) =>
      requestWidgetUpdate({
        widgetName,
        renderWidget: () => renderCurrentEntry(timeline, widgetName),
      }),
    ),
  )
}

/** Runs without the app's stores: when a widget is added or resized, and every 30 minutes. */
export async function handleWidgetTask({
  widgetInfo,
  renderWidget,
}: WidgetTaskHandlerProps): Promise<void> {
  const storedTimeline = await AsyncStorage.getItem(TIMELINE_STORAGE_KEY)
  const timeline = widgetTimelineSchema.parse(JSON.parse(storedTimeline ?? '[]'))
  renderWidget(renderCurrentEntry(timeline, widgetInfo.widgetName))
}

function renderCurrentEntry(timeline: WidgetTimeline, widgetName: string): WidgetRepresentation {
  const now = new Date()
  const props = getWidgetProps(findTimelineContent(timeline, now), now)
  return renderAndroidWidget(props, widgetName === WIDGET_NAMES.medium ? 'medium' : 'small')
}
