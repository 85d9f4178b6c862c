import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button, type ButtonAction } from '@/components/ui'
import { spacing } from '@/theme'

export interface CoverActionsProps {
  primaryAction: ButtonAction
  secondaryAction: ButtonAction
}

/** A cover's two buttons, which stack when one row is too narrow for their labels. */
export function CoverActions({ primaryAction, secondaryAction }: CoverActionsProps): ReactElement {
  return (
    <View style={styles.row}>
      <Button {...primaryAction} variant="white" style={styles.primary} />
      <Button {...secondaryAction} variant="translucent" style={styles.secondary} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  primary: { flexGrow: 3, paddingHorizontal: spacing.md },
  secondary: { flexGrow: 2, paddingHorizontal: spacing.md },
})
