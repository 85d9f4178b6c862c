import {
  findTimelineContent,
  type WidgetContent,
  type WidgetTimeline,
} from '@/domain/planning/widgetContent'
import type { WidgetService } from '@/services/widget'

export interface FakeWidgetService extends WidgetService {
  /** Returns what a home-screen widget would show at the current time. */
  getContent: () => WidgetContent
}

export function createFakeWidgetService(): FakeWidgetService {
  let currentTimeline: WidgetTimeline = []
  return {
    getContent: () => findTimelineContent(currentTimeline, new Date()),
    setTimeline: async (timeline) => {
      currentTimeline = timeline
    },
  }
}
