import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui'
import {
  accessibilityElement,
  background,
  containerBackground,
  font,
  foregroundStyle,
  lineLimit,
  minimumScaleFactor,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers'
import type { WidgetEnvironment } from 'expo-widgets'
import type { ReactElement } from 'react'

import type { WidgetProps } from './widgetProps'

/**
 * Babel replaces this function with its source text, which the widget extension evaluates. It can
 * use only its parameters and the unaliased exports of `@expo/ui/swift-ui`.
 */
export function renderIosWidget(
  props: WidgetProps | { palettes?: undefined },
  environment: WidgetEnvironment,
): ReactElement {
  'widget'

  // WidgetKit renders its placeholder with empty props.
  if (props.palettes === undefined) {
    return (
      <Text modifiers={[containerBackground({ type: 'material', material: 'regular' }, 'widget')]}>
        Next video
      </Text>
    )
  }

  const palette = props.palettes[environment.colorScheme ?? 'light']
  const isMedium = environment.widgetFamily === 'systemMedium'
  const hasDescription = isMedium && props.description !== ''
  const detailStyle = foregroundStyle(palette.detail)
  const gradient: Parameters<typeof containerBackground>[0] = {
    type: 'linearGradient',
    colors: [palette.gradientStart, palette.gradientEnd],
    startPoint: { x: 0.2, y: 0 },
    endPoint: { x: 0.8, y: 1 },
  }
  // iOS 16 has neither content margins nor container backgrounds.
  const backgroundModifiers = environment.widgetContentMargins
    ? [containerBackground(gradient, 'widget')]
    : [padding({ all: 16 }), background(gradient)]

  return (
    <VStack
      alignment="leading"
      spacing={2}
      modifiers={backgroundModifiers.concat(widgetURL(props.url), accessibilityElement('combine'))}
    >
      <HStack spacing={5}>
        <Image systemName="video.fill" size={11} color={palette.heading} />
        <Text
          modifiers={[font({ size: 12, weight: 'semibold' }), foregroundStyle(palette.heading)]}
        >
          Next video
        </Text>
        <Spacer />
      </HStack>
      <Spacer minLength={0} />
      <Text
        modifiers={[
          font({ size: isMedium ? 22 : 17, weight: 'bold' }),
          foregroundStyle(palette.title),
          lineLimit(hasDescription ? 1 : 3),
        ]}
      >
        {props.title}
      </Text>
      {hasDescription && (
        <Text modifiers={[font({ size: 15 }), detailStyle, lineLimit(1)]}>{props.description}</Text>
      )}
      <Text
        modifiers={[
          font({ size: 13, weight: 'semibold' }),
          detailStyle,
          lineLimit(1),
          minimumScaleFactor(0.7),
        ]}
      >
        {props.detail}
      </Text>
      {props.brandName !== '' && (
        <Text modifiers={[font({ size: 13 }), detailStyle, lineLimit(1)]}>{props.brandName}</Text>
      )}
    </VStack>
  )
}
