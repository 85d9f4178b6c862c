import type { HexColor } from './colors'

/** The start and end colour of a gradient that carries white text. */
export type CoverGradient = readonly [HexColor, HexColor]

export const coverGradients = {
  rose: ['#C8325F', '#6E1F63'],
  blue: ['#1668E3', '#2B2A8F'],
  orange: ['#C2500F', '#8A1F2D'],
  teal: ['#0B7F78', '#12406B'],
  violet: ['#7646D9', '#35257F'],
  green: ['#2F7D3B', '#11483F'],
} as const satisfies Record<string, CoverGradient>

export type CoverName = keyof typeof coverGradients

const GRADIENTS = Object.values(coverGradients)
const HASH_MULTIPLIER = 31
const HASH_MODULUS = 1_000_003

/** Returns one of the six gradients, always the same one for the same `id`. */
export function getCoverGradient(id: string): CoverGradient {
  let hash = 0
  for (let index = 0; index < id.length; index += 1) {
    hash = (hash * HASH_MULTIPLIER + id.charCodeAt(index)) % HASH_MODULUS
  }
  return GRADIENTS[hash % GRADIENTS.length] ?? coverGradients.rose
}

/** Neighbours differ most in hue. Each is visible on the surfaces of both colour schemes. */
const BRAND_COLORS = ['#D6457A', '#12978F', '#8F63E8', '#D96A1E', '#3B82F0', '#5B9A2E'] as const

/** Returns the colour of the brand at `brandIndex`, counted from the oldest brand. */
export function getBrandColor(brandIndex: number): HexColor {
  return BRAND_COLORS[brandIndex % BRAND_COLORS.length] ?? BRAND_COLORS[0]
}
