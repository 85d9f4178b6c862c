import { applicationId } from 'expo-application'
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher'
import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

import type { PendingNotification, Reminder } from '@/domain/planning/reminders'
import type { NotificationService } from '@/services/notifications'

const CHANNEL_ID = 'reminders'
const ANDROID_12_API_LEVEL = 31

export function createDeviceNotificationService(): NotificationService {
  let areForegroundAlertsEnabled = true

  // Without a handler, a notification that triggers in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: areForegroundAlertsEnabled,
      shouldShowList: true,
      shouldPlaySound: areForegroundAlertsEnabled,
      shouldSetBadge: false,
    }),
  })

  return {
    getPending: getPendingNotifications,
    schedule: scheduleReminder,
    cancel: Notifications.cancelScheduledNotificationAsync,
    clearAll: async () => {
      await Notifications.cancelAllScheduledNotificationsAsync()
      await Notifications.dismissAllNotificationsAsync()
    },
    setForegroundAlertsEnabled: (isEnabled) => {
      areForegroundAlertsEnabled = isEnabled
    },
    consumeInitialUrl: () => consumeResponseUrl(Notifications.getLastNotificationResponse()),
    subscribeToOpenedUrl: (listener) => {
      const registration = Notifications.addNotificationResponseReceivedListener((response) => {
        const url = consumeResponseUrl(response)
        if (url !== null) listener(url)
      })
      return () => registration.remove()
    },
    hasExactAlarmSetting: Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL,
    openExactAlarmSetting: async () => {
      // Without the `package:` URI, Android opens a list of all apps.
      await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
        data: `package:${applicationId}`,
      })
    },
  }
}

export function getNotificationPermission(): Promise<Notifications.NotificationPermissionsStatus> {
  return Notifications.getPermissionsAsync()
}

export async function requestNotificationPermission(): Promise<Notifications.NotificationPermissionsStatus> {
  // Android 13 shows its prompt only after the app has created a channel.
  await createChannel()
  return Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })
}

/** The time is read from `data`, because iOS reports a date trigger as a relative interval. */
async function getPendingNotifications(): Promise<PendingNotification[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync()
  return requests.map(({ identifier, content }) => ({
    notificationId: identifier,
    triggerAt: new Date(Number(content.data?.triggerAtMs)),
  }))
}

async function scheduleReminder({
  notificationId,
  title,
  body,
  triggerAt,
  url,
}: Reminder): Promise<void> {
  // Before Android 13 the permission is granted without a request, so the channel may be missing.
  await createChannel()
  await Notifications.scheduleNotificationAsync({
    identifier: notificationId,
    content: { title, body, sound: true, data: { url, triggerAtMs: triggerAt.getTime() } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: triggerAt,
      channelId: CHANNEL_ID,
    },
  })
}

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
  })
}

/** The library keeps the last response until it is cleared, which would open its card again. */
function consumeResponseUrl(response: Notifications.NotificationResponse | null): string | null {
  Notifications.clearLastNotificationResponse()
  const url = response?.notification.request.content.data?.url
  return typeof url === 'string' ? url : null
}
