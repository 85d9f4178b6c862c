import {
  coverColors,
  darkColors,
  getOpacity,
  lightColors,
  setOpacity,
  shootingColors,
  type HexColor,
} from './colors'
import { coverGradients } from './covers'

const MIN_TEXT_CONTRAST = 4.5
const MIN_GRAPHIC_CONTRAST = 3

/** Returns one linear channel of `layers`, which are composited from the bottom up. */
function getLinearChannel(layers: HexColor[], hexOffset: number) {
  const value = layers.reduce((valueBelow, color) => {
    const channel = Number.parseInt(color.slice(hexOffset, hexOffset + 2), 16) / 255
    return valueBelow + (channel - valueBelow) * getOpacity(color)
  }, 0)
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4
}

function getLuminance(layers: HexColor[]) {
  return (
    0.2126 * getLinearChannel(layers, 1) +
    0.7152 * getLinearChannel(layers, 3) +
    0.0722 * getLinearChannel(layers, 5)
  )
}

/** Returns the WCAG contrast ratio. */
function getContrast(foreground: HexColor, backgroundLayers: HexColor[]) {
  const luminances = [getLuminance([foreground]), getLuminance(backgroundLayers)]
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s colours', (_name, colors) => {
  const backgrounds: Record<string, HexColor[]> = {
    background: [colors.background],
    'the top-left radial gradient': [colors.backgroundGradient[0], colors.radialGradients[0]],
    'the right radial gradient': [colors.background, colors.radialGradients[1]],
    surface: [colors.surface],
    floatingBar: [colors.background, colors.floatingBar],
  }

  describe.each(Object.entries(backgrounds))('on %s', (_background, layers) => {
    it.each(['text', 'textSecondary', 'accent', 'success', 'warning', 'danger'] as const)(
      '%s has a contrast of 4.5:1',
      (token) => {
        expect(getContrast(colors[token], layers)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST)
      },
    )
  })

  it.each([
    ['onFill', 'accentFill'],
    ['onFill', 'dangerFill'],
    ['accent', 'accentBackground'],
    ['success', 'successBackground'],
    ['warning', 'warningBackground'],
    ['danger', 'dangerBackground'],
  ] as const)('%s on %s has a contrast of 4.5:1', (text, fill) => {
    expect(getContrast(colors[text], [colors[fill]])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST)
  })

  it.each(Object.entries(colors.status))('status %s has a contrast of 4.5:1', (_status, pair) => {
    const contrast = getContrast(pair.text, [colors.surface, pair.background])

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST)
  })

  it('the action of a toast has a contrast of 4.5:1', () => {
    expect(getContrast(darkColors.accent, [colors.toast])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST)
  })

  it.each(['inputBorder', 'favourite'] as const)('%s on surface has a contrast of 3:1', (token) => {
    expect(getContrast(colors[token], [colors.surface])).toBeGreaterThanOrEqual(
      MIN_GRAPHIC_CONTRAST,
    )
  })
})

describe('fixed colours', () => {
  it.each(Object.values(coverGradients).flat())(
    'cover text on %s has a contrast of 4.5:1',
    (fill) => {
      expect(getContrast(coverColors.text, [fill])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST)
    },
  )

  it.each([
    ['text', 'recordFill'],
    ['textSecondary', 'panel'],
    ['direction', 'panel'],
  ] as const)('shooting colour %s on %s has a contrast of 4.5:1', (text, fill) => {
    const contrast = getContrast(shootingColors[text], [shootingColors[fill]])

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST)
  })
})

describe('setOpacity', () => {
  it('replaces an existing alpha channel', () => {
    expect(setOpacity('#2A2723E8', 0)).toBe('#2A272300')
  })
})
