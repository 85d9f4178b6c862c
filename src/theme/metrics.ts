export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 28,
  /** The horizontal padding of every screen. */
  gutter: 16,
} as const

export const radii = {
  tile: 10,
  input: 14,
  card: 22,
  cover: 28,
  sheet: 34,
  capsule: 999,
} as const

export const sizes = {
  touchTarget: 44,
  button: 50,
  iconButton: 44,
  chip: 36,
  input: 52,
  listItem: 52,
  floatingBar: 68,
  icon: 20,
  iconTile: 30,
} as const

/** Centres a view and caps its width, because Android ignores the portrait lock from 600 dp. */
export const contentColumn = { alignSelf: 'center', width: '100%', maxWidth: 600 } as const

/** Configurations for Reanimated's `withSpring`, which respects Reduce Motion by default. */
export const springs = {
  press: { mass: 0.6, stiffness: 420, damping: 26 },
  indicator: { mass: 1, stiffness: 320, damping: 29 },
  sheet: { mass: 1, stiffness: 340, damping: 34, overshootClamping: true },
} as const

export const DISABLED_OPACITY = 0.45
