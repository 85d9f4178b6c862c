import type { WidgetTimeline } from '@/domain/planning/widgetContent'

export interface WidgetService {
  /** Replaces what the home-screen widgets show, now and while the app is closed. */
  setTimeline: (timeline: WidgetTimeline) => Promise<void>
}
