// The library calls components as plain functions, so the React Compiler's hooks would throw.
'use no memo'

import type { ReactElement } from 'react'
import { FlexWidget, TextWidget, type WidgetRepresentation } from 'react-native-android-widget'

import { radii, type ColorScheme } from '@/theme'

import { getWidgetAccessibilityLabel, type WidgetProps, type WidgetSize } from './widgetProps'

export function renderAndroidWidget(props: WidgetProps, size: WidgetSize): WidgetRepresentation {
  return {
    light: <AndroidWidget {...props} size={size} colorScheme="light" />,
    dark: <AndroidWidget {...props} size={size} colorScheme="dark" />,
  }
}

interface AndroidWidgetProps extends WidgetProps {
  size: WidgetSize
  colorScheme: ColorScheme
}

function AndroidWidget({ size, colorScheme, ...props }: AndroidWidgetProps): ReactElement {
  const palette = props.palettes[colorScheme]
  const hasDescription = size === 'medium' && props.description !== ''

  return (
    <FlexWidget
      accessibilityLabel={getWidgetAccessibilityLabel(props)}
      clickAction="OPEN_URI"
      clickActionData={{ uri: props.url }}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexGap: 2,
        padding: 14,
        borderRadius: radii.card,
        backgroundGradient: {
          from: palette.gradientStart,
          to: palette.gradientEnd,
          orientation: 'TL_BR',
        },
      }}
    >
      <TextWidget
        text="Next video"
        style={{ color: palette.heading, fontSize: 12, fontWeight: '600' }}
      />
      <FlexWidget style={{ flex: 1 }} />
      <TextWidget
        text={props.title}
        maxLines={hasDescription ? 1 : 2}
        truncate="END"
        style={{ color: palette.title, fontSize: size === 'medium' ? 22 : 17, fontWeight: '700' }}
      />
      {hasDescription && (
        <TextWidget
          text={props.description}
          maxLines={1}
          truncate="END"
          style={{ color: palette.detail, fontSize: 15 }}
        />
      )}
      <TextWidget
        text={props.detail}
        maxLines={2}
        style={{ color: palette.detail, fontSize: 13, fontWeight: '600' }}
      />
      {props.brandName !== '' && (
        <TextWidget
          text={props.brandName}
          maxLines={1}
          truncate="END"
          style={{ color: palette.detail, fontSize: 13 }}
        />
      )}
    </FlexWidget>
  )
}
