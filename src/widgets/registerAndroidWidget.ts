import { registerWidgetTaskHandler } from 'react-native-android-widget'

import { handleWidgetTask } from './androidTimeline'

/** Call it in the entry file: Android starts the task without rendering the app. */
export function registerAndroidWidget(): void {
  registerWidgetTaskHandler(handleWidgetTask)
}
