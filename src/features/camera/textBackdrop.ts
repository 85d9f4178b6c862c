import { setOpacity, shootingColors } from '@/theme'

/** Dark enough for secondary text to keep a contrast of 4.5 over a white camera picture. */
export const TEXT_BACKDROP_COLOR = setOpacity(shootingColors.background, 0.76)
