import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import Svg, { Circle, Ellipse, Path } from 'react-native-svg'

const COLORS = {
  hair: '#3B2620',
  skin: '#DDA582',
  neck: '#C48B6A',
  cheek: '#DC957A',
  smile: '#FFFFFF',
  shirt: '#2F5560',
}

/** A person facing the lens. It fills its parent, and a short parent crops it from the bottom. */
export function Presenter(): ReactElement {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 100 130"
      preserveAspectRatio="xMidYMin slice"
      style={StyleSheet.absoluteFill}
    >
      <Path
        d="M25 36c0-19 10-30 25-30s25 11 25 30c0 12 4 22 1 38H24c-3-16 1-26 1-38z"
        fill={COLORS.hair}
      />
      <Path d="M2 130c0-38 10-56 38-60h20c28 4 38 22 38 60z" fill={COLORS.shirt} />
      <Path d="M43 54h14v12l5 5c-6 11-18 11-24 0l5-5z" fill={COLORS.neck} />
      <Ellipse cx={50} cy={38} rx={18} ry={23} fill={COLORS.skin} />
      <Path
        d="M30 38c-2-18 8-26 20-26s22 8 20 26c-3-7-7-12-12-16-7 7-18 9-28 16z"
        fill={COLORS.hair}
      />
      <Circle cx={39} cy={46} r={3.5} fill={COLORS.cheek} />
      <Circle cx={61} cy={46} r={3.5} fill={COLORS.cheek} />
      <Circle cx={43} cy={39} r={1.8} fill={COLORS.hair} />
      <Circle cx={57} cy={39} r={1.8} fill={COLORS.hair} />
      <Path d="M44 49q6 1.5 12 0c-2 6-10 6-12 0z" fill={COLORS.smile} />
    </Svg>
  )
}
