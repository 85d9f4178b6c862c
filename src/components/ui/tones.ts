import { coverColors, type ColorPair, type Colors } from '@/theme'

export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'translucent'

export function getToneColors(colors: Colors, tone: Tone): ColorPair {
  switch (tone) {
    case 'accent':
      return { text: colors.accent, background: colors.accentBackground }
    case 'success':
      return { text: colors.success, background: colors.successBackground }
    case 'warning':
      return { text: colors.warning, background: colors.warningBackground }
    case 'danger':
      return { text: colors.danger, background: colors.dangerBackground }
    case 'translucent':
      return { text: coverColors.text, background: coverColors.control }
  }
}
