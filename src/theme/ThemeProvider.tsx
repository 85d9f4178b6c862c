import { createContext, use, type ReactElement, type ReactNode } from 'react'

import { darkColors, lightColors, type Colors, type ColorScheme } from './colors'

export interface Theme {
  colorScheme: ColorScheme
  colors: Colors
  /** Values for the `boxShadow` style. */
  shadows: { control: string; card: string; floating: string }
}

const THEMES: Record<ColorScheme, Theme> = {
  light: {
    colorScheme: 'light',
    colors: lightColors,
    shadows: {
      control: '0 1px 2px #4E423614, 0 4px 12px #4E42360F',
      card: '0 1px 2px #4E423617, 0 8px 20px #4E423612',
      floating: '0 1px 3px #4E42361A, 0 12px 28px #4E42362E',
    },
  },
  dark: {
    colorScheme: 'dark',
    colors: darkColors,
    shadows: {
      control: '0 1px 2px #00000033, 0 4px 12px #00000026',
      card: '0 1px 2px #00000040, 0 8px 20px #0000002E',
      floating: '0 1px 3px #0000004D, 0 12px 28px #00000073',
    },
  },
}

const ThemeContext = createContext(THEMES.light)

interface ThemeProviderProps {
  colorScheme: ColorScheme
  children: ReactNode
}

/** Sets the colour scheme of its subtree. A nested provider overrides the outer one. */
export function ThemeProvider({ colorScheme, children }: ThemeProviderProps): ReactElement {
  return <ThemeContext value={THEMES[colorScheme]}>{children}</ThemeContext>
}

/** Returns the theme of the nearest `ThemeProvider`. */
export function useTheme(): Theme {
  return use(ThemeContext)
}
