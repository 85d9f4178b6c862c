import AsyncStorage from '@react-native-async-storage/async-storage'
import { AppRegistry } from 'react-native'

import type { WidgetTimeline } from '@/domain/planning/widgetContent'
import { darkColors, lightColors } from '@/theme'
import { NOW } from '@test/clock'
import { buildWidgetCardContent, toTimestamp, WIDGET_CARD_ID } from '@test/factories'

import { setAndroidTimeline } from './androidTimeline'
import { registerAndroidWidget } from './registerAndroidWidget'

interface WidgetTree {
  props: { text?: string }
  children: WidgetTree[]
}

/** What the native module last drew, by widget name. */
let mockDrawnWidgets: Record<string, { light: WidgetTree; dark: WidgetTree }> = {}

// Only the native module is replaced, so the library's own code builds the view tree.
jest.mock('react-native-android-widget/src/AndroidWidget', () => ({
  AndroidWidget: {
    getWidgetInfo: async (widgetName: string) => [{ widgetName, widgetId: 1 }],
    drawWidgetById: (trees: { light: WidgetTree; dark: WidgetTree }, widgetName: string) => {
      mockDrawnWidgets[widgetName] = trees
    },
  },
}))
jest.mock('react-native-android-widget', () =>
  jest.requireActual('react-native-android-widget/src'),
)
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)

const TIMELINE: WidgetTimeline = [
  { startsAt: NOW.toISOString(), content: buildWidgetCardContent('2027-01-10T16:30') },
  { startsAt: toTimestamp('2027-01-10T16:30'), content: { kind: 'empty' } },
  { startsAt: toTimestamp('2027-01-16T10:00'), content: { kind: 'upgrade' } },
]

beforeEach(async () => {
  mockDrawnWidgets = {}
  await AsyncStorage.clear()
})

function getDrawnTexts(widgetName = 'NextVideoSmall') {
  return mockDrawnWidgets[widgetName]?.light.children.flatMap((child) => child.props.text ?? [])
}

async function runHeadlessTask(localTime: string) {
  jest.setSystemTime(new Date(localTime))
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation()
  registerAndroidWidget()
  const runTask = registerHeadlessTask.mock.lastCall?.[1]()
  await runTask?.({ widgetName: 'NextVideoSmall', widgetId: 1, widgetAction: 'WIDGET_UPDATE' })
}

describe('setAndroidTimeline', () => {
  it('draws the title, time and brand in the small widget', async () => {
    await setAndroidTimeline(TIMELINE)

    expect(getDrawnTexts()).toEqual([
      'Next video',
      'Why your colour fades',
      'Tomorrow, 16:30',
      'Studio Luna',
    ])
  })

  it('adds the hook in the medium widget', async () => {
    await setAndroidTimeline(TIMELINE)

    expect(getDrawnTexts('NextVideoMedium')).toContain('Your shower is stealing your colour.')
  })

  it('makes the whole widget a labelled link to the card', async () => {
    await setAndroidTimeline(TIMELINE)

    expect(mockDrawnWidgets.NextVideoSmall?.light.props).toMatchObject({
      accessibilityLabel: 'Next video, Why your colour fades, Tomorrow, 16:30, Studio Luna',
      clickAction: 'OPEN_URI',
      clickActionData: { uri: `hookline://card/${WIDGET_CARD_ID}` },
    })
  })

  it('draws a message on the surface colour of each colour scheme', async () => {
    await setAndroidTimeline([{ startsAt: NOW.toISOString(), content: { kind: 'empty' } }])

    expect(mockDrawnWidgets.NextVideoSmall).toMatchObject({
      light: { props: { backgroundGradient: { from: lightColors.surface } } },
      dark: { props: { backgroundGradient: { from: darkColors.surface } } },
    })
  })
})

describe('the headless task', () => {
  it.each([
    ['2027-01-10T00:10', 'Today, 16:30'],
    ['2027-01-10T16:40', 'Nothing scheduled'],
    ['2027-01-16T10:10', 'Upgrade to Hookline Pro'],
  ])('draws the stored entry for %s: "%s"', async (localTime, expectedText) => {
    await setAndroidTimeline(TIMELINE)

    await runHeadlessTask(localTime)

    expect(getDrawnTexts()).toContain(expectedText)
  })

  it('asks the user to open the app when no timeline is stored', async () => {
    await runHeadlessTask('2027-01-09T10:00')

    expect(getDrawnTexts()).toContain('Open Hookline')
  })
})
