import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon } from './Icon'
import { Text } from './Text'
import { useAnnouncement } from './useAnnouncement'

/** The error message below an input. */
export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message)

  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size={15} color="danger" />
      <Text role="alert" variant="footnote" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  message: { flex: 1 },
})
