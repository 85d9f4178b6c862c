import { runInNewContext } from 'node:vm'

import * as modifiers from '@expo/ui/swift-ui/modifiers'
import { createWidget, type WidgetEnvironment } from 'expo-widgets'

import type { WidgetContent } from '@/domain/planning/widgetContent'
import { darkColors, getCoverGradient, lightColors } from '@/theme'
import { NOW } from '@test/clock'
import { buildWidgetCardContent, toTimestamp, WIDGET_CARD_ID } from '@test/factories'

import { setIosTimeline } from './iosTimeline'
import { renderIosWidget } from './renderIosWidget'
import { getWidgetProps } from './widgetProps'

const mockUpdateTimeline = jest.fn()

jest.mock('expo-widgets', () => ({
  createWidget: jest.fn(() => ({ updateTimeline: mockUpdateTimeline })),
}))

const CARD_CONTENT = buildWidgetCardContent('2027-01-10T16:30')

interface WidgetNode {
  type: string
  props: { modifiers?: object[]; children?: string | (WidgetNode | false)[] }
}

/** Evaluates the layout's source text without the app's module scope, as the widget extension does. */
function evaluateLayout(props: object, overrides: Partial<WidgetEnvironment> = {}): WidgetNode {
  const createNode = (type: string, nodeProps: object) => ({ type, props: nodeProps })
  const views = ['HStack', 'Image', 'Spacer', 'Text', 'VStack'].map((name) => [name, name])
  const scope = { ...modifiers, ...Object.fromEntries(views), _jsx: createNode, _jsxs: createNode }
  const environment = {
    widgetFamily: 'systemSmall',
    colorScheme: 'light',
    widgetContentMargins: { top: 16, bottom: 16, leading: 16, trailing: 16 },
    ...overrides,
  }
  return runInNewContext(`(${renderIosWidget})`, scope)(props, environment)
}

function renderContent(content: WidgetContent, environment?: Partial<WidgetEnvironment>) {
  return evaluateLayout(getWidgetProps(content, NOW), environment)
}

function getTexts({ props: { children = [] } }: WidgetNode): string[] {
  if (typeof children === 'string') return [children]
  return children.flatMap((child) => (child ? getTexts(child) : []))
}

describe('setIosTimeline', () => {
  const timeline = [
    { startsAt: NOW.toISOString(), content: CARD_CONTENT },
    { startsAt: toTimestamp('2027-01-10T00:00'), content: CARD_CONTENT },
    { startsAt: toTimestamp('2027-01-10T16:30'), content: { kind: 'empty' } as const },
  ]

  it('registers the layout as source text under the name of the widget target', async () => {
    await setIosTimeline(timeline)

    expect(createWidget).toHaveBeenCalledWith('NextVideo', expect.any(String))
  })

  it('formats each entry relative to its own date', async () => {
    await setIosTimeline(timeline)

    expect(mockUpdateTimeline.mock.lastCall[0]).toMatchObject([
      { date: NOW, props: { detail: 'Tomorrow, 16:30' } },
      { date: new Date('2027-01-10T00:00'), props: { detail: 'Today, 16:30' } },
      { date: new Date('2027-01-10T16:30'), props: { title: 'Nothing scheduled' } },
    ])
  })

  it('passes no null or undefined prop, which UserDefaults cannot store', async () => {
    await setIosTimeline(timeline)

    const entries: { props: object }[] = mockUpdateTimeline.mock.lastCall[0]
    const values = entries.flatMap(({ props }) => Object.values(props))
    expect(values.filter((value) => value === null || value === undefined)).toEqual([])
  })
})

describe('the iOS widget layout', () => {
  it('shows the title, time and brand in the small size', () => {
    expect(getTexts(renderContent(CARD_CONTENT))).toEqual([
      'Next video',
      'Why your colour fades',
      'Tomorrow, 16:30',
      'Studio Luna',
    ])
  })

  it('adds the hook in the medium size', () => {
    const root = renderContent(CARD_CONTENT, { widgetFamily: 'systemMedium' })

    expect(getTexts(root)).toContain('Your shower is stealing your colour.')
  })

  it.each<{ content: WidgetContent; url: string }>([
    { content: CARD_CONTENT, url: `hookline://card/${WIDGET_CARD_ID}` },
    { content: { kind: 'empty' }, url: 'hookline://calendar' },
    { content: { kind: 'upgrade' }, url: 'hookline://pro' },
  ])('links $content.kind content to $url', ({ content, url }) => {
    expect(renderContent(content).props.modifiers).toContainEqual(modifiers.widgetURL(url))
  })

  it('fills the container with the cover gradient of the card', () => {
    expect(renderContent(CARD_CONTENT).props.modifiers?.[0]).toMatchObject({
      $type: 'containerBackground',
      container: 'widget',
      style: { colors: getCoverGradient(WIDGET_CARD_ID) },
    })
  })

  it.each([
    ['light', lightColors.surface],
    ['dark', darkColors.surface],
  ] as const)('draws a message on the %s surface colour', (colorScheme, surfaceColor) => {
    const root = renderContent({ kind: 'empty' }, { colorScheme })

    expect(root.props.modifiers?.[0]).toHaveProperty('style.colors.0', surfaceColor)
  })

  it('draws its own padding and background on iOS 16', () => {
    const root = renderContent(CARD_CONTENT, { widgetContentMargins: undefined })

    expect(root.props.modifiers?.slice(0, 2)).toMatchObject([
      { $type: 'padding' },
      { $type: 'background' },
    ])
  })

  it('gives the placeholder a container background', () => {
    expect(evaluateLayout({}).props.modifiers).toMatchObject([{ $type: 'containerBackground' }])
  })
})
