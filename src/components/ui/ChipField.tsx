import type { ReactElement } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

import { spacing } from '@/theme'

import { ChipGroup, type ChipGroupProps } from './ChipGroup'
import { Text } from './Text'

interface ChipFieldProps<Value> extends ChipGroupProps<Value> {
  style?: StyleProp<ViewStyle>
}

/** A `ChipGroup` with its label shown above it. */
export function ChipField<Value>({ style, ...props }: ChipFieldProps<Value>): ReactElement {
  return (
    <View style={[styles.field, style]}>
      <Text variant="overline" color="textSecondary">
        {props.label}
      </Text>
      <ChipGroup {...props} />
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
})
