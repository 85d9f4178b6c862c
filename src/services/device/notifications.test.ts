import { startActivityAsync } from 'expo-intent-launcher'
import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

import { createDeviceNotificationService, requestNotificationPermission } from './notifications'

jest.mock('expo-application', () => ({ applicationId: 'app.hookline' }))
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(),
}))
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}))

const library =
  jest.requireMock<Record<keyof typeof Notifications, jest.Mock>>('expo-notifications')

const REMINDER = {
  notificationId: 'reminder-1',
  title: 'Shoot “Why your colour fades”',
  body: 'Today, 16:00 · Studio Luna',
  triggerAt: new Date('2027-01-10T15:00'),
  url: 'hookline://card/1',
}
const RESPONSE = { notification: { request: { content: { data: { url: REMINDER.url } } } } }

afterEach(() => {
  jest.clearAllMocks()
  jest.restoreAllMocks()
})

describe('scheduling', () => {
  it('passes the identifier, the text and a typed date trigger on the reminders channel', async () => {
    await createDeviceNotificationService().schedule(REMINDER)

    expect(library.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
      identifier: 'reminder-1',
      content: { title: REMINDER.title, body: REMINDER.body, data: { url: REMINDER.url } },
      trigger: { type: 'date', date: REMINDER.triggerAt, channelId: 'reminders' },
    })
  })

  it('reads back the id and trigger time of a scheduled request', async () => {
    const service = createDeviceNotificationService()
    await service.schedule(REMINDER)
    const [request] = library.scheduleNotificationAsync.mock.lastCall
    library.getAllScheduledNotificationsAsync.mockResolvedValue([request])

    expect(await service.getPending()).toEqual([
      { notificationId: 'reminder-1', triggerAt: REMINDER.triggerAt },
    ])
  })

  it('clears both pending and delivered notifications', async () => {
    await createDeviceNotificationService().clearAll()

    expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalled()
    expect(library.dismissAllNotificationsAsync).toHaveBeenCalled()
  })
})

describe('foreground alerts', () => {
  it('shows a notification that triggers in the foreground', async () => {
    createDeviceNotificationService()

    const [{ handleNotification }] = library.setNotificationHandler.mock.lastCall

    expect(await handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
    })
  })

  it('only lists a notification while foreground alerts are disabled', async () => {
    createDeviceNotificationService().setForegroundAlertsEnabled(false)

    const [{ handleNotification }] = library.setNotificationHandler.mock.lastCall

    expect(await handleNotification()).toMatchObject({
      shouldShowBanner: false,
      shouldPlaySound: false,
      shouldShowList: true,
    })
  })
})

describe('opening a notification', () => {
  it('returns the URL of the response that launched the app', () => {
    library.getLastNotificationResponse.mockReturnValue(RESPONSE)

    expect(createDeviceNotificationService().consumeInitialUrl()).toBe(REMINDER.url)
  })

  it('clears the response that launched the app', () => {
    library.getLastNotificationResponse.mockReturnValue(RESPONSE)

    createDeviceNotificationService().consumeInitialUrl()

    expect(library.clearLastNotificationResponse).toHaveBeenCalled()
  })

  it('returns null after an ordinary launch', () => {
    library.getLastNotificationResponse.mockReturnValue(null)

    expect(createDeviceNotificationService().consumeInitialUrl()).toBeNull()
  })

  it('passes the URL of a response to the listener', () => {
    const listener = jest.fn()
    createDeviceNotificationService().subscribeToOpenedUrl(listener)
    const [emitResponse] = library.addNotificationResponseReceivedListener.mock.lastCall

    emitResponse(RESPONSE)

    expect(listener).toHaveBeenCalledWith(REMINDER.url)
  })
})

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android')
  })

  it('creates a high-importance channel when scheduling', async () => {
    await createDeviceNotificationService().schedule(REMINDER)

    expect(library.setNotificationChannelAsync).toHaveBeenCalledWith('reminders', {
      name: 'Reminders',
      importance: Notifications.AndroidImportance.HIGH,
    })
  })

  it('creates the channel before requesting permission', async () => {
    const calls: string[] = []
    library.setNotificationChannelAsync.mockImplementationOnce(() => calls.push('channel'))
    library.requestPermissionsAsync.mockImplementationOnce(() => calls.push('permission'))

    await requestNotificationPermission()

    expect(calls).toEqual(['channel', 'permission'])
  })

  it.each([
    [30, false],
    [31, true],
  ])('at API level %i reports hasExactAlarmSetting as %s', (apiLevel, expected) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel)

    expect(createDeviceNotificationService().hasExactAlarmSetting).toBe(expected)
  })

  it('opens the exact alarm setting of this app, not the list of all apps', async () => {
    await createDeviceNotificationService().openExactAlarmSetting()

    expect(startActivityAsync).toHaveBeenCalledWith(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
      {
        data: 'package:app.hookline',
      },
    )
  })
})
