import { CALENDAR_URL, getCardUrl, WIDGET_PAYWALL_URL } from '@/domain/deepLinks'
import type { WidgetContent } from '@/domain/planning/widgetContent'
import { formatDateTime } from '@/services/locale'
import {
  coverColors,
  darkColors,
  getCoverGradient,
  lightColors,
  type Colors,
  type ColorScheme,
  type HexColor,
} from '@/theme'

export type WidgetSize = 'small' | 'medium'

interface WidgetPalette {
  gradientStart: HexColor
  gradientEnd: HexColor
  heading: HexColor
  title: HexColor
  detail: HexColor
}

/** What every widget view draws. iOS stores it in UserDefaults, so no value is null or undefined. */
export interface WidgetProps {
  title: string
  /** Only the medium size shows it. */
  description: string
  detail: string
  brandName: string
  url: string
  palettes: Record<ColorScheme, WidgetPalette>
}

const MESSAGES = {
  empty: {
    title: 'Nothing scheduled',
    description: 'Give a card a date and it shows up here.',
    detail: 'Plan a shoot',
    url: CALENDAR_URL,
  },
  upgrade: {
    title: 'Upgrade to Hookline Pro',
    description: 'Keep your next shoot on your home screen.',
    detail: 'See plans',
    url: WIDGET_PAYWALL_URL,
  },
  stale: {
    title: 'Open Hookline',
    description: '',
    detail: 'See what’s next',
    url: CALENDAR_URL,
  },
}

/** `now` is when the content is shown, which decides between "Today" and "Tomorrow". */
export function getWidgetProps(content: WidgetContent, now: Date): WidgetProps {
  if (content.kind !== 'card') {
    return {
      ...MESSAGES[content.kind],
      brandName: '',
      palettes: { light: getMessagePalette(lightColors), dark: getMessagePalette(darkColors) },
    }
  }

  const palette = getCoverPalette(content.cardId)
  return {
    title: content.title,
    description: content.hook,
    detail: formatDateTime(new Date(content.scheduledAt), now),
    brandName: content.brandName,
    url: getCardUrl(content.cardId),
    palettes: { light: palette, dark: palette },
  }
}

export function getWidgetAccessibilityLabel({ title, detail, brandName }: WidgetProps): string {
  return ['Next video', title, detail, brandName].filter(Boolean).join(', ')
}

function getCoverPalette(cardId: string): WidgetPalette {
  const [gradientStart, gradientEnd] = getCoverGradient(cardId)
  const { text } = coverColors
  return { gradientStart, gradientEnd, heading: text, title: text, detail: text }
}

function getMessagePalette(colors: Colors): WidgetPalette {
  return {
    gradientStart: colors.surface,
    gradientEnd: colors.backgroundGradient[0],
    heading: colors.accent,
    title: colors.text,
    detail: colors.textSecondary,
  }
}
