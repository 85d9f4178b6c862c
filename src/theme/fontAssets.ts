import Feather from '@expo/vector-icons/Feather'
import type { FontSource } from 'expo-font'

import { fontFamilies } from './typography'

/** The argument of expo-font's `useFonts`. It includes Feather, so icons draw on first render. */
export const fontAssets: Record<string, FontSource> = {
  [fontFamilies.regular]: require('../../assets/fonts/Inter-Regular.ttf'),
  [fontFamilies.medium]: require('../../assets/fonts/Inter-Medium.ttf'),
  [fontFamilies.semibold]: require('../../assets/fonts/Inter-SemiBold.ttf'),
  [fontFamilies.bold]: require('../../assets/fonts/Inter-Bold.ttf'),
  ...Feather.font,
}
