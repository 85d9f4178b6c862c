import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui'
import { spacing } from '@/theme'

interface DateSheetFooterProps {
  isSaveDisabled?: boolean
  onSave: () => void
  /** Adds a "Clear date" button. */
  onClear?: () => void
}

export function DateSheetFooter({
  isSaveDisabled,
  onSave,
  onClear,
}: DateSheetFooterProps): ReactElement {
  return (
    <View style={styles.buttons}>
      {onClear && (
        <Button label="Clear date" variant="secondary" onPress={onClear} style={styles.button} />
      )}
      <Button label="Save" disabled={isSaveDisabled} onPress={onSave} style={styles.button} />
    </View>
  )
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
})
