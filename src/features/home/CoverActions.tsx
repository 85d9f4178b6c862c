import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button, type ButtonAction } from '@/components/ui'
import { spacing, useIsNarrowWindow } from '@/theme'

export interface CoverActionsProps {
  primaryAction: ButtonAction
  secondaryAction: ButtonAction
}

/** A cover's two buttons, which stack when one row is too narrow for their labels. */
export function CoverActions({ primaryAction, secondaryAction }: CoverActionsProps): ReactElement {
  const size = useIsNarrowWindow() ? 'small' : 'large'

  return (
    <View style={styles.row}>
      <Button {...primaryAction} variant="white" size={size} style={styles.primary} />
      <Button {...secondaryAction} variant="translucent" size={size} style={styles.secondary} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  primary: { flexGrow: 3, paddingHorizontal: 10 },
  secondary: { flexGrow: 2, paddingHorizontal: 10 },
})
