import { useId, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { SvgXml } from 'react-native-svg'

import type { CameraFacing } from '@/services/camera'

import { buildSceneSvg } from './sceneSvg'

interface CameraSceneProps {
  facing: CameraFacing
  isMouthOpen?: boolean
}

export function CameraScene(props: CameraSceneProps): ReactElement {
  const id = useId()

  return (
    <View
      accessible
      role="img"
      aria-label={`Picture from the ${props.facing} camera`}
      style={StyleSheet.absoluteFill}
    >
      <SvgXml width="100%" height="100%" xml={buildSceneSvg({ id, ...props })} />
    </View>
  )
}
