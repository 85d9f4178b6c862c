import { createWidget } from 'expo-widgets'

import type { WidgetTimeline } from '@/domain/planning/widgetContent'

import { renderIosWidget } from './renderIosWidget'
import { getWidgetProps } from './widgetProps'

/** Must equal the widget's name in config/plugins.ts. */
const WIDGET_NAME = 'NextVideo'

export async function setIosTimeline(timeline: WidgetTimeline): Promise<void> {
  const entries = timeline.map(({ startsAt, content }) => {
    const date = new Date(startsAt)
    return { date, props: getWidgetProps(content, date) }
  })
  createWidget(WIDGET_NAME, renderIosWidget).updateTimeline(entries)
}
