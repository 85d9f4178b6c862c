import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { radii, useTheme } from '@/theme'

import { Icon } from './Icon'

/** A round tick indicator. The control that contains it carries the role and `aria-checked`. */
export function CheckMark({ checked }: { checked: boolean }): ReactElement {
  const { colors } = useTheme()
  const fillStyle = checked
    ? { backgroundColor: colors.accentFill, borderColor: colors.accentFill }
    : { borderColor: colors.inputBorder }

  return (
    <View style={[styles.circle, fillStyle]}>
      {checked && <Icon name="check" size={16} color="onFill" />}
    </View>
  )
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderWidth: 1.5,
    borderRadius: radii.capsule,
  },
})
