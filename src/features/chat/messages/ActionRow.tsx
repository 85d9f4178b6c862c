import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button, type ButtonProps } from '@/components/ui'
import { spacing } from '@/theme'

interface ActionRowProps {
  primary: ButtonProps
  secondary?: ButtonProps
}

/** The buttons at the end of a reply. They stack when they do not fit side by side. */
export function ActionRow({ primary, secondary }: ActionRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Button {...primary} size="small" style={styles.primary} />
      {secondary && (
        <Button {...secondary} variant="secondary" size="small" style={styles.secondary} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  primary: { flexGrow: 9 },
  secondary: { flexGrow: 1 },
})
